import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import type {Post} from '../../services/api/generated/types.gen';

type Props = {post: Post; isRedacted: boolean};

const CommentsEmptyState = ({post, isRedacted}: Props) => {
  const {t} = useTranslation();

  if (post.state === 'removed') {
    return null;
  }
  if (isRedacted) {
    return (
      <EmptyState
        compact
        icon="eye-off"
        title={t('posts.comments.redactedTitle')}
        message={t('posts.comments.redactedMessage')}
      />
    );
  }
  // `commentCount` includes the comments that a block hides.
  return post.commentCount > 0 ? (
    <EmptyState
      compact
      icon="message-circle"
      title={t('posts.comments.hiddenTitle')}
    />
  ) : (
    <EmptyState
      compact
      icon="message-circle"
      title={t('posts.comments.emptyTitle')}
      message={t('posts.comments.emptyMessage')}
    />
  );
};

export default CommentsEmptyState;
