import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '../services/api/ApiError';
import {
  decideReportGroup,
  rejectAppeal,
  reverseSanction,
} from '../services/api/generated/sdk.gen';
import type {ReportDecisionRequest} from '../services/api/generated/types.gen';
import {removeCachedItems} from '../services/query/entityCache';
import {moderationKeys} from '../services/queryKeys/moderation';
import {showSuccessToast, showToast} from '../services/toast';

/** Keeps a decided card in position, so that a double tap cannot decide the next one. */
const MIN_DECISION_DURATION_MS = 300;

export const useReverseSanctions = () => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (sanctionIds: string[]) => {
      for (const sanctionId of sanctionIds) {
        await reverseSanction({path: {sanctionId}});
      }
    },
    onSuccess: () => showSuccessToast(t('safety.sanctions.reversed')),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: moderationKeys.all}),
  });
};

export const useRejectAppeal = () => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (sanctionId: string) => rejectAppeal({path: {sanctionId}}),
    onSuccess: () => showSuccessToast(t('safety.appeal.states.rejected')),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: moderationKeys.all}),
  });
};

export const useDecideReportGroup = (groupId: string) => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {mutate: reverseSanctions} = useReverseSanctions();

  // Refetching the queue here could move a new group under the moderator's finger.
  const removeFromQueue = async () => {
    // A running page load would write the group back, so wait for its end.
    await queryClient.refetchQueries(
      {queryKey: moderationKeys.queues, fetchStatus: 'fetching'},
      {cancelRefetch: false},
    );
    removeCachedItems(
      queryClient,
      item => item.id === groupId,
      moderationKeys.queues,
    );
    queryClient.invalidateQueries({refetchType: 'none'});
    queryClient.refetchQueries({queryKey: moderationKeys.counts});
  };

  return useMutation({
    mutationFn: async (body: ReportDecisionRequest) => {
      const [response] = await Promise.all([
        decideReportGroup({path: {groupId}, body}),
        new Promise<void>(resolve =>
          setTimeout(resolve, MIN_DECISION_DURATION_MS),
        ),
      ]);
      return response.data;
    },
    onSuccess: async ({sanctionIds}, {decision}) => {
      const undoAction = {
        label: t('common.undo'),
        onPress: () => reverseSanctions(sanctionIds),
      };
      await removeFromQueue();
      showToast({
        kind: 'success',
        message: t(`moderation.decision.results.${decision}`),
        action: sanctionIds.length > 0 ? undoAction : undefined,
      });
    },
    onError: error => {
      if (hasErrorCode(error, 'already_decided')) {
        removeFromQueue();
        queryClient.refetchQueries({queryKey: moderationKeys.group(groupId)});
      }
    },
  });
};
