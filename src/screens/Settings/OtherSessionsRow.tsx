import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ListRow from '../../components/ui/ListRow';
import {useRevokeOtherSessions} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';

const OtherSessionsRow = () => {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const revokeSessions = useRevokeOtherSessions();

  return (
    <>
      <ListRow
        icon="smartphone"
        title={t('account.otherSessions.title')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        onClose={dialog.close}
        title={t('account.otherSessions.confirmTitle')}
        message={t('account.otherSessions.confirmMessage')}
        confirmLabel={t('account.otherSessions.confirm')}
        loading={revokeSessions.isPending}
        onConfirm={() =>
          revokeSessions.mutate(undefined, {onSettled: dialog.close})
        }
      />
    </>
  );
};

export default OtherSessionsRow;
