import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import ClubBanner from '../../components/clubs/ClubBanner';
import ClubDetails from '../../components/clubs/ClubDetails';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import Tag from '../../components/ui/Tag';
import AvatarStack from '../../components/users/AvatarStack';
import type {Club} from '../../services/api/generated/types.gen';
import {isClubMember} from '../../utils/clubMembership';

const BANNER_HEIGHT = 132;

export const InvitationSkeleton = () => (
  <SkeletonGroup paddingX="lg" paddingY="sm">
    <Card padded={false}>
      <Skeleton height={BANNER_HEIGHT} borderRadius={0} />
      <Column align="center" gap="lg" padding="lg">
        <Skeleton width="45%" height={26} />
        <Skeleton width="65%" height={26} />
        <Skeleton width="55%" />
        <Skeleton width="90%" />
        <Skeleton width="75%" />
      </Column>
    </Card>
  </SkeletonGroup>
);

type Props = {club: Club};

const InvitationPreview = ({club}: Props) => {
  const {t} = useTranslation();

  return (
    <ScrollContent>
      <Card padded={false}>
        <ClubBanner club={club} height={BANNER_HEIGHT} />
        <Column align="center" gap="md" padding="lg">
          {isClubMember(club) ? (
            <Tag
              tone="success"
              icon="check"
              label={t('clubs.invitation.alreadyMember')}
            />
          ) : (
            <Tag
              tone="accent"
              icon="ticket"
              label={t('clubs.invitation.invited')}
            />
          )}
          <Column gap="xs" style={styles.heading}>
            <AppText role="heading" variant="titleLarge" align="center">
              {club.name}
            </AppText>
            <ClubDetails club={club} align="center" />
          </Column>
          {club.memberPreview.length > 0 && (
            <AvatarStack
              size={34}
              users={club.memberPreview}
              totalCount={club.memberCount}
            />
          )}
          {club.description ? (
            <AppText variant="reading" align="center">
              {club.description}
            </AppText>
          ) : null}
        </Column>
      </Card>
      {club.rules ? (
        <Card gap="sm">
          <AppText role="heading" variant="name">
            {t('clubs.detail.rules')}
          </AppText>
          <AppText>{club.rules}</AppText>
        </Card>
      ) : null}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  heading: {alignSelf: 'stretch'},
});

export default InvitationPreview;
