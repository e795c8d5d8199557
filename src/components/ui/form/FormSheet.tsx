import {useState, type ReactNode} from 'react';

import type {DirtySignalProps} from '../../../hooks/useDirtySignal';
import {useDisclosure} from '../../../hooks/useDisclosure';
import BottomSheet from '../BottomSheet';
import DiscardDialog from './DiscardDialog';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: (props: DirtySignalProps) => ReactNode;
};

/** A bottom sheet that asks before it discards typed text. */
const FormSheet = ({visible, title, onClose, children}: Props) => {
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
      <DiscardDialog
        visible={discardDialog.isOpen}
        onConfirm={handleDiscard}
        onClose={discardDialog.close}
      />
    </>
  );
};

export default FormSheet;
