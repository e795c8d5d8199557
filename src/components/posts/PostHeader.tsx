import type {Post} from '../../services/api/generated/types.gen';
import Row from '../ui/Row';
import AuthorLink from './AuthorLink';
import PostMenu from './PostMenu';

type Props = {post: Post; onDeleted?: () => void};

const PostHeader = ({post, onDeleted}: Props) => (
  <Row>
    <AuthorLink content={post} />
    {/* The key closes an open menu when the list recycles this card for another post. */}
    <PostMenu key={post.id} post={post} onDeleted={onDeleted} />
  </Row>
);

export default PostHeader;
