import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Post} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import CountButton from './CountButton';
import LikeButton from './LikeButton';

type Props = {post: Post; onCommentPress: () => void};

const PostActions = ({post, onCommentPress}: Props) => {
  const {t} = useTranslation();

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
