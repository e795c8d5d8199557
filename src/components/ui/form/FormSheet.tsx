import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {DirtySignalProps} from '../../../hooks/useDirtySignal';
import {useDisclosure} from '../../../hooks/useDisclosure';
import BottomSheet from '../BottomSheet';
import ConfirmDialog from '../ConfirmDialog';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: (props: DirtySignalProps) => ReactNode;
};

/** A bottom sheet that asks before it discards typed text. */
const FormSheet = ({visible, title, onClose, children}: Props) => {
  const {t} = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const discardDialog = useDisclosure();

  const handleDiscard = () => {
    discardDialog.close();
    onClose();
  };

  return (
    <>
      <BottomSheet
        visible={visible}
        title={title}
        onClose={isDirty ? discardDialog.open : onClose}>
        {children({onDirtyChange: setIsDirty})}
      </BottomSheet>
      <ConfirmDialog
        visible={discardDialog.isOpen}
        title={t('common.form.discardTitle')}
        message={t('common.form.discardMessage')}
        confirmLabel={t('common.form.discard')}
        cancelLabel={t('common.form.keepEditing')}
        onConfirm={handleDiscard}
        onClose={discardDialog.close}
      />
    </>
  );
};

export default FormSheet;
