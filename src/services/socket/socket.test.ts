import {focusManager, onlineManager} from '@tanstack/react-query';
import {once} from 'node:events';

import {StandInApi} from '../../../dev/api/StandInApi';
import {maintainConnection} from './maintainConnection';
import {createSocket, emitWithAck} from './socket';

const api = new StandInApi();
let socket;
let stopConnection;

beforeEach(async () => {
  await api.start();
  onlineManager.setOnline(true);
  socket = createSocket(api.url, () => 'token');
  stopConnection = maintainConnection(socket, jest.fn());
  await once(socket, 'connect');
});

afterEach(() => {
  stopConnection();
  return api.stop();
});

describe('maintainConnection', () => {
  it('reconnects after the server closes the connection', async () => {
    api.disconnectSockets();

    await once(socket, 'connect');

    expect(api.getSocketCount()).toBe(1);
  });

  it('skips the backoff delay on returning to the foreground', async () => {
    api.disconnectSockets();
    await once(socket, 'disconnect');

    focusManager.onFocus();

    expect(socket.active).toBe(true);
  });

  it('disconnects while the device is offline', () => {
    onlineManager.setOnline(false);

    expect(socket.connected).toBe(false);
  });

  it('reconnects when the device is online again', async () => {
    onlineManager.setOnline(false);

    onlineManager.setOnline(true);
    await once(socket, 'connect');

    expect(socket.connected).toBe(true);
  });
});

describe('emitWithAck', () => {
  it('resolves with the acknowledged data', async () => {
    api.setRoute('message:send', ({body}) => ({text: body.text}));

    await expect(
      emitWithAck(socket, 'message:send', {text: 'Hello'}),
    ).resolves.toEqual({text: 'Hello'});
  });

  it('rejects with the acknowledged error', async () => {
    api.failRoute('message:send', {code: 'members_only'});

    await expect(emitWithAck(socket, 'message:send', {})).rejects.toMatchObject(
      {code: 'members_only'},
    );
  });

  it('rejects with a network error when the connection drops first', async () => {
    api.setRoute('message:send', () => api.disconnectSockets());

    await expect(emitWithAck(socket, 'message:send', {})).rejects.toMatchObject(
      {code: 'network_error'},
    );
  });
});
