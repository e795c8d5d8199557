import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../hooks/useIsOnline';
import {ApiError, hasErrorCode} from '../../services/api/ApiError';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import ErrorState from './ErrorState';
import ForbiddenState from './ForbiddenState';
import ListSkeleton from './ListSkeleton';
import NotFoundState from './NotFoundState';
import OfflineState from './OfflineState';
import {useGoBackAction} from './useGoBackAction';

/** The part of a TanStack Query result that the state components read. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
};

export type FallbackProps = {
  skeleton?: ReactNode;
  /** Replaces the default state for a 404 response. */
  notFound?: ReactNode;
  /** Replaces the default state for a 403 response. */
  forbidden?: ReactNode;
};

const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof ApiError && error.status === status;

export const isAccessError = (error: unknown): boolean =>
  hasStatus(error, 404) || hasStatus(error, 403);

/** Cached data outlives a failed refetch, unless the server has withdrawn it. */
export const getVisibleData = <Data,>({
  data,
  error,
}: QueryState<Data>): Data | undefined =>
  isAccessError(error) ? undefined : data;

type ForbiddenFallbackProps = {error: unknown; compact?: boolean};

const ForbiddenFallback = ({error, compact}: ForbiddenFallbackProps) => {
  const {t} = useTranslation();
  const goBackAction = useGoBackAction();
  const stateProps = {
    compact,
    secondaryAction: compact ? undefined : goBackAction,
  };

  if (hasErrorCode(error, 'members_only')) {
    return <ForbiddenState {...stateProps} />;
  }
  return (
    <ForbiddenState
      {...stateProps}
      title={t('common.states.noAccessTitle')}
      message={getErrorMessage(error)}
    />
  );
};

type Props = FallbackProps & {query: QueryState<unknown>; compact?: boolean};

/** The state of a query that has no visible data. */
const QueryFallback = ({
  query: {error, refetch},
  skeleton = <ListSkeleton />,
  notFound,
  forbidden,
  compact,
}: Props) => {
  const isOnline = useIsOnline();

  if (hasStatus(error, 404)) {
    return notFound ?? <NotFoundState compact={compact} />;
  }
  if (hasStatus(error, 403)) {
    return forbidden ?? <ForbiddenFallback error={error} compact={compact} />;
  }
  if (!isOnline) {
    return <OfflineState compact={compact} />;
  }
  return error ? (
    <ErrorState compact={compact} error={error} onRetry={refetch} />
  ) : (
    skeleton
  );
};

export default QueryFallback;
