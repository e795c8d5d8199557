import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import ClubBanner from '../../components/clubs/ClubBanner';
import ClubDetails from '../../components/clubs/ClubDetails';
import JoinClubButton from '../../components/clubs/JoinClubButton';
import RemovalNotice from '../../components/posts/RemovalNotice';
import CurrentReadingCard from '../../components/readings/CurrentReadingCard';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import ClubCallBanner from '../../components/video/ClubCallBanner';
import ClubCallButton from '../../components/video/ClubCallButton';
import {useOverlayHeaderHeight} from '../../context/StatusBannerHeightContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {isClubAdmin, isClubMember} from '../../utils/clubMembership';
import ClubAbout from './ClubAbout';
import InviteButton from './InviteButton';
import OpenPollBanner from './OpenPollBanner';
import RemovedMemberBanner from './RemovedMemberBanner';

const BANNER_HEIGHT_BELOW_HEADER = 48;
const MAX_SHORT_NAME_LENGTH = 24;

type Props = {club: Club};

const ClubNotices = ({club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  if (club.state === 'removed') {
    return <RemovalNotice />;
  }
  if (club.membership?.state === 'removed') {
    return <RemovedMemberBanner />;
  }
  return (
    club.requestCount > 0 && (
      <Banner
        rounded
        icon="inbox"
        title={t('clubs.requestCount', {count: club.requestCount})}
        action={{
          label: t('clubs.detail.review'),
          onPress: () =>
            navigation.navigate('MemberManager', {clubId: club.id}),
        }}
      />
    )
  );
};

/** A long name takes a line of its own, above the details and the buttons. */
const ClubTitle = ({club}: Props) => {
  const {fontScale} = useWindowDimensions();
  const isNameLong = club.name.length * fontScale > MAX_SHORT_NAME_LENGTH;
  const name = (
    <AppText role="heading" variant={isNameLong ? 'title' : 'titleLarge'}>
      {club.name}
    </AppText>
  );

  return (
    <Column>
      {isNameLong && name}
      <Row gap="xs">
        <Column flex>
          {!isNameLong && name}
          <ClubDetails club={club} />
        </Column>
        {isClubMember(club) && <ClubCallButton club={club} />}
        {isClubAdmin(club) && <InviteButton club={club} variant="round" />}
      </Row>
    </Column>
  );
};

const ClubHeader = ({club}: Props) => {
  const bannerHeight = useOverlayHeaderHeight() + BANNER_HEIGHT_BELOW_HEADER;

  return (
    <>
      <ClubBanner club={club} height={bannerHeight} />
      {isClubMember(club) && <ClubCallBanner clubId={club.id} />}
      <Column gap="md" paddingX="lg" style={styles.content}>
        <ClubTitle club={club} />
        <CurrentReadingCard club={club} />
        {isClubMember(club) && <OpenPollBanner club={club} />}
        <ClubAbout club={club} />
        <ClubNotices club={club} />
        <JoinClubButton club={club} />
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: spacing.md, paddingBottom: spacing.xs},
});

export default ClubHeader;
