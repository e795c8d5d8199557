import {useChatEvents} from '../hooks/useChatEvents';
import {useClubUpdates} from '../hooks/useClubs';
import {useCurrentUserSync} from '../hooks/useCurrentUser';
import {useDraftRecovery} from '../hooks/useDraftRecovery';
import {useLocaleSync} from '../hooks/useLocaleSync';
import {useMessageDelivery} from '../hooks/useMessageDelivery';
import {useNotificationUpdates} from '../hooks/useNotifications';
import {useOutboxReplay} from '../hooks/useOutboxReplay';
import {useReadingUpdates} from '../hooks/useReadings';
import {useSafetyEvents} from '../hooks/useSafetyEvents';
import {useOpenPendingLink} from './deepLinks';

/** Runs the hooks that stay active on every screen of a signed-in session. */
const SessionEffects = () => {
  useClubUpdates();
  useReadingUpdates();
  useCurrentUserSync();
  useOpenPendingLink();
  useOutboxReplay();
  useChatEvents();
  useMessageDelivery();
  useDraftRecovery();
  useSafetyEvents();
  useNotificationUpdates();
  useLocaleSync();
  return null;
};

export default SessionEffects;
