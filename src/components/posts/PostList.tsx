import type {ListRenderItem} from '@shopify/flash-list';

import type {Post} from '../../services/api/generated/types.gen';
import type {ItemListProps} from '../ui/ItemList';
import PaginatedList, {type PaginatedQuery} from '../ui/PaginatedList';
import type {FallbackProps} from '../ui/QueryFallback';
import PostCard from './PostCard';
import PostListSkeleton from './PostListSkeleton';

type Props = Omit<ItemListProps<Post>, 'items' | 'renderItem' | 'padded'> &
  FallbackProps & {query: PaginatedQuery<Post>};

const renderPost: ListRenderItem<Post> = ({item}) => <PostCard post={item} />;

const getItemType = (post: Post) =>
  post.photos.length > 0 ? 'photos' : 'text';

const PostList = (props: Props) => (
  <PaginatedList<Post>
    gap="sm"
    skeleton={<PostListSkeleton />}
    renderItem={renderPost}
    getItemType={getItemType}
    {...props}
  />
);

export default PostList;
