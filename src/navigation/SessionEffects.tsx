import {useChatEvents} from '../hooks/useChatEvents';
import {useClubUpdates} from '../hooks/useClubs';
import {useCurrentUserSync} from '../hooks/useCurrentUser';
import {useFlaggedTerms} from '../hooks/useFlaggedTerms';
import {useMessageDelivery} from '../hooks/useMessageDelivery';
import {useOutboxReplay} from '../hooks/useOutboxReplay';
import {useSafetyEvents} from '../hooks/useSafetyEvents';
import {useOpenPendingLink} from './deepLinks';

/** Runs the hooks that stay active on every screen of a signed-in session. */
const SessionEffects = () => {
  useClubUpdates();
  useCurrentUserSync();
  useOpenPendingLink();
  useOutboxReplay();
  useChatEvents();
  useMessageDelivery();
  useSafetyEvents();
  useFlaggedTerms();
  return null;
};

export default SessionEffects;
