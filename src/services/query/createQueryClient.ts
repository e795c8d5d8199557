import {MutationCache, noop, QueryClient} from '@tanstack/react-query';

import {hasErrorCode, isRetryableError} from '../api/ApiError';
import {getErrorMessage} from '../api/getErrorMessage';
import {showErrorToast} from '../toast';

const STALE_TIME_MS = 30_000;
const QUERY_RETRY_DELAY_MS = 500;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {isPersisted?: boolean};
    mutationMeta: {
      /** Errors that the caller presents itself, so that no toast is shown. */
      handledErrorCodes?: string[] | 'all';
    };
  }
}

const createMutationCache = (): MutationCache =>
  new MutationCache({
    onError: (error, variables, _onMutateResult, mutation) => {
      const codes = mutation.meta?.handledErrorCodes ?? [];
      if (codes === 'all' || codes.some(code => hasErrorCode(error, code))) {
        return;
      }
      // A failed retry is reported through this same callback.
      const retry = () => mutation.execute(variables).catch(noop);
      showErrorToast(
        getErrorMessage(error),
        isRetryableError(error) ? retry : undefined,
      );
    },
  });

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    mutationCache: createMutationCache(),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < 1 && isRetryableError(error),
        retryDelay: QUERY_RETRY_DELAY_MS,
      },
      // Offline, a mutation fails visibly; a paused one would be lost on exit.
      mutations: {networkMode: 'always'},
    },
  });
