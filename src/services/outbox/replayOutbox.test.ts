import {noop} from '@tanstack/react-query';
import fc from 'fast-check';

import {buildBook} from '../../../dev/api/fixtures/books';
import {createFakeKeyValueStorage} from '../../../dev/testing/fakes/storage';
import {
  enqueuePost,
  enqueueShelfChange,
  retryOutboxItem,
  useOutboxStore,
} from '../../stores/outboxStore';
import {createRange} from '../../utils/numbers';
import {ApiError, createNetworkError} from '../api/ApiError';
import {replayOutbox} from './replayOutbox';

const book = buildBook();
const otherBook = {...book, id: 'book-2'};
let storage;

const restartApp = () => useOutboxStore.load(storage, 'account-1');
const getItems = () => useOutboxStore.getState().items;
const getIds = items => items.map(({id}) => id);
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

  const scenarioArbitrary = fc.record({
    itemCount: fc.integer({min: 1, max: 15}),
    faults: fc.array(faultArbitrary, {maxLength: 30}),
  });

  /** Queues `itemCount` items, then replays and restarts until none is pending. */
  const runScenario = async ({itemCount, faults}) => {
    await resetOutbox();
    for (const index of createRange(itemCount)) {
      await enqueueShelfChange({...book, id: `book-${index}`}, {shelf: 'read'});
    }
    const queuedIds = getIds(getItems());
    const attempts = [];
    while (getItems().some(item => !item.error)) {
      await new Promise(killApp => {
        runReplay(async ({id}) => {
          const fault = faults[attempts.length] ?? 'none';
          attempts.push({id, fault});
          if (fault === 'refusal' || fault === 'lostRequest') {
            throw createError(fault === 'refusal' ? 422 : 503);
          }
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
    return {queuedIds, attempts};
  };

  const assertForAllScenarios = assertResult =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario =>
        assertResult(await runScenario(scenario)),
      ),
      {seed: 1923},
    );

  it('gets exactly one answer for each item', () =>
    assertForAllScenarios(({queuedIds, attempts}) => {
      const answeredAttempts = attempts.filter(
        ({fault}) => fault === 'none' || fault === 'refusal',
      );

      expect(getIds(answeredAttempts)).toEqual(queuedIds);
    }));

  it('never sends an item after a newer one', () =>
    assertForAllScenarios(({queuedIds, attempts}) => {
      const firstAttempts = attempts.filter(
        ({id}, index) => id !== attempts[index - 1]?.id,
      );

      expect(getIds(firstAttempts)).toEqual(queuedIds);
    }));

  it('keeps exactly the refused items', () =>
    assertForAllScenarios(({attempts}) => {
      const refusedAttempts = attempts.filter(({fault}) => fault === 'refusal');

      expect(getIds(getItems())).toEqual(getIds(refusedAttempts));
    }));
});
