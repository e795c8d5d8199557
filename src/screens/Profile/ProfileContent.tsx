import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewProps} from 'react-native';

import MentionText from '../../components/posts/MentionText';
import PostList from '../../components/posts/PostList';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import Tabs from '../../components/ui/Tabs';
import {useUserPosts} from '../../hooks/usePosts';
import type {Profile} from '../../services/api/generated/types.gen';
import ProfileActions from './ProfileActions';
import ProfileEmptyState, {type ProfileTab} from './ProfileEmptyState';
import ProfileIdentity from './ProfileIdentity';
import ShelfSummaryCard from './ShelfSummaryCard';
import {useRefreshProfiles} from './useRefreshProfiles';

const TABS: ProfileTab[] = ['posts', 'reviews'];

type Props = {profile: Profile; onScroll: ScrollViewProps['onScroll']};

const ProfileContent = ({profile, onScroll}: Props) => {
  const {t} = useTranslation();
  const [tab, setTab] = useState<ProfileTab>('posts');
  const posts = useUserPosts(
    profile.id,
    tab === 'reviews' ? 'review' : undefined,
  );
  const refreshProfiles = useRefreshProfiles();

  const header = (
    <>
      <Column gap="md" paddingX="lg" paddingY="xs">
        <ProfileIdentity profile={profile} />
        {profile.bio ? (
          <AppText>
            <MentionText text={profile.bio} />
          </AppText>
        ) : null}
        <ProfileActions profile={profile} />
        <ShelfSummaryCard userId={profile.id} />
      </Column>
      <Tabs
        tabs={TABS.map(value => ({
          value,
          label: t(`users.profile.${value}.title`),
        }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <PostList
      query={posts}
      header={header}
      empty={<ProfileEmptyState userId={profile.id} tab={tab} />}
      onScroll={onScroll}
      onRefresh={() => Promise.all([posts.refetch(), refreshProfiles()])}
    />
  );
};

export default ProfileContent;
