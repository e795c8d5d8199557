import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Column from '../../components/ui/Column';
import DebouncedSearchField from '../../components/ui/DebouncedSearchField';
import EmptyState from '../../components/ui/EmptyState';
import ModalHeader from '../../components/ui/ModalHeader';
import PaginatedList from '../../components/ui/PaginatedList';
import Screen from '../../components/ui/Screen';
import Spinner from '../../components/ui/Spinner';
import UserRow from '../../components/users/UserRow';
import {useStartConversation} from '../../hooks/useConversations';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useUserSearch} from '../../hooks/useUsers';

const NewConversationScreen = () => {
  const {t} = useTranslation();
  const viewer = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const query = useUserSearch(searchText);
  const start = useStartConversation('replace');
  const startingUserId = start.isPending ? start.variables : null;
  const users = query.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <Screen header={<ModalHeader title={t('chat.conversations.new')} />}>
      <Column paddingX="lg" paddingY="sm">
        <DebouncedSearchField
          autoFocus
          placeholder={t('chat.newConversation.search')}
          onSearch={setSearchText}
        />
      </Column>
      <PaginatedList
        query={query}
        items={users.filter(user => user.id !== viewer.id)}
        renderItem={({item}) => (
          <UserRow
            user={item}
            action={item.id === startingUserId && <Spinner />}
            onPress={() => start.mutate(item.id)}
          />
        )}
        empty={
          <EmptyState
            icon="search-x"
            title={t('chat.newConversation.noMatchTitle')}
            message={t('chat.newConversation.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
};

export default NewConversationScreen;
