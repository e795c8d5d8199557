import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ui/ConfirmDialog';
import {useDeleteConversation} from '../../hooks/useConversations';

type Props = {
  conversationId: string;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
};

const DeleteConversationDialog = ({
  conversationId,
  visible,
  onClose,
  onDeleted,
}: Props) => {
  const {t} = useTranslation();
  const deletion = useDeleteConversation(conversationId);

  return (
    <ConfirmDialog
      visible={visible}
      title={t('chat.menu.deleteTitle')}
      message={t('chat.menu.deleteMessage')}
      confirmLabel={t('common.delete')}
      loading={deletion.isPending}
      onConfirm={() =>
        deletion.mutate(undefined, {onSuccess: onDeleted, onSettled: onClose})
      }
      onClose={onClose}
    />
  );
};

export default DeleteConversationDialog;
