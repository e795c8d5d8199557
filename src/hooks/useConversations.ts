import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  acceptConversation,
  deleteConversation,
  getConversation,
  listConversations,
  startConversation,
} from '../services/api/generated/sdk.gen';
import type {Conversation} from '../services/api/generated/types.gen';
import {refetchUnreadCounts} from '../services/chat/unreadCache';
import {
  findCachedEntity,
  removeCachedItems,
} from '../services/query/entityCache';
import {chatKeys} from '../services/queryKeys/chat';
import {useAppNavigation} from './useAppNavigation';
import {usePaginatedQuery} from './usePaginatedQuery';

const useConversationList = (isRequest: boolean, q = '') =>
  usePaginatedQuery({
    queryKey: chatKeys.conversationList(isRequest, q),
    fetchPage: (cursor, signal) =>
      listConversations({query: {isRequest, q, cursor}, signal}),
    placeholderData: keepPreviousData,
  });

export const useConversations = (searchText: string) =>
  useConversationList(false, searchText);

export const useMessageRequests = () => useConversationList(true);

export const useConversation = (conversationId: string) => {
  const queryClient = useQueryClient();

  return useQuery<Conversation>({
    queryKey: chatKeys.conversation(conversationId),
    queryFn: async ({signal}) =>
      (await getConversation({path: {conversationId}, signal})).data,
    placeholderData: () =>
      findCachedEntity<Conversation>(queryClient, conversationId),
  });
};

const useCacheConversation = () => {
  const queryClient = useQueryClient();

  return (conversation: Conversation) => {
    refetchUnreadCounts(queryClient);
    queryClient.setQueryData(
      chatKeys.conversation(conversation.id),
      conversation,
    );
  };
};

/** `mutate(userId)` opens the conversation, with `replace` in place of the calling screen. */
export const useStartConversation = (
  transition: 'navigate' | 'replace' = 'navigate',
) => {
  const navigation = useAppNavigation();
  const cacheConversation = useCacheConversation();

  return useMutation({
    mutationFn: (userId: string) => startConversation({body: {userId}}),
    onSuccess: ({data}) => {
      cacheConversation(data);
      const params = {conversationId: data.id};
      if (transition === 'replace') {
        navigation.replace('Conversation', params);
      } else {
        navigation.navigate('Conversation', params);
      }
    },
  });
};

export const useAcceptConversation = (conversationId: string) => {
  const cacheConversation = useCacheConversation();

  return useMutation({
    mutationFn: () => acceptConversation({path: {conversationId}}),
    onSuccess: ({data}) => cacheConversation(data),
  });
};

export const useDeleteConversation = (conversationId: string) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deleteConversation({path: {conversationId}}),
    onSuccess: () => {
      removeCachedItems(
        queryClient,
        ({id}) => id === conversationId,
        chatKeys.conversations,
      );
      refetchUnreadCounts(queryClient);
    },
  });
};
