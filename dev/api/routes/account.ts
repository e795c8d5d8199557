import {SESSION_TOKEN} from '../fixtures/auth';
import type {Routes} from '../types';

export const accountRoutes: Routes = {
  sendPasswordResetCode: () => undefined,
  resetPassword: ({records}) => ({
    token: SESSION_TOKEN,
    user: records.currentUser,
  }),
  changePassword: () => undefined,
  sendEmailVerificationCode: () => undefined,
  verifyEmail: ({records}) =>
    Object.assign(records.currentUser, {
      emailVerifiedAt: new Date().toISOString(),
    }),
  sendEmailChangeCode: () => undefined,
  changeEmail: ({records}) => records.currentUser,
  revokeOtherSessions: () => undefined,
  exportAccount: ({records}) => ({
    formatVersion: 1,
    exportedAt: new Date().toISOString(),
    account: records.currentUser,
    photos: [],
    records: {},
  }),
  deleteAccount: () => undefined,
};
