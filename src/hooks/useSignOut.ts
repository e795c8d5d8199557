import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {useChatStore} from '../stores/chatStore';
import {useDraftStore} from '../stores/draftStore';
import {useOutboxStore} from '../stores/outboxStore';
import {endSession} from '../stores/sessionStore';

/** Describes what signing out would erase, or returns an empty string. */
const useDataLossWarning = (): string => {
  const {t} = useTranslation();
  const unsentCount =
    useOutboxStore(({items}) => items.length) +
    useChatStore(({pendingMessages}) => pendingMessages.length);
  const draftCount =
    useDraftStore(({drafts}) => Object.values(drafts).filter(Boolean).length) +
    useChatStore(
      ({drafts}) =>
        Object.values(drafts).filter(({text, photo}) => text.trim() || photo)
          .length,
    );

  return [
    unsentCount > 0 && t('auth.signOut.message', {count: unsentCount}),
    draftCount > 0 && t('auth.signOut.drafts', {count: draftCount}),
  ]
    .filter(Boolean)
    .join(' ');
};

/** Spread `dialogProps` on a ConfirmDialog: it asks before unsent items or drafts are lost. */
export const useSignOut = () => {
  const {t} = useTranslation();
  const services = useServices();
  const warning = useDataLossWarning();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate: signOut} = useMutation({
    mutationFn: () => endSession(services),
  });

  return {
    requestSignOut: () => (warning ? setIsConfirming(true) : signOut()),
    dialogProps: {
      visible: isConfirming,
      title: t('auth.signOut.title'),
      message: warning,
      confirmLabel: t('auth.signOut.confirm'),
      onConfirm: () => signOut(),
      onClose: () => setIsConfirming(false),
    },
  };
};
