import PostListSkeleton from '../../../components/posts/PostListSkeleton';
import ModalHeader from '../../../components/ui/ModalHeader';
import QueryFallback, {
  type FallbackProps,
  type QueryState,
} from '../../../components/ui/QueryFallback';
import Screen from '../../../components/ui/Screen';

type Props = FallbackProps & {title: string; query: QueryState<unknown>};

/** The composer while the post or book that it needs is loading or unavailable. */
const ComposerFallback = ({title, ...fallbackProps}: Props) => (
  <Screen scrollable header={<ModalHeader title={title} />}>
    <QueryFallback
      skeleton={<PostListSkeleton count={1} />}
      {...fallbackProps}
    />
  </Screen>
);

export default ComposerFallback;
