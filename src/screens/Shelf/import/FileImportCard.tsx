import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import CoversIllustration from '../../../components/ui/CoversIllustration';
import IconLabel from '../../../components/ui/IconLabel';
import ProgressBar from '../../../components/ui/ProgressBar';
import {useServices} from '../../../context/ServicesContext';
import {useCreateFileImport} from '../../../hooks/useShelfImports';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import type {ShelfImport} from '../../../services/api/generated/types.gen';

type Props = {onCreated: (shelfImport: ShelfImport) => void};

const FileImportCard = ({onCreated}: Props) => {
  const {t} = useTranslation();
  const {files} = useServices();
  const createImport = useCreateFileImport();
  const pickDocument = useMutation({
    mutationFn: () => files.pickDocument(),
    onSuccess: result => {
      if (result.status === 'picked') {
        createImport.mutate(result.document, {onSuccess: onCreated});
      }
    },
  });

  return (
    <Card gap="md">
      <Column align="center" gap="sm" padding="sm">
        <CoversIllustration />
        <AppText role="heading" variant="title" align="center">
          {t('imports.file.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('imports.file.description')}
        </AppText>
      </Column>
      {createImport.error && (
        <Banner
          rounded
          announced
          tone="error"
          icon="circle-alert"
          message={getErrorMessage(createImport.error)}
        />
      )}
      {createImport.isPending ? (
        <Card variant="inner" gap="sm">
          <IconLabel icon="cloud-upload" label={createImport.variables.name} />
          <ProgressBar
            progress={createImport.uploadProgress}
            label={t('imports.file.uploading')}
          />
        </Card>
      ) : (
        <Button
          icon="file-up"
          label={t('imports.file.pick')}
          onPress={pickDocument.mutate}
        />
      )}
    </Card>
  );
};

export default FileImportCard;
