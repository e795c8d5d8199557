import {useTranslation} from 'react-i18next';

import QueryFallback, {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import {useClub} from '../../hooks/useClubs';
import type {ScreenProps} from '../../navigation/routes';
import {radius} from '../../theme/metrics';
import {isClubMember} from '../../utils/clubMembership';
import ClubChatTab from './ClubChatTab';
import ClubOverview from './ClubOverview';

const ClubDetailSkeleton = () => (
  <SkeletonGroup gap="md" padding="lg">
    <Skeleton height={64} borderRadius={radius.card} />
    <Skeleton width="60%" height={26} />
    <Skeleton width="45%" />
    <Skeleton height={132} borderRadius={radius.card} />
    <Skeleton width="30%" height={20} />
    <Skeleton height={78} borderRadius={radius.card} />
    <Skeleton height={78} borderRadius={radius.card} />
  </SkeletonGroup>
);

const ClubDetailScreen = ({route}: ScreenProps<'ClubDetail'>) => {
  const {t} = useTranslation();
  const query = useClub(route.params.clubId);
  const club = getVisibleData(query);

  if (!club) {
    return (
      <Screen header={<ScreenHeader title={t('clubs.detail.title')} />}>
        <ScrollContent padded={false}>
          <QueryFallback query={query} skeleton={<ClubDetailSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }

  return route.params.tab === 'chat' && isClubMember(club) ? (
    <ClubChatTab club={club} messageSequence={route.params.messageSequence} />
  ) : (
    <ClubOverview club={club} initialTab={route.params.tab} />
  );
};

export default ClubDetailScreen;
