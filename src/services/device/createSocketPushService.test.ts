import {EventEmitter} from 'node:events';

import {createFakeKeyValueStorage} from '../../../dev/testing/fakes/storage';
import {createSocketPushService} from './createSocketPushService';

const MESSAGE = {
  kind: 'event_cancelled',
  title: 'Event cancelled',
  body: 'March meetup',
  link: 'events/1',
};

const createService = (storage = createFakeKeyValueStorage()) => {
  const socket = new EventEmitter();
  return {socket, push: createSocketPushService(socket, storage)};
};

it('returns the same token after a restart', async () => {
  const storage = createFakeKeyValueStorage();
  const firstToken = await createService(storage).push.register();

  expect(await createService(storage).push.register()).toBe(firstToken);
});

it('returns a different token for another installation', async () => {
  const firstToken = await createService().push.register();

  expect(await createService().push.register()).not.toBe(firstToken);
});

it('delivers a push:message event to the handler', () => {
  const {socket, push} = createService();
  const handler = jest.fn();
  push.onMessage(handler);

  socket.emit('push:message', MESSAGE);

  expect(handler).toHaveBeenCalledWith(MESSAGE);
});

it('delivers nothing after unsubscribing', () => {
  const {socket, push} = createService();
  const handler = jest.fn();
  const unsubscribe = push.onMessage(handler);

  unsubscribe();
  socket.emit('push:message', MESSAGE);

  expect(handler).not.toHaveBeenCalled();
});
