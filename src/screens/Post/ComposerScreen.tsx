import type {ScreenProps} from '../../navigation/routes';
import BookPostComposer from './composer/BookPostComposer';
import NewPostComposer from './composer/NewPostComposer';
import OutboxPostEditor from './composer/OutboxPostEditor';
import PublishedPostEditor from './composer/PublishedPostEditor';

const ComposerScreen = ({route}: ScreenProps<'Composer'>) => {
  const {postId, outboxItemId, bookId, ...presets} = route.params ?? {};

  if (postId) {
    return <PublishedPostEditor postId={postId} />;
  }
  if (outboxItemId) {
    return <OutboxPostEditor itemId={outboxItemId} />;
  }
  return bookId ? (
    <BookPostComposer bookId={bookId} {...presets} />
  ) : (
    <NewPostComposer {...presets} />
  );
};

export default ComposerScreen;
