import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {
  changeEmail,
  changePassword,
  deleteAccount,
  exportAccount,
  resetPassword,
  revokeOtherSessions,
  sendEmailChangeCode,
  sendEmailVerificationCode,
  sendPasswordResetCode,
  verifyEmail,
} from '../services/api/generated/sdk.gen';
import type {
  ChangePasswordRequest,
  ConfirmCodeRequest,
  DeleteAccountRequest,
  EmailChangeCodeRequest,
  ResetPasswordRequest,
} from '../services/api/generated/types.gen';
import {showSuccessToast} from '../services/toast';
import {endSession, setCurrentUser, startSession} from '../stores/sessionStore';

export const useSendPasswordResetCode = (onSent: (email: string) => void) =>
  useMutation({
    mutationFn: (email: string) => sendPasswordResetCode({body: {email}}),
    onSuccess: (_response, email) => onSent(email),
  });

export const useResetPassword = () => {
  const services = useServices();

  return useMutation({
    mutationFn: (body: ResetPasswordRequest) => resetPassword({body}),
    onSuccess: ({data}) => startSession(services, data),
    meta: {handledErrorCodes: ['invalid_code']},
  });
};

export const useChangePassword = (onChanged: () => void) =>
  useMutation({
    mutationFn: (body: ChangePasswordRequest) => changePassword({body}),
    onSuccess: onChanged,
    meta: {handledErrorCodes: ['incorrect_password']},
  });

export const useSendEmailVerificationCode = (onSent: () => void) =>
  useMutation({
    mutationFn: () => sendEmailVerificationCode(),
    onSuccess: onSent,
  });

export const useSendEmailChangeCode = (
  onSent: (body: EmailChangeCodeRequest) => void,
) =>
  useMutation({
    mutationFn: (body: EmailChangeCodeRequest) => sendEmailChangeCode({body}),
    onSuccess: (_response, body) => onSent(body),
    meta: {handledErrorCodes: ['incorrect_password']},
  });

const EMAIL_CONFIRMATIONS = {
  emailVerification: verifyEmail,
  emailChange: changeEmail,
};

export type EmailCodePurpose = keyof typeof EMAIL_CONFIRMATIONS;

export const useConfirmEmailCode = (
  purpose: EmailCodePurpose,
  onConfirmed: () => void,
) =>
  useMutation({
    mutationFn: (body: ConfirmCodeRequest) =>
      EMAIL_CONFIRMATIONS[purpose]({body}),
    onSuccess: ({data}) => {
      setCurrentUser(data);
      onConfirmed();
    },
    meta: {handledErrorCodes: ['invalid_code']},
  });

export const useRevokeOtherSessions = () => {
  const {t} = useTranslation();

  return useMutation({
    mutationFn: () => revokeOtherSessions(),
    onSuccess: () => showSuccessToast(t('account.otherSessions.success')),
  });
};

export const useExportAccount = () => {
  const {files} = useServices();

  return useMutation({
    mutationFn: async () =>
      files.shareTextFile({
        fileName: 'derkenar-account.json',
        mimeType: 'application/json',
        content: JSON.stringify((await exportAccount()).data, null, 2),
      }),
  });
};

export const useDeleteAccount = () => {
  const services = useServices();

  return useMutation({
    mutationFn: (body: DeleteAccountRequest) => deleteAccount({body}),
    onSuccess: () => endSession(services, 'deletion'),
    meta: {handledErrorCodes: ['incorrect_password']},
  });
};
