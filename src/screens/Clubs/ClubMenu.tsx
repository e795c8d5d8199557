import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSafetyActions} from '../../components/safety/useSafetyActions';
import ActionSheet from '../../components/ui/ActionSheet';
import BottomSheet from '../../components/ui/BottomSheet';
import IconButton from '../../components/ui/IconButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useShareLink} from '../../hooks/useShareLink';
import type {Club} from '../../services/api/generated/types.gen';
import {
  isClubAdmin,
  isClubMember,
  isClubOwner,
} from '../../utils/clubMembership';
import DeleteClubDialog from './DeleteClubDialog';
import LeaveClubDialog from './LeaveClubDialog';
import SuccessorPicker from './SuccessorPicker';

type Props = {club: Club; variant: 'plain' | 'overlay'};
type OverlayName = 'menu' | 'leave' | 'successor' | 'delete';

const ClubMenu = ({club, variant}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const shareLink = useShareLink();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const clubId = club.id;
  const safetyActions = useSafetyActions('club', clubId);

  const getOverlayProps = (name: OverlayName) => ({
    visible: overlay === name,
    onClose: () => setOverlay(null),
  });

  return (
    <>
      <IconButton
        icon="ellipsis"
        variant={variant}
        label={t('common.moreOptions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        {...getOverlayProps('menu')}
        title={club.name}
        actions={[
          {
            label: t('clubs.menu.share'),
            icon: 'share',
            onPress: () => shareLink('clubs', clubId, club.name),
          },
          isClubMember(club) && {
            label: t('readings.history.title'),
            icon: 'history',
            onPress: () => navigation.navigate('ReadingHistory', {clubId}),
          },
          isClubAdmin(club) && {
            label: t('clubs.menu.edit'),
            icon: 'pencil',
            onPress: () => navigation.navigate('ClubEditor', {clubId}),
          },
          isClubAdmin(club) && {
            label: t('clubs.manager.title'),
            icon: 'users-round',
            onPress: () => navigation.navigate('MemberManager', {clubId}),
          },
          ...(isClubOwner(club) ? [] : safetyActions),
          isClubMember(club) && {
            label: t('clubs.menu.leave'),
            icon: 'log-out',
            destructive: true,
            onPress: () =>
              setOverlay(isClubOwner(club) ? 'successor' : 'leave'),
          },
          isClubOwner(club) && {
            label: t('clubs.menu.delete'),
            icon: 'trash',
            destructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <LeaveClubDialog {...getOverlayProps('leave')} clubId={clubId} />
      <DeleteClubDialog {...getOverlayProps('delete')} clubId={clubId} />
      <BottomSheet
        {...getOverlayProps('successor')}
        fullHeight
        padded={false}
        title={t('clubs.menu.successorTitle')}>
        <SuccessorPicker
          club={club}
          onLeft={() => setOverlay(null)}
          onDelete={() => setOverlay('delete')}
        />
      </BottomSheet>
    </>
  );
};

export default ClubMenu;
