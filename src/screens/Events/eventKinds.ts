import type {IconName} from '../../components/ui/icons';
import type {EventKind} from '../../services/api/generated/types.gen';

export const EVENT_KINDS = ['meetup', 'online', 'workshop'] as const;

export const EVENT_KIND_ICONS: Record<EventKind, IconName> = {
  meetup: 'users-round',
  online: 'video',
  workshop: 'notebook-pen',
};
