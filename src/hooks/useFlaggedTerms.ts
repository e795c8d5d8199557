import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  addFlaggedTerm,
  deleteFlaggedTerm,
  getFlaggedTerms,
} from '../services/api/generated/sdk.gen';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {safetyKeys} from '../services/queryKeys/safety';
import {openTermPrompt} from '../stores/safetyStore';
import {findFlaggedTerms} from '../utils/flaggedTerms';

const FLAGGED_TERMS_QUERY = queryOptions({
  queryKey: safetyKeys.flaggedTerms,
  queryFn: async ({signal}) => (await getFlaggedTerms({signal})).data.terms,
  ...PERSISTED_QUERY,
});

export const useFlaggedTerms = () => useQuery(FLAGGED_TERMS_QUERY);

/**
 * Returns a function that calls `onConfirm` at once, or after a prompt when
 * `text` contains a flagged term. It reads the stored list, so it works offline.
 */
export const useConfirmText = () => {
  const queryClient = useQueryClient();

  return (text: string, onConfirm: () => void): void => {
    const listedTerms = queryClient.getQueryData(FLAGGED_TERMS_QUERY.queryKey);
    const terms = findFlaggedTerms(text, listedTerms ?? []);
    if (terms.length > 0) {
      openTermPrompt({terms, onConfirm});
    } else {
      onConfirm();
    }
  };
};

type TermEdit = {term: string; isListed: boolean};

export const useEditFlaggedTerm = () => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({term, isListed}: TermEdit) =>
      isListed
        ? addFlaggedTerm({body: {term}})
        : deleteFlaggedTerm({query: {term}}),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: safetyKeys.flaggedTerms}),
  });
};
