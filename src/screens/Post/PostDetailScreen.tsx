import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import PostCard from '../../components/posts/PostCard';
import PostListSkeleton from '../../components/posts/PostListSkeleton';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData, isAccessError} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useComments} from '../../hooks/useComments';
import {usePost} from '../../hooks/usePosts';
import type {ScreenProps} from '../../navigation/routes';
import type {Comment} from '../../services/api/generated/types.gen';
import CommentComposer, {type CommentComposerHandle} from './CommentComposer';
import CommentList from './CommentList';

const PostDetailScreen = ({route}: ScreenProps<'PostDetail'>) => {
  const {t} = useTranslation();
  const {postId} = route.params;
  const postQuery = usePost(postId);
  const {query, comments} = useComments(postId);
  const composerRef = useRef<CommentComposerHandle>(null);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const acceptsComments =
    getVisibleData(postQuery)?.state === 'visible' &&
    !isAccessError(query.error);

  const handleReply = useCallback(
    ({author}: Comment) => composerRef.current?.mentionUser(author.handle),
    [],
  );

  return (
    <Screen
      hasOwnFooter
      header={<ScreenHeader title={t('posts.detail.title')} />}>
      <QueryContent
        query={postQuery}
        skeleton={<PostListSkeleton count={1} />}
        notFound={<NotFoundState title={t('posts.detail.notFoundTitle')} />}>
        {post => (
          <CommentList
            ref={listRef}
            post={post}
            query={query}
            comments={comments}
            onReply={handleReply}
            header={
              <PostCard
                isDetail
                post={post}
                onCommentPress={() => composerRef.current?.focus()}
              />
            }
          />
        )}
      </QueryContent>
      <CommentComposer
        ref={composerRef}
        postId={postId}
        acceptsComments={acceptsComments}
        onSent={() => listRef.current?.scrollToEnd()}
      />
    </Screen>
  );
};

export default PostDetailScreen;
