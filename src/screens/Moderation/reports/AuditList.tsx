import {useTranslation} from 'react-i18next';

import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import {useAuditEntries} from '../../../hooks/useModeration';
import AuditEntryCard from './AuditEntryCard';

const AuditList = () => {
  const {t} = useTranslation();
  const query = useAuditEntries();

  return (
    <PaginatedList
      padded
      gap="md"
      query={query}
      skeleton={<ListSkeleton variant="card" />}
      empty={
        <EmptyState
          icon="history"
          title={t('moderation.history.emptyTitle')}
          message={t('moderation.history.emptyMessage')}
        />
      }
      renderItem={({item}) => <AuditEntryCard entry={item} />}
    />
  );
};

export default AuditList;
