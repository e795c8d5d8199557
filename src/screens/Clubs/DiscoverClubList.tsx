import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDiscoverClubs} from '../../hooks/useClubs';
import type {ClubFilters} from '../../services/queryKeys/clubs';
import ClubFilterBar from './ClubFilterBar';
import ClubList from './ClubList';

type Props = {searchText: string; onClearSearch: () => void};

const DiscoverClubList = ({searchText, onClearSearch}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [filters, setFilters] = useState<ClubFilters>({});
  const query = useDiscoverClubs({...filters, q: searchText});

  const clearAction = {
    label: t('clubs.list.clearFilters'),
    onPress: () => {
      setFilters({});
      onClearSearch();
    },
  };

  return (
    <>
      <ClubFilterBar filters={filters} onChange={setFilters} />
      <ClubList
        query={query}
        empty={
          <EmptyState
            icon="compass"
            title={t('clubs.list.noMatchTitle')}
            message={t('clubs.list.noMatchMessage')}
            action={{
              label: t('clubs.create'),
              onPress: () => navigation.navigate('ClubEditor'),
            }}
            secondaryAction={
              searchText || filters.city || filters.format
                ? clearAction
                : undefined
            }
          />
        }
      />
    </>
  );
};

export default DiscoverClubList;
