import {buildBook} from '../../../dev/api/fixtures/books';
import {noop} from '@tanstack/react-query';
import fc from 'fast-check';

import {createFakeKeyValueStorage} from '../../../dev/testing/fakes/storage';
import {
  enqueuePost,
  enqueueShelfChange,
  retryOutboxItem,
  useOutboxStore,
} from '../../stores/outboxStore';
import {ApiError, createNetworkError} from '../api/ApiError';
import {replayOutbox} from './replayOutbox';

const book = buildBook();
const otherBook = {...book, id: 'book-2'};
let storage;

const restartApp = () => useOutboxStore.load(storage, 'account-1');
const getItems = () => useOutboxStore.getState().items;
const createError = status =>
  new ApiError({status, code: 'test_error', message: 'Failed'});
const runReplay = sendItem =>
  replayOutbox(
    {store: useOutboxStore, sendItem, onSent: noop, onRefused: noop},
    new AbortController().signal,
  ).catch(noop);
const createSenderFailingOnce = status =>
  jest.fn().mockRejectedValueOnce(createError(status));
const getSentChanges = sendItem =>
  sendItem.mock.calls.map(([item]) => item.changes);

const resetOutbox = () => {
  storage = createFakeKeyValueStorage();
  return restartApp();
};

beforeEach(resetOutbox);

it('applies fifty writes once and in order after a restart', async () => {
  const changes = Array.from({length: 50}, (_, index) => ({
    currentPage: index,
  }));
  await Promise.all(changes.map(change => enqueueShelfChange(book, change)));
  const sendItem = jest.fn();

  await restartApp();
  await runReplay(sendItem);
  await restartApp();
  await runReplay(sendItem);

  expect(getSentChanges(sendItem)).toEqual(changes);
});

it.each([401, 408, 429, 500, 503])(
  'keeps all items pending after status %i',
  async status => {
    await enqueueShelfChange(book, {shelf: 'want'});
    await enqueueShelfChange(otherBook, {shelf: 'read'});

    await runReplay(createSenderFailingOnce(status));

    expect(getItems().map(item => item.error)).toEqual([undefined, undefined]);
  },
);

it.each([403, 404, 409, 422])(
  'sends the later items after a refusal with status %i',
  async status => {
    await enqueueShelfChange(book, {shelf: 'want'});
    await enqueueShelfChange(otherBook, {shelf: 'read'});

    await runReplay(createSenderFailingOnce(status));

    expect(getItems()).toMatchObject([
      {book, error: {status, code: 'test_error'}},
    ]);
  },
);

it.each([
  {older: {rating: 2}, newer: {rating: 5}, expected: []},
  {older: {rating: 2}, newer: null, expected: []},
  {older: null, newer: {rating: 5}, expected: []},
  {
    older: {rating: 2, currentPage: 9},
    newer: {rating: 5},
    expected: [{currentPage: 9}],
  },
])(
  'does not let a retry of $older overwrite $newer',
  async ({older, newer, expected}) => {
    await enqueueShelfChange(book, older);
    await enqueueShelfChange(book, newer);
    const [olderItem] = getItems();
    await runReplay(createSenderFailingOnce(422));
    const sendItem = jest.fn();

    await retryOutboxItem(olderItem.id);
    await runReplay(sendItem);

    expect(getSentChanges(sendItem)).toEqual(expected);
  },
);

it('keeps the idempotency key of a refused post that is edited', async () => {
  await enqueuePost({fields: {kind: 'thought', text: 'First'}, photos: []});
  const sendItem = createSenderFailingOnce(403);
  await runReplay(sendItem);
  const [{id}] = getItems();

  await enqueuePost(
    {fields: {kind: 'thought', text: 'Second'}, photos: []},
    id,
  );
  await runReplay(sendItem);

  expect(sendItem.mock.lastCall[0]).toMatchObject({
    id,
    fields: {text: 'Second'},
  });
});

describe('under any sequence of faults', () => {
  const faultArbitrary = fc.constantFrom(
    'none',
    'refusal',
    'lostRequest',
    'lostResponse',
    'kill',
  );

  /** Replays and restarts until nothing is pending. Returns the ids that reached the server. */
  const replayWithFaults = async faults => {
    const receivedIds = [];
    while (getItems().some(item => !item.error)) {
      await new Promise(killApp => {
        runReplay(async item => {
          const fault = faults.shift();
          if (fault === 'refusal' || fault === 'lostRequest') {
            throw createError(fault === 'refusal' ? 422 : 503);
          }
          receivedIds.push(item.id);
          if (fault === 'lostResponse') {
            throw createNetworkError('Timeout');
          }
          if (fault === 'kill') {
            await new Promise(() => killApp());
          }
        }).then(killApp);
      });
      await restartApp();
    }
    return receivedIds;
  };

  it('delivers in order every item that is not kept as refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({min: 1, max: 15}),
        fc.array(faultArbitrary, {maxLength: 30}),
        async (itemCount, faults) => {
          await resetOutbox();
          for (let index = 0; index < itemCount; index += 1) {
            await enqueueShelfChange(
              {...book, id: `book-${index}`},
              {shelf: 'read'},
            );
          }
          const queuedIds = getItems().map(item => item.id);

          const receivedIds = await replayWithFaults([...faults]);

          const isRemoved = id => getItems().every(item => item.id !== id);
          // Only an immediate repeat is harmless: a later one would undo newer writes.
          const appliedIds = receivedIds.filter(
            (id, index) => id !== receivedIds[index - 1],
          );
          expect(appliedIds.filter(isRemoved)).toEqual(
            queuedIds.filter(isRemoved),
          );
        },
      ),
      {seed: 1923},
    ));
});
