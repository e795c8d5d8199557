import {useClubUpdates} from '../hooks/useClubs';
import {useCurrentUserSync} from '../hooks/useCurrentUser';
import {useOutboxReplay} from '../hooks/useOutboxReplay';
import {useOpenPendingLink} from './deepLinks';

/** Runs the hooks that stay active on every screen of a signed-in session. */
const SessionEffects = () => {
  useClubUpdates();
  useCurrentUserSync();
  useOpenPendingLink();
  useOutboxReplay();
  return null;
};

export default SessionEffects;
