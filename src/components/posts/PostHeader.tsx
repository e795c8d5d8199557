import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useCurrentUserId} from '../../hooks/useCurrentUser';
import {useSetFollowing} from '../../hooks/useFollows';
import type {Post} from '../../services/api/generated/types.gen';
import {layout, spacing} from '../../theme/metrics';
import {BAR_MAX_FONT_SCALE} from '../../theme/typography';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import AuthorLink from './AuthorLink';
import PostMenu from './PostMenu';

type Props = {post: Post; onDeleted?: () => void};

const PostHeader = ({post, onDeleted}: Props) => {
  const {t} = useTranslation();
  const {author} = post;
  const isOwn = useCurrentUserId() === author.id;
  const setFollowing = useSetFollowing(author.id);
  // A profile has a follow button of its own.
  const isOnProfile = useRoute().name === 'Profile';
  const canFollow = !isOwn && !author.isDeleted && !author.isFollowing;

  return (
    <Row>
      <AuthorLink content={post} />
      {canFollow && !isOnProfile && (
        <Touchable
          aria-label={t('users.followUser', {name: author.displayName})}
          onPress={() => setFollowing(true)}
          style={styles.followButton}>
          <AppText
            variant="secondaryStrong"
            color="accent"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('users.follow')}
          </AppText>
        </Touchable>
      )}
      {/* The key closes an open menu when the list recycles this card for another post. */}
      <PostMenu
        key={post.id}
        post={post}
        onDeleted={onDeleted}
        onUnfollow={() => setFollowing(false)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  followButton: {
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
});

export default PostHeader;
