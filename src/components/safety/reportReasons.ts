import type {CreateReportRequest} from '../../services/api/generated/types.gen';

export const USER_REPORT_REASONS = [
  'harassment',
  'bullying',
  'racism',
  'homophobia',
  'misogyny',
  'spam',
  'other',
] as const satisfies CreateReportRequest['reason'][];
