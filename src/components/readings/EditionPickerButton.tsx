import {useTranslation} from 'react-i18next';

import {useOtherEditions} from '../../hooks/useBooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {BookSummary} from '../../services/api/generated/types.gen';
import EditionsSheet from '../books/EditionsSheet';
import Button from '../ui/Button';

type Props = {bookId: string; onSelect: (edition: BookSummary) => void};

/** Renders nothing for a work that has one edition. */
const EditionPickerButton = ({bookId, onSelect}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {data} = useOtherEditions(bookId);

  const handleSelect = (edition: BookSummary) => {
    sheet.close();
    onSelect(edition);
  };

  return data?.pages[0]?.items.length ? (
    <>
      <Button
        variant="text"
        icon="book-copy"
        label={t('readings.progress.otherEdition')}
        onPress={sheet.open}
      />
      <EditionsSheet
        bookId={bookId}
        title={t('books.editions.switchTitle')}
        visible={sheet.isOpen}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </>
  ) : null;
};

export default EditionPickerButton;
