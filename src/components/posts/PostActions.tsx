import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useShareLink} from '../../hooks/useShareLink';
import type {Post} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import CountButton from './CountButton';
import LikeButton from './LikeButton';

type Props = {post: Post; onCommentPress: () => void};

const PostActions = ({post, onCommentPress}: Props) => {
  const {t} = useTranslation();
  const shareLink = useShareLink();

  return (
    <Row justify="space-between" style={styles.actions}>
      <Row gap="xs">
        <LikeButton post={post} />
        <CountButton
          aria-label={t('posts.commentCount', {count: post.commentCount})}
          count={post.commentCount}
          onPress={onCommentPress}>
          <Icon name="message-circle" size={22} color="textSecondary" />
        </CountButton>
      </Row>
      <IconButton
        icon="share"
        iconSize={20}
        color="textSecondary"
        label={t('posts.shareLink')}
        onPress={() => shareLink('posts', post.id, t('posts.shareTitle'))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding.
  actions: {
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    marginRight: -spacing.sm,
  },
});

export default PostActions;
