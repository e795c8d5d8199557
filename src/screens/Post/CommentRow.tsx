import {StyleSheet, View} from 'react-native';

import AuthorLink, {
  COMPACT_AVATAR_SIZE,
} from '../../components/posts/AuthorLink';
import MentionText from '../../components/posts/MentionText';
import RemovalNotice from '../../components/posts/RemovalNotice';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import type {Comment} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import CommentMenu from './CommentMenu';

type Props = {comment: Comment; postAuthorId: string};

const CommentRow = ({comment, postAuthorId}: Props) => (
  <Column paddingX="lg">
    <Row>
      <AuthorLink compact content={comment} />
      <CommentMenu
        key={comment.id}
        comment={comment}
        postAuthorId={postAuthorId}
      />
    </Row>
    <View style={styles.body}>
      {comment.state === 'removed' ? (
        <RemovalNotice />
      ) : (
        <AppText>
          <MentionText text={comment.text} />
        </AppText>
      )}
    </View>
  </Column>
);

const styles = StyleSheet.create({
  body: {
    paddingLeft: COMPACT_AVATAR_SIZE + spacing.md,
    paddingBottom: spacing.xs,
  },
});

export default CommentRow;
