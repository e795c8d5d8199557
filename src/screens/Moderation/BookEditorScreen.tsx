import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import BookEditorForm from './catalog/BookEditorForm';
import BookFormLoader from './catalog/BookFormLoader';
import NoAccessScreen from './NoAccessScreen';

const BookEditorScreen = ({route}: ScreenProps<'BookEditor'>) => {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const bookId = route.params?.bookId;

  if (role !== 'moderator') {
    return <NoAccessScreen title={t('catalog.title')} />;
  }
  if (!bookId) {
    return <BookEditorForm />;
  }

  return (
    <BookFormLoader bookId={bookId} title={t('catalog.editor.editTitle')}>
      {book => <BookEditorForm book={book} />}
    </BookFormLoader>
  );
};

export default BookEditorScreen;
