import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import PostCard from '../../components/posts/PostCard';
import PostListSkeleton from '../../components/posts/PostListSkeleton';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useComments} from '../../hooks/useComments';
import {usePost} from '../../hooks/usePosts';
import type {ScreenProps} from '../../navigation/routes';
import type {Comment} from '../../services/api/generated/types.gen';
import CommentComposer from './CommentComposer';
import CommentList from './CommentList';

const PostDetailScreen = ({route}: ScreenProps<'PostDetail'>) => {
  const {t} = useTranslation();
  const {postId} = route.params;
  const postQuery = usePost(postId);
  const {query, comments} = useComments(postId);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<Comment>>(null);
  // A block or removal hides the post, but a typed comment stays on the screen.
  const [hasDraft, setHasDraft] = useState(false);
  const acceptsComments = getVisibleData(postQuery)?.state === 'visible';

  return (
    <Screen
      header={<ScreenHeader title={t('posts.detail.title')} />}
      footer={
        (acceptsComments || hasDraft) && (
          <CommentComposer
            postId={postId}
            inputRef={inputRef}
            onDirtyChange={setHasDraft}
            onSent={() => listRef.current?.scrollToEnd()}
          />
        )
      }>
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
            header={
              <PostCard
                isDetail
                post={post}
                onCommentPress={() => inputRef.current?.focus()}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default PostDetailScreen;
