import {SESSION_TOKEN} from '../fixtures/auth';
import type {Routes} from '../types';

export const authRoutes: Routes = {
  signUp: ({body: {email, displayName, handle}, records}) => {
    Object.assign(records.currentUser, {
      email,
      displayName,
      handle,
      rulesAcceptedAt: null,
    });
    return {token: SESSION_TOKEN, user: records.currentUser};
  },
  signIn: ({records}) => ({token: SESSION_TOKEN, user: records.currentUser}),
  signOut: () => undefined,
  getHandleAvailability: ({query, records}) => ({
    isAvailable: query.handle !== records.currentUser.handle,
  }),
  getCurrentUser: ({records}) => records.currentUser,
  updateCurrentUser: ({body, records}) =>
    Object.assign(records.currentUser, body),
  acceptRules: ({records}) =>
    Object.assign(records.currentUser, {
      rulesAcceptedAt: new Date().toISOString(),
    }),
};
