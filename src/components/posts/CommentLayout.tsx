import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Comment, NoteReply} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import AuthorLink, {COMPACT_AVATAR_SIZE} from './AuthorLink';
import MentionText from './MentionText';
import RemovalNotice from './RemovalNotice';

type Props = {content: Comment | NoteReply; menu: ReactNode};

/** The row of a post's comment or of a margin note's reply. */
const CommentLayout = ({content, menu}: Props) => (
  <Column paddingX="lg">
    <Row>
      <AuthorLink compact content={content} />
      {menu}
    </Row>
    <View style={styles.body}>
      {content.state === 'removed' ? (
        <RemovalNotice />
      ) : (
        <AppText>
          <MentionText text={content.text} />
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

export default CommentLayout;
