import {useTranslation} from 'react-i18next';

import {useMessageMutations} from '../../hooks/useMessages';
import type {Message} from '../../services/api/generated/types.gen';
import ConfirmDialog from '../ui/ConfirmDialog';

type Props = {message: Message; visible: boolean; onClose: () => void};

const DeleteMessageDialog = ({message, visible, onClose}: Props) => {
  const {t} = useTranslation();
  const {deletion} = useMessageMutations(message);

  return (
    <ConfirmDialog
      visible={visible}
      title={t('chat.message.deleteTitle')}
      message={t('chat.message.deleteMessage')}
      confirmLabel={t('common.delete')}
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, {onSettled: onClose})}
      onClose={onClose}
    />
  );
};

export default DeleteMessageDialog;
