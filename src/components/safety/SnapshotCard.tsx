import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Snapshot} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {formatShortTimestamp} from '../../utils/dates';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ExpandableText from '../ui/ExpandableText';
import Row from '../ui/Row';
import Avatar from '../users/Avatar';
import SnapshotPhotos from './SnapshotPhotos';

type Props = {snapshot: Snapshot; showTime?: boolean};

/** Content as it was when it was reported. */
const SnapshotCard = ({snapshot, showTime}: Props) => {
  const {t} = useTranslation();
  const {author, title, text, photos} = snapshot;

  return (
    <Card key={snapshot.id} variant="inner" gap="sm">
      <Row gap="sm">
        <Avatar user={author} size={24} />
        {/* The name and the handle are evidence too, so neither is truncated. */}
        <Row flex wrap style={styles.byline}>
          <AppText variant="nameSmall">{author.displayName}</AppText>
          <AppText variant="handle" color="textSecondary">
            @{author.handle}
          </AppText>
          {showTime && (
            <AppText variant="caption" color="textSecondary">
              {formatShortTimestamp(snapshot.publishedAt)}
            </AppText>
          )}
        </Row>
      </Row>
      {title ? <AppText variant="name">{title}</AppText> : null}
      {text ? <ExpandableText text={text} variant="body" /> : null}
      {photos.length > 0 && <SnapshotPhotos photos={photos} />}
      {!title && !text && photos.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('safety.snapshot.noText')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  byline: {columnGap: spacing.sm},
});

export default SnapshotCard;
