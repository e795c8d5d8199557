import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {signOut} from '../services/api/generated/sdk.gen';
import {useChatStore} from '../stores/chatStore';
import {useOutboxStore} from '../stores/outboxStore';
import {endSession} from '../stores/sessionStore';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Spread `dialogProps` on a ConfirmDialog: it asks before unsent items are lost. */
export const useSignOut = () => {
  const {t} = useTranslation();
  const services = useServices();
  const itemCount = useOutboxStore(state => state.items.length);
  const messageCount = useChatStore(state => state.pendingMessages.length);
  const unsentCount = itemCount + messageCount;
  const [isConfirming, setIsConfirming] = useState(false);
  // The device signs out even when the server cannot be reached.
  const {mutate, isPending} = useMutation({
    mutationFn: () => signOut({timeout: SIGN_OUT_TIMEOUT_MS}),
    onSettled: () => endSession(services),
    meta: {handledErrorCodes: 'all'},
  });

  return {
    requestSignOut: () => (unsentCount > 0 ? setIsConfirming(true) : mutate()),
    isSigningOut: isPending,
    dialogProps: {
      visible: isConfirming,
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message', {count: unsentCount}),
      confirmLabel: t('auth.signOut.confirm'),
      loading: isPending,
      onConfirm: () => mutate(),
      onClose: () => setIsConfirming(false),
    },
  };
};
