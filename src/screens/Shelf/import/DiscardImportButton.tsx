import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import IconButton from '../../../components/ui/IconButton';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useDeleteShelfImport} from '../../../hooks/useShelfImports';

type Props = {importId: string; onDiscarded: () => void};

const DiscardImportButton = ({importId, onDiscarded}: Props) => {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const deleteImport = useDeleteShelfImport(importId);

  return (
    <>
      <IconButton
        icon="trash"
        label={t('imports.discard.label')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        onClose={dialog.close}
        title={t('imports.discard.title')}
        message={t('imports.discard.message')}
        confirmLabel={t('common.delete')}
        loading={deleteImport.isPending}
        onConfirm={() =>
          deleteImport.mutate(undefined, {onSuccess: onDiscarded})
        }
      />
    </>
  );
};

export default DiscardImportButton;
