import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import OwnRatingRow from '../../../components/books/OwnRatingRow';
import StarRating from '../../../components/books/StarRating';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import Divider from '../../../components/ui/Divider';
import ProgressBar from '../../../components/ui/ProgressBar';
import Row from '../../../components/ui/Row';
import {getAverageRating} from '../../../utils/books';
import {formatAverage} from '../../../utils/numbers';
import type {PartialBook} from '../../../utils/shelfChanges';

const STARS = [5, 4, 3, 2, 1];

type Props = {book: PartialBook};

const RatingDistribution = ({book}: Props) => {
  const {t} = useTranslation();

  return (
    <Column flex>
      {STARS.map(star => {
        const ratingCount = book.ratingDistribution?.[star - 1] ?? 0;
        return (
          <Row key={star} gap="sm">
            <AppText
              aria-hidden
              variant="caption"
              color="textSecondary"
              style={styles.star}>
              {star}
            </AppText>
            <ProgressBar
              flex
              progress={ratingCount / book.ratingCount}
              label={t('books.detail.starCount', {star, ratingCount})}
            />
          </Row>
        );
      })}
    </Column>
  );
};

const RatingCard = ({book}: Props) => {
  const {t} = useTranslation();
  const average = getAverageRating(book);

  return (
    <Card gap="sm">
      {average === null ? (
        <Column align="center" paddingY="xs">
          <AppText variant="name">{t('books.detail.noRatings')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('books.detail.firstRating')}
          </AppText>
        </Column>
      ) : (
        <Row gap="md">
          <Column align="center" paddingX="sm">
            <AppText variant="display">{formatAverage(average)}</AppText>
            <StarRating rating={average} size={14} />
            <AppText variant="secondary" color="textSecondary">
              {t('books.detail.ratingCount', {count: book.ratingCount})}
            </AppText>
          </Column>
          <RatingDistribution book={book} />
        </Row>
      )}
      <Divider />
      <OwnRatingRow book={book} />
    </Card>
  );
};

const styles = StyleSheet.create({
  star: {fontVariant: ['tabular-nums']},
});

export default RatingCard;
