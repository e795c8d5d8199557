import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useShelfActions} from '../../hooks/useShelfActions';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {layout} from '../../theme/metrics';
import {toCalendarDate} from '../../utils/dates';
import BookCover from '../books/BookCover';
import StarRatingInput from '../books/StarRatingInput';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';

type Props = {book: BookSummary; onDone: () => void};

const FinishBookForm = ({book, onDone}: Props) => {
  const {t} = useTranslation();
  const {changeEntry} = useShelfActions(book);
  const [rating, setRating] = useState(book.shelfEntry?.rating ?? null);

  const handleFinish = () => {
    onDone();
    changeEntry({
      shelf: 'read',
      finishedAt: toCalendarDate(new Date()),
      rating,
    });
  };

  return (
    <Column gap="sm">
      <Column align="center" gap="sm" paddingY="sm">
        <BookCover book={book} width={88} />
        <AppText role="heading" variant="title" align="center">
          {t('readings.progress.finishTitle')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('readings.progress.finishMessage')}
        </AppText>
        <Column style={styles.rating}>
          <StarRatingInput value={rating} onChange={setRating} />
        </Column>
      </Column>
      <Button
        icon="book-check"
        label={t('readings.progress.markRead')}
        onPress={handleFinish}
      />
      <Button
        variant="mutedText"
        label={t('readings.progress.notNow')}
        onPress={onDone}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  // Balances the clear button on the right, so that the stars are centered.
  rating: {paddingLeft: layout.touchTarget},
});

export default FinishBookForm;
