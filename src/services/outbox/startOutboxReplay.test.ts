import {focusManager} from '@tanstack/react-query';

import {enqueuePost, useOutboxStore} from '../../stores/outboxStore';
import {createNetworkError} from '../api/ApiError';
import {startOutboxReplay} from './startOutboxReplay';

const content = {fields: {kind: 'thought', text: 'Hello'}, photos: []};
const sendItem = jest.fn();
let stopReplay;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sendItem.mockReset();
  useOutboxStore.unload();
  stopReplay = startOutboxReplay({
    store: useOutboxStore,
    sendItem,
    onSent: jest.fn(),
    onRefused: jest.fn(),
  });
});

afterEach(() => stopReplay());

it('doubles the delay after each failure', async () => {
  const startTime = Date.now();
  const attemptTimesMs = [];
  sendItem.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startTime);
    throw createNetworkError('Timeout');
  });

  await enqueuePost(content);
  await jest.advanceTimersByTimeAsync(8000);

  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
});

it('sends an item once when ten retries are triggered concurrently', async () => {
  sendItem.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );
  await enqueuePost(content);

  for (let count = 0; count < 10; count += 1) {
    focusManager.onFocus();
  }
  await jest.runAllTimersAsync();

  expect(sendItem).toHaveBeenCalledTimes(1);
});

it('does not retry after it is stopped', async () => {
  sendItem.mockRejectedValue(createNetworkError('Timeout'));
  await enqueuePost(content);

  stopReplay();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendItem).toHaveBeenCalledTimes(1);
});
