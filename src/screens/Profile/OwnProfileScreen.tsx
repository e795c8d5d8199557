import {useTranslation} from 'react-i18next';

import IconButton from '../../components/ui/IconButton';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import {useCollapseOnScroll} from '../../hooks/useCollapseOnScroll';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useShareLink} from '../../hooks/useShareLink';
import {useProfile} from '../../hooks/useUsers';
import type {ScreenProps} from '../../navigation/routes';
import ProfileContent from './ProfileContent';
import ProfileSkeleton from './ProfileSkeleton';

const OwnProfileScreen = ({navigation}: ScreenProps<'OwnProfile'>) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const query = useProfile({userId: user.id});
  const shareLink = useShareLink();
  const {isCollapsed, onScroll} = useCollapseOnScroll();

  return (
    <Screen
      isHeaderCollapsed={isCollapsed}
      header={
        <TabHeader title={t('common.tabs.profile')}>
          <IconButton
            variant="round"
            icon="share"
            label={t('users.profile.share')}
            onPress={() => shareLink('users', user.id, user.displayName)}
          />
          <IconButton
            variant="round"
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }>
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {profile => <ProfileContent profile={profile} onScroll={onScroll} />}
      </QueryContent>
    </Screen>
  );
};

export default OwnProfileScreen;
