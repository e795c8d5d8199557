import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ui/ConfirmDialog';
import {useOpenTab} from '../../hooks/useAppNavigation';
import {useDeleteClub} from '../../hooks/useClubs';
import {showSuccessToast} from '../../services/toast';

type Props = {clubId: string; visible: boolean; onClose: () => void};

const DeleteClubDialog = ({clubId, ...dialogProps}: Props) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const deleteClub = useDeleteClub(clubId);

  const handleDeleted = () => {
    showSuccessToast(t('clubs.menu.deleted'));
    openTab('Clubs', {tab: 'mine'});
  };

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('clubs.menu.deleteTitle')}
      message={t('clubs.menu.deleteMessage')}
      confirmLabel={t('clubs.menu.delete')}
      loading={deleteClub.isPending}
      onConfirm={() => deleteClub.mutate(undefined, {onSuccess: handleDeleted})}
    />
  );
};

export default DeleteClubDialog;
