import {useTranslation} from 'react-i18next';

import PostList from '../../components/posts/PostList';
import EmptyState from '../../components/ui/EmptyState';
import ForbiddenState from '../../components/ui/ForbiddenState';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useClubPosts} from '../../hooks/usePosts';
import type {Post} from '../../services/api/generated/types.gen';
import {isClubMember} from '../../utils/clubMembership';
import type {ClubTabProps} from './clubTabs';
import TabAction from './TabAction';
import {useInitialScrollOffset} from './useInitialScrollOffset';

const ClubPostsTab = ({
  club,
  header,
  getScrollOffset,
  ...listProps
}: ClubTabProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useClubPosts(club.id);
  const scrollProps = useInitialScrollOffset<Post>(getScrollOffset);

  return (
    <PostList
      {...listProps}
      {...scrollProps}
      query={query}
      header={
        <>
          {header}
          {isClubMember(club) && (
            <TabAction
              icon="pen-line"
              label={t('clubs.detail.writePost')}
              onPress={() => navigation.navigate('Composer', {clubId: club.id})}
            />
          )}
        </>
      }
      forbidden={<ForbiddenState />}
      empty={
        <EmptyState
          icon="notebook-pen"
          title={t('clubs.detail.noPostsTitle')}
          message={t('clubs.detail.noPostsMessage')}
        />
      }
    />
  );
};

export default ClubPostsTab;
