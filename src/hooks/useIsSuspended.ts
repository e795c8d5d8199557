import {useCurrentUser} from './useCurrentUser';

export const useIsSuspended = (): boolean => {
  const {status, suspendedUntil} = useCurrentUser();
  // The cached account can be older than the end of its suspension.
  const hasEnded =
    suspendedUntil !== null && new Date(suspendedUntil) <= new Date();
  return status === 'suspended' && !hasEnded;
};
