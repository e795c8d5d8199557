import {useTranslation} from 'react-i18next';

import ClubBanner from '../../components/clubs/ClubBanner';
import ClubDetails from '../../components/clubs/ClubDetails';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import ScrollContent from '../../components/ui/ScrollContent';
import Tag from '../../components/ui/Tag';
import AvatarStack from '../../components/users/AvatarStack';
import type {Club} from '../../services/api/generated/types.gen';
import {isClubMember} from '../../utils/clubMembership';

type Props = {club: Club};

const InvitationPreview = ({club}: Props) => {
  const {t} = useTranslation();

  return (
    <ScrollContent>
      <Card padded={false}>
        <ClubBanner club={club} height={132} />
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
          <Column align="center" gap="xs">
            <AppText role="heading" variant="titleLarge" align="center">
              {club.name}
            </AppText>
            <ClubDetails club={club} />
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

export default InvitationPreview;
