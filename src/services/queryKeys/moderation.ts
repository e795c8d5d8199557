import type {ReportReason} from '../api/generated/types.gen';

const queues = ['moderation', 'queue'] as const;

export const moderationKeys = {
  all: ['moderation'] as const,
  counts: ['moderation', 'counts'] as const,
  queues,
  queue: (reason?: ReportReason) => [...queues, reason] as const,
  group: (groupId: string) => ['moderation', 'group', groupId] as const,
  reports: (groupId: string) => ['moderation', 'reports', groupId] as const,
  sanctions: (userId: string) => ['moderation', 'sanctions', userId] as const,
  appeals: ['moderation', 'appeals'] as const,
  auditEntries: ['moderation', 'auditEntries'] as const,
};
