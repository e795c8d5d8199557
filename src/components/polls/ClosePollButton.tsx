import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../hooks/useDisclosure';
import {useClosePoll} from '../../hooks/usePolls';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';

type Props = {pollId: string};

const ClosePollButton = ({pollId}: Props) => {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const closure = useClosePoll(pollId);

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label={t('polls.close.action')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        destructive={false}
        title={t('polls.close.title')}
        message={t('polls.close.message')}
        confirmLabel={t('polls.close.confirm')}
        loading={closure.isPending}
        onConfirm={() => closure.mutate()}
        onClose={dialog.close}
      />
    </>
  );
};

export default ClosePollButton;
