import CommentLayout from '../../components/posts/CommentLayout';
import type {Comment} from '../../services/api/generated/types.gen';
import CommentMenu from './CommentMenu';

type Props = {comment: Comment; postAuthorId: string};

const CommentRow = (props: Props) => (
  <CommentLayout
    content={props.comment}
    menu={<CommentMenu key={props.comment.id} {...props} />}
  />
);

export default CommentRow;
