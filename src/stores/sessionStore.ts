import {ApiError, isRetryableError} from '../services/api/ApiError';
import {getCurrentUser, signOut} from '../services/api/generated/sdk.gen';
import type {CurrentUser} from '../services/api/generated/types.gen';
import type {DeviceServices} from '../services/device/DeviceServices';
import {accountStores} from './accountStores';
import {listUnsentChatPhotos} from './chatStore';
import {createPersistedStore} from './createPersistedStore';
import {listDraftPhotos} from './draftStore';
import {deleteOutboxPhotos, useOutboxStore} from './outboxStore';

type EndReason = 'signOut' | 'expiry' | 'deletion';
type SessionState = {
  user: CurrentUser | null;
  /** Why the last session ended. Null while signed in. */
  endReason: EndReason | null;
};
type Session = {token: string; user: CurrentUser};

/** The signed-in user, persisted so that the app can start offline. */
export const useSessionStore = createPersistedStore<SessionState>({
  name: 'session',
  version: 1,
  initialState: {user: null, endReason: null},
});

export const selectIsOnboarded = ({user}: SessionState): boolean =>
  Boolean(user?.rulesAcceptedAt);

// Outside the store, because only the keystore may persist it.
let sessionToken: string | null = null;
// After a sign-out, the token stays in the keystore until the server has revoked it.
let signedOutToken: string | null = null;

export const getToken = (): string | null => sessionToken;

/** Ignores a late response that belongs to an account that has signed out. */
export const setCurrentUser = (user: CurrentUser): void => {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({user});
  }
};

const openAccount = async (services: DeviceServices, user: CurrentUser) => {
  await Promise.all(
    accountStores.map(store => store.load(services.keyValueStorage, user.id)),
  );
  await useSessionStore.save({user, endReason: null});
};

/** Tells the server about a sign-out. After a network failure, call it again. */
export const revokeSignedOutToken = async (
  services: DeviceServices,
): Promise<void> => {
  const token = signedOutToken;
  if (token === null) {
    return;
  }
  const needsRetry = await signOut({auth: token}).then(
    () => false,
    isRetryableError,
  );
  // A sign-in during the request has already replaced the stored token.
  if (!needsRetry && token === signedOutToken) {
    signedOutToken = null;
    await services.tokenStorage.deleteToken();
  }
};

export const startSession = async (
  services: DeviceServices,
  {token, user}: Session,
): Promise<void> => {
  signedOutToken = null;
  await services.tokenStorage.setToken(token);
  sessionToken = token;
  await openAccount(services, user);
};

/** Signs out, but keeps the account's stored outbox and drafts for its return. */
const closeSession = async (
  services: DeviceServices,
  endReason: EndReason,
): Promise<void> => {
  const needsRevocation = endReason === 'signOut';
  signedOutToken = needsRevocation ? sessionToken : null;
  sessionToken = null;
  await useSessionStore.save({user: null, endReason});
  accountStores.forEach(store => store.unload());
  await (needsRevocation
    ? revokeSignedOutToken(services)
    : services.tokenStorage.deleteToken());
};

/** Signs out and erases the account's data from the device. */
export const endSession = async (
  services: DeviceServices,
  endReason: EndReason = 'signOut',
): Promise<void> => {
  const {items} = useOutboxStore.getState();
  const draftPhotos = [...listDraftPhotos(), ...listUnsentChatPhotos()];
  accountStores.forEach(store => store.erase());
  await Promise.all([
    closeSession(services, endReason),
    ...items.map(item => deleteOutboxPhotos(item, services.photos)),
    ...draftPhotos.map(photo => services.photos.deletePhoto(photo)),
  ]);
};

const fetchUserOrNull = async (): Promise<CurrentUser | null> => {
  try {
    return (await getCurrentUser()).data;
  } catch (error) {
    if (error instanceof ApiError) {
      return null;
    }
    throw error;
  }
};

/** Resumes the stored session. It needs no connection when a user is cached. */
export const restoreSession = async (
  services: DeviceServices,
): Promise<void> => {
  accountStores.forEach(store => store.unload());
  const [storedToken] = await Promise.all([
    services.tokenStorage.getToken(),
    useSessionStore.load(services.keyValueStorage),
  ]);
  const {user: cachedUser, endReason} = useSessionStore.getState();
  const hasSignedOut = endReason === 'signOut';
  sessionToken = hasSignedOut ? null : storedToken;
  signedOutToken = hasSignedOut ? storedToken : null;
  if (endReason === 'deletion') {
    // The deletion notice is shown only until the app restarts.
    useSessionStore.setState({endReason: null});
  }
  // No user is cached if the app was killed just after it stored the token.
  const user = sessionToken ? (cachedUser ?? (await fetchUserOrNull())) : null;

  await (user ? openAccount(services, user) : useSessionStore.save({user}));
};

/** Applies what a failed request reveals about the session. */
export const handleSessionError = (
  services: DeviceServices,
  error: ApiError,
): void => {
  const {user} = useSessionStore.getState();
  if (error.code === 'unauthorized') {
    closeSession(services, 'expiry');
  } else if (user && error.code === 'account_suspended') {
    setCurrentUser({
      ...user,
      status: 'suspended',
      suspendedUntil: error.suspendedUntil,
    });
  }
};
