import {useRoute} from '@react-navigation/native';
import {memo} from 'react';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Post} from '../../services/api/generated/types.gen';
import BookCard from '../books/BookCard';
import Card from '../ui/Card';
import PostActions from './PostActions';
import PostBody from './PostBody';
import PostClubLink from './PostClubLink';
import PostHeader from './PostHeader';
import RemovalNotice from './RemovalNotice';

type Props = {
  post: Post;
  /** For the post's own screen: the text is whole, and deleting leaves the screen. */
  isDetail?: boolean;
  /** Defaults to opening the post. */
  onCommentPress?: () => void;
};

/** A card that spans the content width. */
const PostCard = ({post, isDetail, onCommentPress}: Props) => {
  const navigation = useAppNavigation();
  const isOnClubScreen = useRoute().name === 'ClubDetail';
  const openPost = () => navigation.navigate('PostDetail', {postId: post.id});

  return (
    <Card
      role="article"
      gap="sm"
      accessible={false}
      onPress={isDetail ? undefined : openPost}>
      {post.club && !isOnClubScreen && (
        <PostClubLink club={post.club} isMembersOnly={post.isMembersOnly} />
      )}
      <PostHeader
        post={post}
        onDeleted={isDetail ? navigation.goBack : undefined}
      />
      {post.state === 'removed' ? (
        <RemovalNotice />
      ) : (
        <>
          <PostBody post={post} isExpanded={isDetail} />
          {post.book && <BookCard book={post.book} rating={post.rating} />}
          <PostActions
            post={post}
            onCommentPress={onCommentPress ?? openPost}
          />
        </>
      )}
    </Card>
  );
};

export default memo(PostCard);
