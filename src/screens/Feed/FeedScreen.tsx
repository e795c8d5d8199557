import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/ui/Screen';
import Tabs from '../../components/ui/Tabs';
import type {FeedName} from '../../services/queryKeys/posts';
import FeedHeader from './FeedHeader';
import FeedList from './FeedList';
import {useOnPostQueued} from './useOnPostQueued';

const FeedScreen = () => {
  const {t} = useTranslation();
  const [feedName, setFeedName] = useState<FeedName>('following');
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  useOnPostQueued(() => setFeedName('following'));

  return (
    <Screen header={<FeedHeader />} isHeaderCollapsed={isHeaderCollapsed}>
      <Tabs
        tabs={[
          {value: 'following', label: t('posts.feed.following')},
          {value: 'discover', label: t('posts.feed.discover')},
        ]}
        value={feedName}
        onChange={setFeedName}
      />
      <FeedList
        key={feedName}
        feedName={feedName}
        onCollapseChange={setIsHeaderCollapsed}
      />
    </Screen>
  );
};

export default FeedScreen;
