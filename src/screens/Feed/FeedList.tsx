import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

import PostList from '../../components/posts/PostList';
import Column from '../../components/ui/Column';
import {
  useCollapseAtOffset,
  useCollapseOnScroll,
} from '../../hooks/useCollapseOnScroll';
import {useFeed} from '../../hooks/useFeed';
import type {Post} from '../../services/api/generated/types.gen';
import type {FeedName} from '../../services/queryKeys/posts';
import FeedEmptyState from './FeedEmptyState';
import FeedStrip from './FeedStrip';
import NewPostsPill from './NewPostsPill';
import PendingPosts from './PendingPosts';
import {useOnPostQueued} from './useOnPostQueued';

const SCROLLED_OFFSET = 200;

type Props = {
  feedName: FeedName;
  onCollapseChange: (isCollapsed: boolean) => void;
};

const FeedList = ({feedName, onCollapseChange}: Props) => {
  const listRef = useRef<FlashListRef<Post>>(null);
  const header = useCollapseOnScroll();
  const {isCollapsed: isScrolled, onScroll: trackOffset} =
    useCollapseAtOffset(SCROLLED_OFFSET);
  const {query, hasNewPosts, refreshFeed} = useFeed(feedName, isScrolled);

  const scrollToTop = () => listRef.current?.scrollToTop({animated: true});

  const showNewPosts = () => {
    scrollToTop();
    refreshFeed();
  };

  useOnPostQueued(scrollToTop);
  useEffect(
    () => onCollapseChange(header.isCollapsed),
    [header.isCollapsed, onCollapseChange],
  );

  return (
    <Column flex>
      <PostList
        ref={listRef}
        query={query}
        header={
          feedName === 'following' && (
            <>
              <FeedStrip />
              <PendingPosts />
            </>
          )
        }
        empty={<FeedEmptyState feedName={feedName} />}
        onRefresh={refreshFeed}
        onScroll={event => {
          header.onScroll(event);
          trackOffset(event);
        }}
      />
      <NewPostsPill visible={hasNewPosts} onPress={showNewPosts} />
    </Column>
  );
};

export default FeedList;
