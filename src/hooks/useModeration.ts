import {useQuery, useQueryClient} from '@tanstack/react-query';

import {
  countModerationQueue,
  getReportGroup,
  listAppeals,
  listAuditEntries,
  listGroupReports,
  listReportGroups,
  listUserSanctions,
} from '../services/api/generated/sdk.gen';
import type {
  ReportGroup,
  ReportReason,
} from '../services/api/generated/types.gen';
import {findCachedEntity} from '../services/query/entityCache';
import {moderationKeys} from '../services/queryKeys/moderation';
import {usePaginatedQuery} from './usePaginatedQuery';

export const useModerationQueueCounts = () =>
  useQuery({
    queryKey: moderationKeys.counts,
    queryFn: async ({signal}) => (await countModerationQueue({signal})).data,
    staleTime: 0,
  });

export const useReportGroups = (reason?: ReportReason) =>
  usePaginatedQuery({
    queryKey: moderationKeys.queue(reason),
    fetchPage: (cursor, signal) =>
      listReportGroups({query: {cursor, reason}, signal}),
    staleTime: 0,
  });

export const useReportGroup = (groupId: string) => {
  const queryClient = useQueryClient();

  return useQuery<ReportGroup>({
    queryKey: moderationKeys.group(groupId),
    queryFn: async ({signal}) =>
      (await getReportGroup({path: {groupId}, signal})).data,
    placeholderData: () =>
      findCachedEntity<ReportGroup>(queryClient, groupId, 'authorRecord'),
  });
};

export const useGroupReports = (groupId: string) =>
  usePaginatedQuery({
    queryKey: moderationKeys.reports(groupId),
    fetchPage: (cursor, signal) =>
      listGroupReports({path: {groupId}, query: {cursor}, signal}),
  });

export const useUserSanctions = (userId: string) =>
  usePaginatedQuery({
    queryKey: moderationKeys.sanctions(userId),
    fetchPage: (cursor, signal) =>
      listUserSanctions({path: {userId}, query: {cursor}, signal}),
  });

export const useAppeals = () =>
  usePaginatedQuery({
    queryKey: moderationKeys.appeals,
    fetchPage: (cursor, signal) => listAppeals({query: {cursor}, signal}),
    staleTime: 0,
  });

export const useAuditEntries = () =>
  usePaginatedQuery({
    queryKey: moderationKeys.auditEntries,
    fetchPage: (cursor, signal) => listAuditEntries({query: {cursor}, signal}),
    staleTime: 0,
  });
