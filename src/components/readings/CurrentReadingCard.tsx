import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';
import {joinNames} from '../../utils/books';
import {isClubAdmin, isClubMember} from '../../utils/clubMembership';
import BookCover from '../books/BookCover';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import MemberReadingCard from './MemberReadingCard';
import NextBookCard from './NextBookCard';

type Props = {club: Club};

const CurrentReadingCard = ({club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  if (!club.currentReading) {
    return isClubAdmin(club) && <NextBookCard club={club} />;
  }
  if (isClubMember(club)) {
    return <MemberReadingCard summary={club.currentReading} />;
  }

  const {book} = club.currentReading;
  return (
    <Card onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}>
      <Row gap="md">
        <BookCover book={book} width={54} />
        <Column flex gap="xs">
          <AppText variant="captionStrong" color="accent">
            {t('readings.card.visitorLabel')}
          </AppText>
          <AppText variant="name" numberOfLines={2}>
            {book.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {joinNames(book.authors)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
};

export default CurrentReadingCard;
