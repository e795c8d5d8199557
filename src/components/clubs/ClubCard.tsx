import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import BookCover from '../books/BookCover';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Touchable from '../ui/Touchable';
import ClubBanner from './ClubBanner';
import ClubCardFooter from './ClubCardFooter';
import ClubDetails from './ClubDetails';

export const CARD_BANNER_HEIGHT = 84;
const COVER_WIDTH = 62;

type Props = {club: Club};

const ClubCard = ({club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openClub = () => navigation.navigate('ClubDetail', {clubId: club.id});
  const book = club.currentReading?.book;

  return (
    <Card padded={false} accessible={false} onPress={openClub}>
      <Touchable
        accessibilityHint={
          book && `${t('readings.card.visitorLabel')}: ${book.title}`
        }
        onPress={openClub}>
        <ClubBanner club={club} height={CARD_BANNER_HEIGHT} />
        <Column paddingX="md" style={styles.heading}>
          <AppText variant="sectionTitle" style={book && styles.besideCover}>
            {club.name}
          </AppText>
          <ClubDetails club={club} />
        </Column>
        {book && (
          <View style={styles.cover}>
            <BookCover book={book} width={COVER_WIDTH} />
          </View>
        )}
      </Touchable>
      {/* The key resets the buttons' state when a list recycles the card. */}
      <ClubCardFooter key={club.id} club={club} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.md, gap: 2},
  besideCover: {marginRight: COVER_WIDTH + spacing.sm},
  cover: {position: 'absolute', top: 20, right: 14},
});

export default ClubCard;
