import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ui/ConfirmDialog';
import {useLeaveClub} from '../../hooks/useClubMembers';
import {showSuccessToast} from '../../services/toast';

type Props = {clubId: string; visible: boolean; onClose: () => void};

const LeaveClubDialog = ({clubId, ...dialogProps}: Props) => {
  const {t} = useTranslation();
  const leaveClub = useLeaveClub(clubId);

  const handleConfirm = () =>
    leaveClub.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('clubs.menu.left')),
      onSettled: dialogProps.onClose,
    });

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('clubs.menu.leaveTitle')}
      message={t('clubs.menu.leaveMessage')}
      confirmLabel={t('clubs.menu.leave')}
      loading={leaveClub.isPending}
      onConfirm={handleConfirm}
    />
  );
};

export default LeaveClubDialog;
