import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import {useSplitEdition} from '../../../hooks/useBooks';
import {showSuccessToast} from '../../../services/toast';

type Props = {bookId: string; visible: boolean; onClose: () => void};

const SplitEditionDialog = ({bookId, visible, onClose}: Props) => {
  const {t} = useTranslation();
  const splitEdition = useSplitEdition(bookId);

  const handleSuccess = () => {
    onClose();
    showSuccessToast(t('books.works.splitDone'));
  };

  return (
    <ConfirmDialog
      visible={visible}
      title={t('books.works.splitTitle')}
      message={t('books.works.splitMessage')}
      confirmLabel={t('books.works.splitConfirm')}
      loading={splitEdition.isPending}
      onConfirm={() =>
        splitEdition.mutate(undefined, {onSuccess: handleSuccess})
      }
      onClose={onClose}
    />
  );
};

export default SplitEditionDialog;
