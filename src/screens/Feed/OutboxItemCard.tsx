import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import BookLabel from '../../components/books/BookLabel';
import OutboxItemStatus from '../../components/offline/OutboxItemStatus';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import {useServices} from '../../context/ServicesContext';
import type {
  OutboxItem,
  PostOutboxItem,
  ShelfOutboxItem,
} from '../../services/outbox/outboxItem';
import type {ShelfChanges} from '../../utils/shelfChanges';
import {radius} from '../../theme/metrics';
import {formatDate, formatShortAge} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

const describeShelfChanges = (
  changes: ShelfChanges | null,
  t: TFunction,
): string => {
  if (!changes) {
    return t('offline.outbox.shelfRemoval');
  }
  const {shelf, rating, currentPage, finishedAt} = changes;
  const description = joinDetails(
    shelf && t(`shelf.names.${shelf}`),
    rating ? t('offline.outbox.rating', {rating}) : null,
    currentPage ? t('shelf.page', {page: currentPage}) : null,
    finishedAt && formatDate(finishedAt),
  );
  return description || t('offline.outbox.shelfUpdate');
};

const ShelfChangeSummary = ({item}: {item: ShelfOutboxItem}) => {
  const {t} = useTranslation();

  return (
    <BookLabel book={item.book} coverWidth={48} details={[]}>
      <AppText variant="secondary" color="textSecondary">
        {describeShelfChanges(item.changes, t)}
      </AppText>
    </BookLabel>
  );
};

const PostSummary = ({item}: {item: PostOutboxItem}) => {
  const {t} = useTranslation();
  const {photos} = useServices();
  const {kind, text} = item.fields;

  return (
    <>
      <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
        {joinDetails(
          t(`posts.kinds.${kind}`),
          formatShortAge(item.createdAt),
          item.book?.title,
        )}
      </AppText>
      <AppText numberOfLines={4}>{text}</AppText>
      {item.photos.length > 0 && (
        <Row gap="sm">
          {item.photos.map(photo => (
            <Image
              key={photo.fileName}
              source={{uri: photos.getPhotoUri(photo)}}
              style={styles.thumbnail}
            />
          ))}
        </Row>
      )}
    </>
  );
};

const OutboxItemCard = ({item}: {item: OutboxItem}) => (
  <Card gap="sm">
    {item.type === 'post' ? (
      <PostSummary item={item} />
    ) : (
      <ShelfChangeSummary item={item} />
    )}
    <OutboxItemStatus item={item} />
  </Card>
);

const styles = StyleSheet.create({
  thumbnail: {width: 56, height: 56, borderRadius: radius.small},
});

export default OutboxItemCard;
