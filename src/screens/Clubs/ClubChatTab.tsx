import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import ClubBanner from '../../components/clubs/ClubBanner';
import AppText from '../../components/ui/AppText';
import BackButton from '../../components/ui/BackButton';
import Column from '../../components/ui/Column';
import Divider from '../../components/ui/Divider';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Touchable from '../../components/ui/Touchable';
import ClubCallBanner from '../../components/video/ClubCallBanner';
import ClubCallButton from '../../components/video/ClubCallButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';
import {layout} from '../../theme/metrics';
import {BAR_MAX_FONT_SCALE} from '../../theme/typography';

type Props = {club: Club};

const ClubBar = ({club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Row paddingX="xs" style={styles.bar}>
      <BackButton />
      <Touchable
        accessibilityHint={t('clubs.detail.openClub')}
        onPress={() =>
          navigation.navigate('ClubDetail', {clubId: club.id}, {pop: true})
        }
        style={styles.title}>
        <ClubBanner square club={club} height={38} />
        <Column flex>
          <AppText
            variant="name"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {club.name}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('clubs.memberCount', {count: club.memberCount})}
          </AppText>
        </Column>
      </Touchable>
      <ClubCallButton club={club} />
    </Row>
  );
};

const ClubChatTab = ({club}: Props) => (
  <Screen header={<ClubBar club={club} />}>
    <Divider />
    <ClubCallBanner clubId={club.id} />
  </Screen>
);

const styles = StyleSheet.create({
  bar: {minHeight: layout.headerHeight},
  title: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});

export default ClubChatTab;
