import {buildChannel, buildConversation, buildMessage} from '../fixtures/chat';
import {buildProfile} from '../fixtures/users';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

export const chatRoutes: Routes = {
  getChatUnreadCounts: ({records}) => ({
    channels: [],
    requestCount: records.conversations.filter(item => item.isRequest).length,
  }),
  listConversations: ({query, records}) =>
    toPage(
      records.conversations.filter(
        ({isRequest}) => String(isRequest) === String(query.isRequest),
      ),
    ),
  getConversation: ({path, records}) =>
    findRecord(records.conversations, path.conversationId),
  startConversation: ({body, records}) => {
    const peer = findRecord(records.profiles, body.userId);
    const conversation = buildConversation({peer});
    records.conversations.push(conversation);
    return conversation;
  },
  acceptConversation: ({path, records}) =>
    Object.assign(findRecord(records.conversations, path.conversationId), {
      isRequest: false,
    }),
  deleteConversation: ({path, records}) => {
    records.conversations = records.conversations.filter(
      ({id}) => id !== path.conversationId,
    );
  },
  muteChannel: ({path}) =>
    buildChannel({channel: `club:${path.channelId}`, isMuted: true}),

  'channel:join': ({body, records}) =>
    buildChannel({...body, items: records.messages, ...records.channelState}),
  'channel:read': ({body}) =>
    buildChannel({channel: body.channel, lastReadSequence: body.sequence}),
  'message:history': ({records}) => ({
    items: records.messages,
    hasOlder: false,
  }),
  'message:get': ({body, records}) =>
    findRecord(records.messages, body.messageId),
  'message:send': ({body: {channel, text, clientMessageId}, records}) => {
    const message = buildMessage({
      channel,
      text,
      clientMessageId,
      sender: buildProfile(records.currentUser),
      sequence: records.messages.length + 1,
    });
    records.messages.push(message);
    return message;
  },
  'message:delete': ({body, records}) => {
    findRecord(records.messages, body.messageId).isDeleted = true;
    return null;
  },
  'message:pin': ({body, records}) => {
    findRecord(records.messages, body.messageId).isPinned = body.isPinned;
    return null;
  },
  'message:react': () => null,
  typing: () => undefined,
};
