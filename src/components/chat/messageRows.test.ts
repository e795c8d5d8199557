import {buildChannel, buildMessage} from '../../../dev/api/fixtures/chat';
import {buildProfile} from '../../../dev/api/fixtures/users';
import {
  appendPendingMessages,
  buildMessageRows,
  getUnreadMarker,
} from './messageRows';

const NO_UNREAD = {firstSequence: 0, count: 0};
const sender = buildProfile();

it.each([
  [
    'a minute later',
    '2026-01-01T23:51',
    {startsGroup: false, startsDay: false},
  ],
  ['after a pause', '2026-01-01T23:58', {startsGroup: true, startsDay: false}],
  ['on the next day', '2026-01-02T00:01', {startsGroup: true, startsDay: true}],
])('separates a message sent %s', (_description, createdAt, expected) => {
  const messages = [
    buildMessage({sender, createdAt: '2026-01-01T23:50'}),
    buildMessage({sender, createdAt}),
  ];

  expect(buildMessageRows(messages, NO_UNREAD)[1]).toMatchObject(expected);
});

it('skips own and deleted messages when it positions the unread divider', () => {
  const items = [
    buildMessage({sequence: 1}),
    buildMessage({sequence: 2}),
    buildMessage({sequence: 3, sender}),
    buildMessage({sequence: 4, isDeleted: true}),
    buildMessage({sequence: 5}),
  ];

  const marker = getUnreadMarker(
    buildChannel({items, unreadCount: 2}),
    sender.id,
  );

  expect(marker.firstSequence).toBe(2);
});

it('hides a pending message that has been delivered', () => {
  const sent = buildMessage({sender, clientMessageId: 'same'});
  const pending = buildMessage({sender, clientMessageId: 'same'});

  expect(appendPendingMessages([sent], [pending])).toEqual([sent]);
});
