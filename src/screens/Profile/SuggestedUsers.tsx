import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import SectionHeader from '../../components/ui/SectionHeader';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useShareLink} from '../../hooks/useShareLink';
import {useSuggestedUsers} from '../../hooks/useUsers';
import UserList from './UserList';

const SuggestedUsers = () => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const shareLink = useShareLink();
  const query = useSuggestedUsers();
  const hasItems = Boolean(query.data?.pages[0]?.items.length);

  return (
    <UserList
      query={query}
      header={
        hasItems && (
          <SectionHeader padded title={t('users.search.suggestions')} />
        )
      }
      empty={
        <EmptyState
          icon="users-round"
          title={t('users.search.noSuggestionsTitle')}
          message={t('users.search.noSuggestionsMessage')}
          action={{
            label: t('users.profile.share'),
            onPress: () => shareLink('users', user.id),
          }}
        />
      }
    />
  );
};

export default SuggestedUsers;
