import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../ConfirmDialog';

type Props = {hasUnsavedChanges: boolean};

/** Asks before a button, a gesture or Android's back button removes the screen. */
const DiscardChangesPrompt = ({hasUnsavedChanges}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setPendingAction(data.action),
  );

  const handleConfirm = () => {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  };

  return (
    <ConfirmDialog
      visible={pendingAction !== null}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={handleConfirm}
      onClose={() => setPendingAction(null)}
    />
  );
};

export default DiscardChangesPrompt;
