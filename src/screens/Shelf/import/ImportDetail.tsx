import {useTranslation} from 'react-i18next';

import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import QueryContent from '../../../components/ui/QueryContent';
import Screen from '../../../components/ui/Screen';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import {useShelfImport} from '../../../hooks/useShelfImports';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportResult from './ImportResult';

type Props = {importId: string; onRestart: () => void};

const ImportDetail = ({importId, onRestart}: Props) => {
  const {t} = useTranslation();
  const query = useShelfImport(importId);

  if (query.data?.state === 'awaiting_confirmation') {
    return <ImportPreview shelfImport={query.data} onDiscarded={onRestart} />;
  }
  if (query.data?.state === 'completed') {
    return <ImportResult shelfImport={query.data} onRestart={onRestart} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('imports.title')} />}>
      <QueryContent query={query} skeleton={<ListSkeleton variant="book" />}>
        {shelfImport =>
          shelfImport.state === 'failed' ? (
            <EmptyState
              icon="circle-alert"
              tone="error"
              title={t('imports.failure.title')}
              message={t('imports.failure.message')}
              action={{label: t('imports.restart'), onPress: onRestart}}
            />
          ) : (
            <ImportProgress shelfImport={shelfImport} />
          )
        }
      </QueryContent>
    </Screen>
  );
};

export default ImportDetail;
