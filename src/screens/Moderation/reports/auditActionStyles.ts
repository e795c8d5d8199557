import type {IconName} from '../../../components/ui/icons';
import type {AuditAction} from '../../../services/api/generated/types.gen';
import type {Tone} from '../../../theme/colors';

type ActionStyle = {icon: IconName; tone: Tone};

export const AUDIT_ACTION_STYLES: Record<AuditAction, ActionStyle> = {
  reports_dismissed: {icon: 'check', tone: 'neutral'},
  content_removed: {icon: 'eye-off', tone: 'error'},
  content_restored: {icon: 'undo-2', tone: 'success'},
  user_suspended: {icon: 'ban', tone: 'error'},
  suspension_lifted: {icon: 'undo-2', tone: 'success'},
  appeal_rejected: {icon: 'gavel', tone: 'neutral'},
  term_added: {icon: 'plus', tone: 'warning'},
  term_deleted: {icon: 'minus', tone: 'warning'},
  book_created: {icon: 'book-plus', tone: 'accent'},
  book_edited: {icon: 'pencil', tone: 'accent'},
  book_approved: {icon: 'book-check', tone: 'accent'},
  book_rejected: {icon: 'x', tone: 'neutral'},
  books_merged: {icon: 'merge', tone: 'accent'},
  editions_joined: {icon: 'book-copy', tone: 'accent'},
  edition_split: {icon: 'split', tone: 'accent'},
  correction_applied: {icon: 'pen-line', tone: 'accent'},
  correction_dismissed: {icon: 'x', tone: 'neutral'},
};
