import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useClubCall, useStartClubCall} from '../../hooks/useVideo';
import type {Club} from '../../services/api/generated/types.gen';
import {isClubAdmin, isClubMember} from '../../utils/clubMembership';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconButton from '../ui/IconButton';

type Props = {club: Club};

/** Starts a call for an admin, and joins a running one for any member. */
const ClubCallButton = ({club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isMember = isClubMember(club);
  const isActive = useClubCall(club.id, isMember).data?.isActive;
  const startCall = useStartClubCall(club.id);
  const dialog = useDisclosure();

  const openRoom = () => navigation.navigate('VideoRoom', {clubId: club.id});

  if (!isClubAdmin(club) && !(isMember && isActive)) {
    return null;
  }

  return (
    <>
      <IconButton
        icon="video"
        variant={isActive ? 'primary' : 'round'}
        label={t(isActive ? 'video.joinVideo' : 'video.clubCall.start')}
        onPress={isActive ? openRoom : dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        destructive={false}
        title={t('video.clubCall.startTitle')}
        message={t('video.clubCall.startMessage')}
        confirmLabel={t('video.clubCall.startConfirm')}
        loading={startCall.isPending}
        onConfirm={() =>
          startCall.mutate(undefined, {
            onSuccess: openRoom,
            onSettled: dialog.close,
          })
        }
        onClose={dialog.close}
      />
    </>
  );
};

export default ClubCallButton;
