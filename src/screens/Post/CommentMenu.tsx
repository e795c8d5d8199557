import {useTranslation} from 'react-i18next';

import MenuButton from '../../components/posts/MenuButton';
import {useSafetyActions} from '../../components/safety/useSafetyActions';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import FormSheet from '../../components/ui/form/FormSheet';
import {useDeleteComment} from '../../hooks/useComments';
import {useCopyText} from '../../hooks/useCopyText';
import {useCurrentUserId} from '../../hooks/useCurrentUser';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Comment} from '../../services/api/generated/types.gen';
import CommentEditor from './CommentEditor';

export type CommentProps = {
  comment: Comment;
  postAuthorId: string;
  onReply: (comment: Comment) => void;
};

const CommentMenu = ({comment, postAuthorId, onReply}: CommentProps) => {
  const {t} = useTranslation();
  const userId = useCurrentUserId();
  const copyText = useCopyText();
  const editSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const deletion = useDeleteComment(comment);
  const safetyActions = useSafetyActions('comment', comment.id, comment.author);
  const isOwn = userId === comment.authorId;
  const isVisible = comment.state === 'visible';
  const canDelete = isOwn || userId === postAuthorId;

  return (
    <>
      <MenuButton
        label={t('posts.comments.menuLabel')}
        actions={[
          !isOwn &&
            !comment.author.isDeleted && {
              icon: 'reply',
              label: t('posts.comments.reply'),
              onPress: () => onReply(comment),
            },
          isOwn &&
            isVisible && {
              icon: 'pencil',
              label: t('common.edit'),
              onPress: editSheet.open,
            },
          isVisible && {
            icon: 'copy',
            label: t('posts.menu.copyText'),
            onPress: () => copyText(comment.text),
          },
          canDelete && {
            icon: 'trash',
            label: t('common.delete'),
            destructive: true,
            onPress: deleteDialog.open,
          },
          ...safetyActions,
        ]}
      />
      <FormSheet
        visible={editSheet.isOpen}
        title={t('posts.comments.editTitle')}
        onClose={editSheet.close}>
        {childProps => (
          <CommentEditor
            {...childProps}
            comment={comment}
            onSaved={editSheet.close}
          />
        )}
      </FormSheet>
      <ConfirmDialog
        visible={deleteDialog.isOpen}
        title={t('posts.comments.deleteTitle')}
        message={t(
          isOwn
            ? 'posts.comments.deleteMessage'
            : 'posts.comments.deleteOthersMessage',
        )}
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={deleteDialog.close}
      />
    </>
  );
};

export default CommentMenu;
