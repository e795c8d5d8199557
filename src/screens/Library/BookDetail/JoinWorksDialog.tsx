import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import BookPickerSheet from '../../../components/books/BookPickerSheet';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import {useJoinWorks} from '../../../hooks/useBooks';
import type {BookSummary} from '../../../services/api/generated/types.gen';
import {showSuccessToast} from '../../../services/toast';

type Props = {book: BookSummary; visible: boolean; onClose: () => void};

/** Asks for the other work, then for confirmation. */
const JoinWorksDialog = ({book, visible, onClose}: Props) => {
  const {t} = useTranslation();
  const joinWorks = useJoinWorks(book.id);
  const [otherBook, setOtherBook] = useState<BookSummary | null>(null);

  const handleSuccess = () => {
    setOtherBook(null);
    showSuccessToast(t('books.works.joined'));
  };

  return (
    <>
      <BookPickerSheet
        title={t('books.works.joinPickerTitle')}
        visible={visible}
        onSelect={setOtherBook}
        onClose={onClose}
      />
      <ConfirmDialog
        destructive={false}
        visible={otherBook !== null}
        title={t('books.works.joinTitle')}
        message={t('books.works.joinMessage', {
          first: book.title,
          second: otherBook?.title ?? '',
        })}
        confirmLabel={t('books.works.joinConfirm')}
        loading={joinWorks.isPending}
        onConfirm={() =>
          otherBook &&
          joinWorks.mutate(otherBook.id, {onSuccess: handleSuccess})
        }
        onClose={() => setOtherBook(null)}
      />
    </>
  );
};

export default JoinWorksDialog;
