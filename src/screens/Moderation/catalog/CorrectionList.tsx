import {useTranslation} from 'react-i18next';

import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import {useBookCorrections} from '../../../hooks/useCatalog';
import CorrectionCard from './CorrectionCard';

const CorrectionList = () => {
  const {t} = useTranslation();
  const query = useBookCorrections();

  return (
    <PaginatedList
      padded
      gap="md"
      query={query}
      skeleton={<ListSkeleton variant="book" />}
      empty={
        <EmptyState
          icon="check-check"
          tone="success"
          title={t('catalog.corrections.emptyTitle')}
          message={t('catalog.corrections.emptyMessage')}
        />
      }
      renderItem={({item}) => <CorrectionCard correction={item} />}
    />
  );
};

export default CorrectionList;
