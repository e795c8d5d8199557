import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import {useDeleteCheckpoint} from '../../../hooks/useCheckpoints';
import {useDisclosure} from '../../../hooks/useDisclosure';

type Props = {readingId: string; checkpointId: string; onDeleted: () => void};

const DeleteCheckpointButton = ({
  readingId,
  checkpointId,
  onDeleted,
}: Props) => {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const deletion = useDeleteCheckpoint(readingId);

  const handleDeleted = () => {
    dialog.close();
    onDeleted();
  };

  return (
    <>
      <Button
        flex
        variant="destructiveSecondary"
        label={t('common.delete')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        title={t('readings.schedule.deleteTitle')}
        confirmLabel={t('readings.schedule.delete')}
        loading={deletion.isPending}
        onConfirm={() =>
          deletion.mutate(checkpointId, {onSuccess: handleDeleted})
        }
        onClose={dialog.close}
      />
    </>
  );
};

export default DeleteCheckpointButton;
