import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Column from '../../components/ui/Column';
import DebouncedSearchField from '../../components/ui/DebouncedSearchField';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useUserSearch} from '../../hooks/useUsers';
import SuggestedUsers from './SuggestedUsers';
import UserList from './UserList';

const UserSearchScreen = () => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const results = useUserSearch(searchText || null);

  return (
    <Screen header={<ScreenHeader title={t('users.search.title')} />}>
      <Column paddingX="lg" paddingY="sm">
        <DebouncedSearchField
          placeholder={t('users.search.placeholder')}
          onSearch={setSearchText}
        />
      </Column>
      {searchText ? (
        <UserList
          query={results}
          empty={
            <EmptyState
              icon="search-x"
              title={t('users.search.emptyTitle')}
              message={t('users.search.emptyMessage')}
            />
          }
        />
      ) : (
        <SuggestedUsers />
      )}
    </Screen>
  );
};

export default UserSearchScreen;
