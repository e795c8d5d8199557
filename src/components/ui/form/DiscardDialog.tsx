import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../ConfirmDialog';

type Props = {visible: boolean; onConfirm: () => void; onClose: () => void};

const DiscardDialog = (props: Props) => {
  const {t} = useTranslation();

  return (
    <ConfirmDialog
      {...props}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
    />
  );
};

export default DiscardDialog;
