import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {useCallback, type ReactNode, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';

import Column from '../../components/ui/Column';
import ForbiddenState from '../../components/ui/ForbiddenState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList, {
  type PaginatedQuery,
} from '../../components/ui/PaginatedList';
import {isAccessError} from '../../components/ui/QueryFallback';
import SectionHeader from '../../components/ui/SectionHeader';
import {useSpoilerReveal} from '../../hooks/useSpoilerReveal';
import type {Comment, Post} from '../../services/api/generated/types.gen';
import CommentRow from './CommentRow';
import CommentsEmptyState from './CommentsEmptyState';

const NO_COMMENTS: Comment[] = [];

type Props = {
  ref: RefObject<FlashListRef<Comment> | null>;
  post: Post;
  query: PaginatedQuery<Comment>;
  comments: Comment[];
  header: ReactNode;
  onReply: (comment: Comment) => void;
};

const CommentList = ({ref, post, query, comments, header, onReply}: Props) => {
  const {t} = useTranslation();
  const {isRevealed} = useSpoilerReveal(post.id);
  // Comments discuss the post, so they would disclose its spoiler.
  const isRedacted = post.isSpoiler && !isRevealed && comments.length > 0;
  const items = isRedacted ? NO_COMMENTS : comments;

  const renderComment = useCallback<ListRenderItem<Comment>>(
    ({item}) => (
      <CommentRow
        comment={item}
        postAuthorId={post.authorId}
        onReply={onReply}
      />
    ),
    [post.authorId, onReply],
  );

  return (
    <PaginatedList
      ref={ref}
      query={query}
      items={items}
      renderItem={renderComment}
      gap="sm"
      header={
        <Column gap="sm">
          {header}
          {items.length > 0 && !isAccessError(query.error) && (
            <SectionHeader padded title={t('posts.comments.title')} />
          )}
        </Column>
      }
      skeleton={<ListSkeleton variant="user" count={3} />}
      forbidden={
        <ForbiddenState compact message={t('posts.comments.membersOnly')} />
      }
      empty={<CommentsEmptyState post={post} isRedacted={isRedacted} />}
    />
  );
};

export default CommentList;
