import CommentLayout from '../../components/posts/CommentLayout';
import CommentMenu, {type CommentProps} from './CommentMenu';

const CommentRow = (props: CommentProps) => (
  <CommentLayout
    content={props.comment}
    menu={<CommentMenu key={props.comment.id} {...props} />}
  />
);

export default CommentRow;
