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
  const {title, authors, publisher, year} = row.bookValues;

  return (
    <Card padded={false}>
      <Column paddingX="lg" paddingY="md">
        <AppText variant="captionStrong" color="accent">
          {t('imports.row.inFile')}
        </AppText>
        <AppText variant="name">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(joinNames(authors), publisher, year)}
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
