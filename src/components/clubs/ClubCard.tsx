import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Touchable from '../ui/Touchable';
import ClubBanner from './ClubBanner';
import ClubCardFooter from './ClubCardFooter';
import ClubDetails from './ClubDetails';

export const CARD_BANNER_HEIGHT = 84;

type Props = {club: Club};

const ClubCard = ({club}: Props) => {
  const navigation = useAppNavigation();
  const openClub = () => navigation.navigate('ClubDetail', {clubId: club.id});

  return (
    <Card padded={false} accessible={false} onPress={openClub}>
      <Touchable onPress={openClub}>
        <ClubBanner club={club} height={CARD_BANNER_HEIGHT} />
        <Column paddingX="md" style={styles.heading}>
          <AppText variant="sectionTitle">{club.name}</AppText>
          <ClubDetails club={club} />
        </Column>
      </Touchable>
      {/* The key resets the buttons' state when a list recycles the card. */}
      <ClubCardFooter key={club.id} club={club} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.md, gap: 2},
});

export default ClubCard;
