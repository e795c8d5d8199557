import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import BottomSheet from '../../components/ui/BottomSheet';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import IconLabel from '../../components/ui/IconLabel';
import Touchable from '../../components/ui/Touchable';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Club} from '../../services/api/generated/types.gen';
import {layout} from '../../theme/metrics';
import {isClubMember} from '../../utils/clubMembership';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

type Props = {club: Club};

/** The start of the description, which opens the whole of it with the rules. */
const ClubAbout = ({club}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <Touchable onPress={sheet.open} style={styles.summary}>
        {club.description ? (
          <AppText numberOfLines={isClubMember(club) ? 1 : 4}>
            {club.description}
          </AppText>
        ) : null}
        <AppText variant="secondaryStrong" color="accent">
          {t('clubs.detail.about')}
        </AppText>
      </Touchable>
      <BottomSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        title={club.name}>
        <Column gap="lg">
          {club.description ? (
            <AppText variant="reading">{club.description}</AppText>
          ) : null}
          <Column gap="sm">
            <IconLabel
              icon="map-pin"
              label={joinDetails(club.city, t(`clubs.format.${club.format}`))}
            />
            <IconLabel
              icon={club.visibility === 'open' ? 'globe' : 'lock'}
              label={t(`clubs.visibility.${club.visibility}`)}
            />
            <IconLabel
              icon="calendar"
              label={t('clubs.detail.founded', {
                date: formatDate(club.createdAt, 'monthYear'),
              })}
            />
          </Column>
          <Card variant="inner" gap="sm">
            <AppText role="heading" variant="name">
              {t('clubs.detail.rules')}
            </AppText>
            <AppText color={club.rules ? 'text' : 'textSecondary'}>
              {club.rules || t('clubs.detail.noRules')}
            </AppText>
          </Card>
        </Column>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  summary: {minHeight: layout.touchTarget, justifyContent: 'center', gap: 2},
});

export default ClubAbout;
