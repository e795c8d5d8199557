import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Tabs from '../../components/ui/Tabs';
import {useFollowList} from '../../hooks/useFollows';
import {useProfile} from '../../hooks/useUsers';
import type {ScreenProps} from '../../navigation/routes';
import UserList from './UserList';

const FollowListScreen = ({route, navigation}: ScreenProps<'FollowList'>) => {
  const {t} = useTranslation();
  const {userId} = route.params;
  const [relation, setRelation] = useState(route.params.relation);
  const profile = getVisibleData(useProfile({userId}));
  const query = useFollowList(userId, relation);

  return (
    <Screen header={<ScreenHeader title={profile?.displayName} />}>
      <Tabs
        tabs={[
          {
            value: 'followers',
            label: t('users.lists.followers.title'),
            count: profile?.followerCount,
          },
          {
            value: 'following',
            label: t('users.lists.following.title'),
            count: profile?.followingCount,
          },
        ]}
        value={relation}
        onChange={setRelation}
      />
      <UserList
        key={relation}
        query={query}
        empty={
          <EmptyState
            icon="users-round"
            title={t(`users.lists.${relation}.emptyTitle`)}
            message={t(`users.lists.${relation}.emptyMessage`)}
            action={{
              label: t('users.search.title'),
              onPress: () => navigation.navigate('UserSearch'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default FollowListScreen;
