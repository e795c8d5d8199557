import {useTranslation} from 'react-i18next';

import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useCollapseAtOffset} from '../../hooks/useCollapseOnScroll';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useProfile} from '../../hooks/useUsers';
import type {ScreenProps} from '../../navigation/routes';
import ProfileContent from './ProfileContent';
import ProfileMenu from './ProfileMenu';
import ProfileNotFound from './ProfileNotFound';
import ProfileSkeleton from './ProfileSkeleton';

const NAME_SCROLL_OFFSET = 40;

const ProfileScreen = ({route}: ScreenProps<'Profile'>) => {
  const {t} = useTranslation();
  const currentUser = useCurrentUser();
  // A link can omit both parameters.
  const target = route.params ?? {userId: currentUser.id};
  const query = useProfile(target);
  const visibleProfile = getVisibleData(query);
  const {isCollapsed, onScroll} = useCollapseAtOffset(NAME_SCROLL_OFFSET);

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            isCollapsed ? visibleProfile?.displayName : t('common.tabs.profile')
          }>
          {visibleProfile && <ProfileMenu profile={visibleProfile} />}
        </ScreenHeader>
      }>
      <QueryContent
        query={query}
        skeleton={<ProfileSkeleton />}
        notFound={
          <ProfileNotFound userId={'handle' in target ? null : target.userId} />
        }>
        {profile => <ProfileContent profile={profile} onScroll={onScroll} />}
      </QueryContent>
    </Screen>
  );
};

export default ProfileScreen;
