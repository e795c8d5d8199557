import {useTranslation} from 'react-i18next';

import BottomSheet from '../../components/ui/BottomSheet';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import QueryContent from '../../components/ui/QueryContent';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import {
  useClubInvitation,
  useCreateClubInvitation,
} from '../../hooks/useClubInvitations';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Club} from '../../services/api/generated/types.gen';
import ActiveInvitation from './ActiveInvitation';

const InvitationContent = ({club}: {club: Club}) => {
  const {t} = useTranslation();
  const query = useClubInvitation(club.id);
  const createInvitation = useCreateClubInvitation(club.id);

  return (
    <QueryContent
      compact
      query={query}
      skeleton={
        <SkeletonGroup count={4} gap="lg">
          <Skeleton height={52} />
        </SkeletonGroup>
      }>
      {({code}) =>
        code ? (
          <ActiveInvitation club={club} code={code} />
        ) : (
          <EmptyState
            compact
            icon="ticket"
            title={t('clubs.invitation.noneTitle')}
            message={t('clubs.invitation.explanation')}
            action={{
              label: t('clubs.invitation.create'),
              loading: createInvitation.isPending,
              onPress: createInvitation.mutate,
            }}
          />
        )
      }
    </QueryContent>
  );
};

type Props = {club: Club; variant?: 'round'};

/** Opens the sheet in which an admin creates, shares and revokes the invitation. */
const InviteButton = ({club, variant}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        icon="user-round-plus"
        variant={variant}
        label={t('clubs.invitation.invite')}
        onPress={sheet.open}
      />
      <BottomSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        title={t('clubs.invitation.sheetTitle')}>
        <InvitationContent club={club} />
      </BottomSheet>
    </>
  );
};

export default InviteButton;
