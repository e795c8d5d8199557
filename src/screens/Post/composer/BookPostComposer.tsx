import {useTranslation} from 'react-i18next';

import {useBook} from '../../../hooks/useBooks';
import ComposerFallback from './ComposerFallback';
import NewPostComposer, {type ComposerPresets} from './NewPostComposer';

type Props = ComposerPresets & {bookId: string};

const BookPostComposer = ({bookId, ...presets}: Props) => {
  const {t} = useTranslation();
  const query = useBook(bookId);

  return query.data ? (
    <NewPostComposer {...presets} book={query.data} />
  ) : (
    <ComposerFallback title={t('posts.composer.newTitle')} query={query} />
  );
};

export default BookPostComposer;
