import {useMutation, useQueryClient} from '@tanstack/react-query';

import {
  appealSanction,
  listOwnSanctions,
} from '../services/api/generated/sdk.gen';
import type {AppealRequest} from '../services/api/generated/types.gen';
import {safetyKeys} from '../services/queryKeys/safety';
import {usePaginatedQuery} from './usePaginatedQuery';

export const useOwnSanctions = () =>
  usePaginatedQuery({
    queryKey: safetyKeys.ownSanctions,
    fetchPage: (cursor, signal) => listOwnSanctions({query: {cursor}, signal}),
    staleTime: 0,
  });

export const useAppealSanction = (sanctionId: string, onSent: () => void) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: AppealRequest) =>
      appealSanction({path: {sanctionId}, body}),
    onSuccess: onSent,
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: safetyKeys.ownSanctions});
    },
  });
};
