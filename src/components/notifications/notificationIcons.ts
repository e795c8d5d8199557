import type {NotificationKind} from '../../services/api/generated/types.gen';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../ui/icons';

type NotificationIcon = {icon: IconName; tone: Tone};

export const NOTIFICATION_ICONS: Record<NotificationKind, NotificationIcon> = {
  post_liked: {icon: 'heart', tone: 'error'},
  post_commented: {icon: 'message-circle', tone: 'accent'},
  mentioned: {icon: 'at-sign', tone: 'accent'},
  followed: {icon: 'user-round-plus', tone: 'success'},
  direct_message: {icon: 'message-circle', tone: 'accent'},
  club_message: {icon: 'messages-square', tone: 'accent'},
  join_requested: {icon: 'users-round', tone: 'accent'},
  join_accepted: {icon: 'users-round', tone: 'success'},
  join_declined: {icon: 'users-round', tone: 'neutral'},
  admin_appointed: {icon: 'shield-check', tone: 'accent'},
  ownership_transferred: {icon: 'crown', tone: 'warning'},
  announcement_pinned: {icon: 'megaphone', tone: 'warning'},
  call_started: {icon: 'video', tone: 'success'},
  event_created: {icon: 'calendar-plus', tone: 'accent'},
  event_changed: {icon: 'calendar-clock', tone: 'warning'},
  event_cancelled: {icon: 'calendar-x', tone: 'error'},
  event_day_reminder: {icon: 'calendar-clock', tone: 'accent'},
  event_hour_reminder: {icon: 'clock', tone: 'accent'},
  waitlist_promoted: {icon: 'ticket', tone: 'success'},
  poll_opened: {icon: 'vote', tone: 'accent'},
  poll_closed: {icon: 'chart-bar', tone: 'success'},
  poll_tied: {icon: 'vote', tone: 'warning'},
  reading_started: {icon: 'book-open', tone: 'accent'},
  checkpoint_reminder: {icon: 'bookmark', tone: 'accent'},
  note_replied: {icon: 'notebook-pen', tone: 'accent'},
  report_actioned: {icon: 'shield-check', tone: 'success'},
  report_dismissed: {icon: 'shield', tone: 'neutral'},
  content_removed: {icon: 'shield-alert', tone: 'error'},
  content_restored: {icon: 'undo-2', tone: 'success'},
  account_suspended: {icon: 'ban', tone: 'error'},
  suspension_lifted: {icon: 'shield-check', tone: 'success'},
  appeal_rejected: {icon: 'gavel', tone: 'neutral'},
  suggestion_approved: {icon: 'book-check', tone: 'success'},
  suggestion_rejected: {icon: 'book', tone: 'neutral'},
  correction_applied: {icon: 'book-check', tone: 'success'},
};
