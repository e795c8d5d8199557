import PostListSkeleton from '../../../components/posts/PostListSkeleton';
import ModalHeader from '../../../components/ui/ModalHeader';
import QueryFallback, {
  type QueryState,
} from '../../../components/ui/QueryFallback';
import Screen from '../../../components/ui/Screen';

type Props = {title: string; query: QueryState<unknown>};

/** The composer while the post or book that it needs is loading or unavailable. */
const ComposerFallback = ({title, query}: Props) => (
  <Screen scrollable header={<ModalHeader title={title} />}>
    <QueryFallback query={query} skeleton={<PostListSkeleton count={1} />} />
  </Screen>
);

export default ComposerFallback;
