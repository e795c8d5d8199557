import {useTranslation} from 'react-i18next';

import BookCover from '../../../components/books/BookCover';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import Divider from '../../../components/ui/Divider';
import IconTile from '../../../components/ui/IconTile';
import RadioRow from '../../../components/ui/RadioRow';
import {useChooseImportRowBook} from '../../../hooks/useShelfImports';
import type {ShelfImportRow} from '../../../services/api/generated/types.gen';
import {joinNames} from '../../../utils/books';
import {joinDetails} from '../../../utils/text';

const COVER_WIDTH = 36;

type Props = {importId: string; row: ShelfImportRow};

const CandidatePicker = ({importId, row}: Props) => {
  const {t} = useTranslation();
  const chooseBook = useChooseImportRowBook(importId);
  const {title, authors, publisher, year, isbn13} = row.bookValues;
  // With an ISBN in the file, that can be all that tells a candidate from the row.
  const formatIsbn = (isbn: string | null) =>
    isbn13 && isbn && t('books.isbn', {isbn});

  return (
    <Card padded={false}>
      <Column paddingX="lg" paddingY="md">
        <AppText variant="captionStrong" color="accent">
          {t('imports.row.inFile')}
        </AppText>
        <AppText variant="name">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(joinNames(authors), publisher, year, formatIsbn(isbn13))}
        </AppText>
      </Column>
      <Divider />
      <Column role="radiogroup" aria-label={title ?? undefined} paddingY="xs">
        {row.candidates.map(book => (
          <RadioRow
            key={book.id}
            leading={<BookCover book={book} width={COVER_WIDTH} />}
            title={book.title}
            titleVariant="nameSmall"
            description={joinDetails(
              joinNames(book.authors),
              book.translators.length > 0 &&
                t('books.translatedBy', {names: joinNames(book.translators)}),
              book.publisher,
              book.year,
              formatIsbn(book.isbn13),
            )}
            selected={row.book?.id === book.id}
            onPress={() => chooseBook.mutate({row, book})}
          />
        ))}
        <RadioRow
          leading={<IconTile icon="book-plus" size={COVER_WIDTH} />}
          title={t(
            authors.length > 0 ? 'imports.row.addAsNew' : 'imports.row.skip',
          )}
          selected={row.book === null}
          onPress={() => chooseBook.mutate({row, book: null})}
        />
      </Column>
    </Card>
  );
};

export default CandidatePicker;
