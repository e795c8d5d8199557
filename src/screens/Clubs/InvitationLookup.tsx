import {useTranslation} from 'react-i18next';

import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {
  useAcceptInvitation,
  useInvitingClub,
} from '../../hooks/useClubInvitations';
import type {Club} from '../../services/api/generated/types.gen';
import {showSuccessToast} from '../../services/toast';
import {isClubMember} from '../../utils/clubMembership';
import InvitationPreview, {InvitationSkeleton} from './InvitationPreview';
import RemovedMemberBanner from './RemovedMemberBanner';

const InvitationAction = ({club, code}: {club: Club; code: string}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const acceptInvitation = useAcceptInvitation(club, code);

  const openClub = () => navigation.replace('ClubDetail', {clubId: club.id});
  const handleJoined = () => {
    showSuccessToast(t('clubs.membership.joined'));
    openClub();
  };

  if (club.membership?.state === 'removed') {
    return <RemovedMemberBanner />;
  }
  return isClubMember(club) ? (
    <Button label={t('clubs.invitation.openClub')} onPress={openClub} />
  ) : (
    <Button
      label={t('clubs.invitation.accept')}
      loading={acceptInvitation.isPending}
      onPress={() =>
        acceptInvitation.mutate(undefined, {onSuccess: handleJoined})
      }
    />
  );
};

type Props = {code: string; onEditCode: () => void};

const InvitationLookup = ({code, onEditCode}: Props) => {
  const {t} = useTranslation();
  const query = useInvitingClub(code);
  const club = getVisibleData(query);

  return (
    <Screen
      header={<ScreenHeader title={t('clubs.invitation.title')} />}
      footer={club && <InvitationAction club={club} code={code} />}>
      <QueryContent
        query={query}
        skeleton={<InvitationSkeleton />}
        notFound={
          <EmptyState
            icon="ticket"
            tone="warning"
            title={t('clubs.invitation.notFoundTitle')}
            message={t('clubs.errors.invitation_not_found')}
            action={{
              label: t('clubs.invitation.enterAnother'),
              onPress: onEditCode,
            }}
          />
        }>
        {invitingClub => <InvitationPreview club={invitingClub} />}
      </QueryContent>
    </Screen>
  );
};

export default InvitationLookup;
