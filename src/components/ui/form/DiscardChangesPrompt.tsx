import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';

import DiscardDialog from './DiscardDialog';

type Props = {hasUnsavedChanges: boolean};

/** Asks before a button, a gesture or Android's back button removes the screen. */
const DiscardChangesPrompt = ({hasUnsavedChanges}: Props) => {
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
    <DiscardDialog
      visible={pendingAction !== null}
      onConfirm={handleConfirm}
      onClose={() => setPendingAction(null)}
    />
  );
};

export default DiscardChangesPrompt;
