import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/routes';
import BookFormLoader from './catalog/BookFormLoader';
import CorrectionForm from './catalog/CorrectionForm';

const BookCorrectionScreen = ({route}: ScreenProps<'BookCorrection'>) => {
  const {t} = useTranslation();

  return (
    <BookFormLoader
      bookId={route.params.bookId}
      title={t('catalog.correctionForm.title')}>
      {book => <CorrectionForm book={book} />}
    </BookFormLoader>
  );
};

export default BookCorrectionScreen;
