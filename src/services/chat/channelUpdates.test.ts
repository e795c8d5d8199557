import {buildChannel, buildMessage} from '../../../dev/api/fixtures/chat';
import {addMessage, replaceMessage, replaceOwnReaction} from './channelUpdates';

const first = buildMessage({sequence: 1});
const second = buildMessage({sequence: 2});

it('orders messages by sequence, not by arrival', () => {
  const channel = [second, first].reduce(addMessage, buildChannel());

  expect(channel).toMatchObject({items: [first, second], lastSequence: 2});
});

it('adds a message once', () => {
  const channel = buildChannel({items: [first]});

  expect(addMessage(channel, first)).toBe(channel);
});

it('pins a message from before the loaded range without listing it', () => {
  const pinnedMessage = {...first, isPinned: true};

  const channel = replaceMessage(
    buildChannel({items: [second], hasOlder: true}),
    pinnedMessage,
  );

  expect(channel).toMatchObject({items: [second], pinnedMessage});
});

it('clears the quotes and the pin of a deleted message', () => {
  const items = [
    {...first, isPinned: true},
    buildMessage({sequence: 2, replyTo: first}),
  ];

  const channel = replaceMessage(buildChannel({items}), {
    ...first,
    isDeleted: true,
  });

  expect(channel).toMatchObject({
    items: [{isDeleted: true}, {replyTo: null}],
    pinnedMessage: null,
  });
});

it('moves the own reaction to another kind', () => {
  const reactions = replaceOwnReaction(
    [{kind: 'heart', count: 2, isOwn: true}],
    'sad',
  );

  expect(reactions).toEqual([
    {kind: 'heart', count: 1, isOwn: false},
    {kind: 'sad', count: 1, isOwn: true},
  ]);
});

it('drops a kind with its last reaction', () => {
  expect(
    replaceOwnReaction([{kind: 'heart', count: 1, isOwn: true}], null),
  ).toEqual([]);
});
