import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {useCallback, type ReactNode, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';

import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import ForbiddenState from '../../components/ui/ForbiddenState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList, {
  type PaginatedQuery,
} from '../../components/ui/PaginatedList';
import {isAccessError} from '../../components/ui/QueryFallback';
import SectionHeader from '../../components/ui/SectionHeader';
import type {Comment, Post} from '../../services/api/generated/types.gen';
import CommentRow from './CommentRow';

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
      items={comments}
      renderItem={renderComment}
      gap="sm"
      header={
        <Column gap="sm">
          {header}
          {comments.length > 0 && !isAccessError(query.error) && (
            <SectionHeader padded title={t('posts.comments.title')} />
          )}
        </Column>
      }
      skeleton={<ListSkeleton variant="user" count={3} />}
      forbidden={
        <ForbiddenState compact message={t('posts.comments.membersOnly')} />
      }
      empty={
        post.state === 'visible' && (
          <EmptyState
            compact
            icon="message-circle"
            title={t('posts.comments.emptyTitle')}
            message={t('posts.comments.emptyMessage')}
          />
        )
      }
    />
  );
};

export default CommentList;
