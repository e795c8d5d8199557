import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {
  blockUser,
  listBlockedUsers,
  unblockUser,
} from '../services/api/generated/sdk.gen';
import {removeCachedUser} from '../services/query/blockCache';
import {removeCachedItems} from '../services/query/entityCache';
import {safetyKeys} from '../services/queryKeys/safety';
import {showToast, type ToastAction} from '../services/toast';
import type {TargetAuthor} from '../stores/safetyStore';
import {usePaginatedQuery} from './usePaginatedQuery';

export const useBlockedUsers = () =>
  usePaginatedQuery({
    queryKey: safetyKeys.blockedUsers,
    fetchPage: (cursor, signal) => listBlockedUsers({query: {cursor}, signal}),
  });

type BlockVariables = {user: TargetAuthor; toastAction?: ToastAction};

export const useBlockUser = () => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({user}: BlockVariables) =>
      blockUser({path: {userId: user.id}}),
    onSuccess: (_response, {user, toastAction}) => {
      removeCachedUser(queryClient, user.id);
      showToast({
        kind: 'success',
        message: t('safety.block.done', {handle: user.handle}),
        action: toastAction,
      });
    },
  });
};

export const useUnblockUser = () => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const block = useBlockUser();

  return useMutation({
    mutationFn: (user: TargetAuthor) => unblockUser({path: {userId: user.id}}),
    onSuccess: (_response, user) => {
      removeCachedItems(
        queryClient,
        item => item.id === user.id,
        safetyKeys.blockedUsers,
      );
      queryClient.invalidateQueries();
      showToast({
        kind: 'success',
        message: t('safety.blockedUsers.unblocked', {handle: user.handle}),
        action: {label: t('common.undo'), onPress: () => block.mutate({user})},
      });
    },
  });
};
