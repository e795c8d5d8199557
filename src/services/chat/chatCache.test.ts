import {QueryClient} from '@tanstack/react-query';

import {buildChannel, buildMessage} from '../../../dev/api/fixtures/chat';
import {chatKeys} from '../queryKeys/chat';
import {addMessage} from './channelUpdates';
import {updateCachedChannel} from './chatCache';
import {countNewMessage} from './unreadCache';

const CHANNEL = 'club:1';
const queryClient = new QueryClient();

const cacheCountsAtSequence = (lastSequence: number) =>
  queryClient.setQueryData(chatKeys.unreadCounts, {
    channels: [buildChannel({channel: CHANNEL, lastSequence, unreadCount: 1})],
    requestCount: 0,
  });

afterEach(() => queryClient.clear());

it('keeps a message that arrives while the channel loads', async () => {
  const queryKey = chatKeys.channel(CHANNEL);
  const message = buildMessage();
  queryClient.prefetchQuery({queryKey, queryFn: async () => buildChannel()});

  await updateCachedChannel(queryClient, CHANNEL, channel =>
    addMessage(channel, message),
  );

  expect(queryClient.getQueryData(queryKey)).toMatchObject({items: [message]});
});

it('counts the next club message without a request', () => {
  cacheCountsAtSequence(4);

  countNewMessage(
    queryClient,
    buildMessage({channel: CHANNEL, sequence: 5}),
    'viewer',
  );

  expect(queryClient.getQueryState(chatKeys.unreadCounts)).toMatchObject({
    data: {channels: [{unreadCount: 2}]},
    isInvalidated: false,
  });
});

it('refetches the counts after a gap in the sequence', () => {
  cacheCountsAtSequence(4);

  countNewMessage(
    queryClient,
    buildMessage({channel: CHANNEL, sequence: 7}),
    'viewer',
  );

  expect(queryClient.getQueryState(chatKeys.unreadCounts)?.isInvalidated).toBe(
    true,
  );
});
