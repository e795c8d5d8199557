import {useTranslation} from 'react-i18next';

import MenuButton from '../../../components/posts/MenuButton';
import {useSafetyActions} from '../../../components/safety/useSafetyActions';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import {useCopyText} from '../../../hooks/useCopyText';
import {useCurrentUserId} from '../../../hooks/useCurrentUser';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Note, NoteReply} from '../../../services/api/generated/types.gen';

type Props = {
  targetType: 'note' | 'note_reply';
  content: Note | NoteReply;
  /** A club admin can delete any note or reply. */
  canManage?: boolean;
  deletion: {mutate: () => void; isPending: boolean};
  onEdit: () => void;
};

/** The menu of a note or a reply. */
const ContentMenu = ({
  targetType,
  content,
  canManage,
  deletion,
  onEdit,
}: Props) => {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const dialog = useDisclosure();
  const safetyActions = useSafetyActions(
    targetType,
    content.id,
    content.author,
  );
  const isOwn = useCurrentUserId() === content.authorId;
  const text = content.state === 'visible' ? content.text : null;

  return (
    <>
      <MenuButton
        label={t(`readings.menu.${targetType}.label`)}
        actions={[
          isOwn &&
            text !== null && {
              icon: 'pencil',
              label: t('common.edit'),
              onPress: onEdit,
            },
          text !== null && {
            icon: 'copy',
            label: t('posts.menu.copyText'),
            onPress: () => copyText(text),
          },
          (isOwn || canManage) && {
            icon: 'trash',
            label: t('common.delete'),
            destructive: true,
            onPress: dialog.open,
          },
          ...safetyActions,
        ]}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        title={t(`readings.menu.${targetType}.deleteTitle`)}
        message={t(`readings.menu.${targetType}.deleteMessage`)}
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={dialog.close}
      />
    </>
  );
};

export default ContentMenu;
