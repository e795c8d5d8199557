import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import {useAppNavigation, useOpenTab} from '../../hooks/useAppNavigation';
import {useOutboxPosts} from '../../hooks/useOutbox';
import type {FeedName} from '../../services/queryKeys/posts';

type Props = {feedName: FeedName};

const FeedEmptyState = ({feedName}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const hasPendingPosts = useOutboxPosts().length > 0;

  if (feedName === 'discover') {
    return (
      <EmptyState
        title={t('posts.feed.discoverEmptyTitle')}
        message={t('posts.feed.discoverEmptyMessage')}
        action={{
          label: t('posts.feed.writePost'),
          onPress: () => navigation.navigate('Composer'),
        }}
      />
    );
  }

  return hasPendingPosts ? null : (
    <EmptyState
      title={t('posts.feed.emptyTitle')}
      message={t('posts.feed.emptyMessage')}
      action={{
        label: t('posts.feed.findClubs'),
        onPress: () => openTab('Clubs', {tab: 'discover'}),
      }}
      secondaryAction={{
        label: t('posts.feed.findUsers'),
        onPress: () => navigation.navigate('UserSearch'),
      }}
    />
  );
};

export default FeedEmptyState;
