import {useTranslation} from 'react-i18next';

import {joinNames} from '../../utils/books';
import {joinDetails} from '../../utils/text';
import BookRow, {type BookRowProps} from './BookRow';

/** A book row with the details that tell editions of one work apart. */
const EditionRow = (props: BookRowProps) => {
  const {t} = useTranslation();
  const {translators, publisher, year, isbn13, ratingCount} = props.book;
  const details = [
    translators.length > 0
      ? t('books.translatedBy', {names: joinNames(translators)})
      : null,
    joinDetails(publisher ?? isbn13, year),
    ratingCount === 0 ? t('books.detail.noRatings') : null,
  ];

  return <BookRow {...props} details={details} />;
};

export default EditionRow;
