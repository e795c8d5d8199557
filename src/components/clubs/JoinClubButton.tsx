import {useTranslation} from 'react-i18next';

import {useJoinClub, useLeaveClub} from '../../hooks/useClubMembers';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Club} from '../../services/api/generated/types.gen';
import {showSuccessToast} from '../../services/toast';
import {joinDetails} from '../../utils/text';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import JoinRequestSheet from './JoinRequestSheet';

type Props = {
  club: Club;
  /** In a list, the button is small and names its club to screen readers. */
  isInList?: boolean;
};

/** Joins, asks to join or withdraws the request. Members and removed users get no button. */
const JoinClubButton = ({club, isInList}: Props) => {
  const {t} = useTranslation();
  const joinClub = useJoinClub(club.id);
  const leaveClub = useLeaveClub(club.id);
  const requestSheet = useDisclosure();
  const withdrawDialog = useDisclosure();
  const state = club.membership?.state ?? 'left';

  const getButtonProps = (label: string) =>
    isInList
      ? ({
          label,
          size: 'small',
          accessibilityLabel: joinDetails(label, club.name),
        } as const)
      : {label};

  const handleJoin = () =>
    joinClub.mutate(
      {},
      {onSuccess: () => showSuccessToast(t('clubs.membership.joined'))},
    );

  return (
    <>
      {state === 'left' && club.visibility === 'open' && (
        <Button
          {...getButtonProps(t('clubs.membership.join'))}
          loading={joinClub.isPending}
          onPress={handleJoin}
        />
      )}
      {state === 'left' && club.visibility === 'approval' && (
        <Button
          {...getButtonProps(t('clubs.membership.request'))}
          variant={isInList ? 'tonal' : 'primary'}
          onPress={requestSheet.open}
        />
      )}
      {state === 'requested' && (
        <Button
          {...getButtonProps(t('clubs.membership.requested'))}
          variant="secondary"
          icon="hourglass"
          onPress={withdrawDialog.open}
        />
      )}
      {club.visibility === 'approval' && (
        <JoinRequestSheet
          club={club}
          visible={requestSheet.isOpen}
          onClose={requestSheet.close}
        />
      )}
      <ConfirmDialog
        visible={withdrawDialog.isOpen}
        title={t('clubs.membership.withdrawTitle')}
        message={t('clubs.membership.withdrawMessage')}
        confirmLabel={t('clubs.membership.withdraw')}
        loading={leaveClub.isPending}
        onConfirm={() =>
          leaveClub.mutate(undefined, {onSettled: withdrawDialog.close})
        }
        onClose={withdrawDialog.close}
      />
    </>
  );
};

export default JoinClubButton;
