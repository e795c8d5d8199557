import {skipToken, useMutation, useQuery} from '@tanstack/react-query';

import {useServices} from '../context/ServicesContext';
import {
  acceptRules,
  getHandleAvailability,
  signIn,
  signUp,
} from '../services/api/generated/sdk.gen';
import type {
  SignInRequest,
  SignUpRequest,
} from '../services/api/generated/types.gen';
import {authKeys} from '../services/queryKeys/auth';
import {setCurrentUser, startSession} from '../stores/sessionStore';

export const useSignUp = () => {
  const services = useServices();

  return useMutation({
    mutationFn: (body: SignUpRequest) => signUp({body}),
    onSuccess: ({data}) => startSession(services, data),
    meta: {handledErrorCodes: ['email_taken', 'handle_taken']},
  });
};

export const useSignIn = () => {
  const services = useServices();

  return useMutation({
    mutationFn: (body: SignInRequest) => signIn({body}),
    onSuccess: ({data}) => startSession(services, data),
    meta: {handledErrorCodes: ['invalid_credentials', 'rate_limited']},
  });
};

export const useAcceptRules = () =>
  useMutation({
    mutationFn: () => acceptRules(),
    onSuccess: ({data}) => setCurrentUser(data),
  });

/** Pass null while the handle is incomplete. */
export const useHandleAvailability = (handle: string | null) =>
  useQuery({
    queryKey: authKeys.handleAvailability(handle),
    queryFn:
      handle === null
        ? skipToken
        : async ({signal}) =>
            (await getHandleAvailability({query: {handle}, signal})).data
              .isAvailable,
  });
