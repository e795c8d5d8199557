import {useMutation, useQueryClient} from '@tanstack/react-query';

import {
  breakPollTie,
  closePoll,
  createPoll,
  nominatePollOption,
  setPollVotes,
  withdrawPollOption,
} from '../services/api/generated/sdk.gen';
import type {
  CreatePollRequest,
  Poll,
  PollOptionRequest,
} from '../services/api/generated/types.gen';
import {updateCachedEntity} from '../services/query/entityCache';
import {useIdempotencyHeaders} from './useIdempotencyHeaders';

export const useCreatePoll = (clubId: string) => {
  const headers = useIdempotencyHeaders();

  return useMutation({
    mutationFn: (body: CreatePollRequest) =>
      createPoll({path: {clubId}, body, headers}),
  });
};

/** The writes to one poll run in order, and each response replaces the cached poll. */
const usePollMutation = <Variables = void>(
  pollId: string,
  mutationFn: (variables: Variables) => Promise<{data: Poll}>,
) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    scope: {id: pollId},
    onSuccess: ({data: poll}) =>
      updateCachedEntity<Poll>(queryClient, poll.id, () => poll),
  });
};

export const useSetVotes = (pollId: string) =>
  usePollMutation(pollId, (optionIds: string[]) =>
    setPollVotes({path: {pollId}, body: {optionIds}}),
  );

export const useNominateOption = (pollId: string) =>
  usePollMutation(pollId, (body: PollOptionRequest) =>
    nominatePollOption({path: {pollId}, body}),
  );

export const useWithdrawOption = (pollId: string) =>
  usePollMutation(pollId, (optionId: string) =>
    withdrawPollOption({path: {pollId, optionId}}),
  );

export const useClosePoll = (pollId: string) =>
  usePollMutation(pollId, () => closePoll({path: {pollId}}));

export const useBreakTie = (pollId: string) =>
  usePollMutation(pollId, (optionId: string) =>
    breakPollTie({path: {pollId}, body: {optionId}}),
  );
