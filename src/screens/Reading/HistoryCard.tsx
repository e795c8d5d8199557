import {useTranslation} from 'react-i18next';

import BookCover from '../../components/books/BookCover';
import StarRating from '../../components/books/StarRating';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Icon from '../../components/ui/Icon';
import IconLabel from '../../components/ui/IconLabel';
import Row from '../../components/ui/Row';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {RatedReading} from '../../services/api/generated/types.gen';
import {getAverageRating, joinNames} from '../../utils/books';
import {formatDate} from '../../utils/dates';
import {formatAverage} from '../../utils/numbers';

type Props = {reading: RatedReading};

const HistoryCard = ({reading}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id: readingId, book, finishedAt, noteCount, ratingCount} = reading;
  const average = getAverageRating(reading);

  return (
    <Card onPress={() => navigation.navigate('MarginNotes', {readingId})}>
      <Row gap="md">
        <BookCover book={book} width={72} />
        <Column flex gap="xs">
          <AppText
            variant="captionStrong"
            color={finishedAt ? 'textSecondary' : 'accent'}>
            {finishedAt
              ? formatDate(finishedAt, 'monthYear')
              : t('readings.card.label')}
          </AppText>
          <Column>
            <AppText variant="name" numberOfLines={2}>
              {book.title}
            </AppText>
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}>
              {joinNames(book.authors)}
            </AppText>
          </Column>
          {average !== null && (
            <Row wrap gap="xs">
              <StarRating rating={average} size={14} />
              <AppText variant="secondary">
                {t('readings.history.rating', {
                  average: formatAverage(average),
                  count: ratingCount,
                })}
              </AppText>
            </Row>
          )}
          <IconLabel
            icon="notebook-pen"
            label={t('readings.notes.count', {count: noteCount})}
          />
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
};

export default HistoryCard;
