import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {limits} from '../services/api/generated/limits.gen';
import {
  countCatalogQueue,
  createBook,
  decideBookCorrection,
  decideBookSuggestions,
  getBook,
  listBookCorrections,
  listBookSuggestions,
  mergeBook,
  searchCatalog,
  submitBookCorrection,
  updateBook,
} from '../services/api/generated/sdk.gen';
import type {
  BookCorrectionRequest,
  CorrectionDecisionRequest,
  CreateBookRequest,
  SuggestionDecisionRequest,
  UpdateBookRequest,
} from '../services/api/generated/types.gen';
import {removeCachedItems} from '../services/query/entityCache';
import {catalogKeys} from '../services/queryKeys/catalog';
import {showSuccessToast} from '../services/toast';
import {useCurrentUser} from './useCurrentUser';
import {usePaginatedQuery} from './usePaginatedQuery';

// "Select all" covers the loaded suggestions, so a page holds as many as one decision takes.
const SUGGESTION_PAGE_SIZE = limits.SuggestionDecisionRequest.bookIds.maxItems;

/** Posts, shelves, clubs and events all embed books, so a changed book outdates every query. */
const useInvalidateAllQueries = () => {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries();
  };
};

export const useCatalogQueueCounts = () =>
  useQuery({
    queryKey: catalogKeys.counts,
    queryFn: async ({signal}) => (await countCatalogQueue({signal})).data,
    enabled: useCurrentUser().role === 'moderator',
  });

export const useCatalogSearch = (text: string) =>
  usePaginatedQuery({
    queryKey: catalogKeys.search(text),
    fetchPage: (cursor, signal) =>
      searchCatalog({query: {q: text, cursor}, signal}),
    placeholderData: keepPreviousData,
  });

export const useBookSuggestions = () =>
  usePaginatedQuery({
    queryKey: catalogKeys.suggestions,
    fetchPage: (cursor, signal) =>
      listBookSuggestions({
        query: {cursor, limit: SUGGESTION_PAGE_SIZE},
        signal,
      }),
  });

export const useBookCorrections = () =>
  usePaginatedQuery({
    queryKey: catalogKeys.corrections,
    fetchPage: (cursor, signal) =>
      listBookCorrections({query: {cursor}, signal}),
  });

/** Uncached, so that a form never starts from a summary or an outdated copy. */
export const useEditableBook = (bookId: string) =>
  useQuery({
    queryKey: catalogKeys.book(bookId),
    queryFn: async ({signal}) => (await getBook({path: {bookId}, signal})).data,
    gcTime: 0,
  });

export const useCreateBook = () =>
  useMutation({
    mutationFn: (body: CreateBookRequest) => createBook({body}),
    onSuccess: useInvalidateAllQueries(),
    meta: {handledErrorCodes: ['isbn_taken']},
  });

export const useUpdateBook = () =>
  useMutation({
    mutationFn: ({bookId, ...body}: UpdateBookRequest & {bookId: string}) =>
      updateBook({path: {bookId}, body}),
    onSuccess: useInvalidateAllQueries(),
    meta: {handledErrorCodes: ['isbn_taken']},
  });

export const useMergeBook = (bookId: string) =>
  useMutation({
    mutationFn: (targetBookId: string) =>
      mergeBook({path: {bookId}, body: {targetBookId}}),
    onSuccess: useInvalidateAllQueries(),
  });

export const useSubmitBookCorrection = (bookId: string) =>
  useMutation({
    mutationFn: (body: BookCorrectionRequest) =>
      submitBookCorrection({path: {bookId}, body}),
  });

export const useDecideBookSuggestions = () => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: SuggestionDecisionRequest) =>
      decideBookSuggestions({body}),
    onSuccess: (_response, {bookIds, decision}) => {
      removeCachedItems(
        queryClient,
        item => bookIds.some(id => id === item.id),
        catalogKeys.suggestions,
      );
      const result = decision === 'approve' ? 'approved' : 'rejected';
      showSuccessToast(
        t(`catalog.suggestions.${result}`, {count: bookIds.length}),
      );
    },
    onSettled: useInvalidateAllQueries(),
  });
};

export const useDecideBookCorrection = () => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({
      correctionId,
      ...body
    }: CorrectionDecisionRequest & {correctionId: string}) =>
      decideBookCorrection({path: {correctionId}, body}),
    onSuccess: (_response, {correctionId, decision}) => {
      removeCachedItems(
        queryClient,
        item => item.id === correctionId,
        catalogKeys.corrections,
      );
      const result = decision === 'apply' ? 'applied' : 'dismissed';
      showSuccessToast(t(`catalog.corrections.${result}`));
    },
    onSettled: useInvalidateAllQueries(),
  });
};
