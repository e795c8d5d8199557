import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCopyText} from '../../hooks/useCopyText';
import {useCurrentUserId} from '../../hooks/useCurrentUser';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useDeletePost} from '../../hooks/usePosts';
import type {Post} from '../../services/api/generated/types.gen';
import {showSuccessToast} from '../../services/toast';
import {useSafetyActions} from '../safety/useSafetyActions';
import ConfirmDialog from '../ui/ConfirmDialog';
import MenuButton from './MenuButton';

type Props = {post: Post; onUnfollow: () => void; onDeleted?: () => void};

const PostMenu = ({post, onUnfollow, onDeleted}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const deleteDialog = useDisclosure();
  const safetyActions = useSafetyActions('post', post.id, post.author);
  const isOwn = useCurrentUserId() === post.authorId;
  const isVisible = post.state === 'visible';
  const deletion = useDeletePost(post.id, () => {
    deleteDialog.close();
    showSuccessToast(t('posts.menu.deleted'));
    onDeleted?.();
  });

  return (
    <>
      <MenuButton
        label={t('posts.menu.label')}
        actions={[
          isOwn &&
            isVisible && {
              icon: 'pencil',
              label: t('common.edit'),
              onPress: () => navigation.navigate('Composer', {postId: post.id}),
            },
          isVisible && {
            icon: 'copy',
            label: t('posts.menu.copyText'),
            onPress: () => copyText(post.text),
          },
          post.author.isFollowing && {
            icon: 'user-round-minus',
            label: t('users.unfollow'),
            onPress: onUnfollow,
          },
          isOwn && {
            icon: 'trash',
            label: t('common.delete'),
            destructive: true,
            onPress: deleteDialog.open,
          },
          ...safetyActions,
        ]}
      />
      <ConfirmDialog
        visible={deleteDialog.isOpen}
        title={t('posts.menu.deleteTitle')}
        message={t(
          post.rating
            ? 'posts.menu.deleteRatedMessage'
            : 'posts.menu.deleteMessage',
        )}
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={deleteDialog.close}
      />
    </>
  );
};

export default PostMenu;
