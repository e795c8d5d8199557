import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../hooks/useDisclosure';
import {limits} from '../../services/api/generated/limits.gen';
import type {BookSummary} from '../../services/api/generated/types.gen';
import type {SpoilerMark} from '../../services/chat/messageDraft';
import BookPickerSheet from '../books/BookPickerSheet';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Field from '../ui/form/Field';
import PickerButton from '../ui/form/PickerButton';
import TextField from '../ui/form/TextField';

const getLastPage = (book: BookSummary | null): number =>
  book?.pages ??
  book?.shelfEntry?.pageCount ??
  limits.SendMessageRequest.spoilerPage.maximum;

type FormProps = {
  /** The club's current book, which the server assumes when the form names none. */
  defaultBookTitle?: string;
  onSubmit: (spoiler: SpoilerMark) => void;
};

const SpoilerForm = ({defaultBookTitle, onSubmit}: FormProps) => {
  const {t} = useTranslation();
  const bookPicker = useDisclosure();
  const [book, setBook] = useState<BookSummary | null>(null);
  const [pageText, setPageText] = useState('');
  const page = pageText === '' ? null : Number(pageText);
  const lastPage = getLastPage(book);
  const error =
    page !== null && (page < 1 || page > lastPage)
      ? t('common.validation.range', {min: 1, max: lastPage})
      : undefined;

  return (
    <Column gap="lg">
      <AppText color="textSecondary">{t('chat.spoiler.description')}</AppText>
      <Field optional label={t('chat.spoiler.book')}>
        <PickerButton
          icon="book-open"
          label={t('chat.spoiler.book')}
          placeholder={defaultBookTitle ?? t('chat.spoiler.selectBook')}
          value={book?.title}
          onPress={bookPicker.open}
          onClear={() => setBook(null)}
        />
      </Field>
      <TextField
        optional
        label={t('chat.spoiler.page')}
        hint={t('chat.spoiler.pageHint')}
        keyboardType="number-pad"
        value={pageText}
        error={error}
        onChangeText={text => setPageText(text.replace(/\D/g, ''))}
      />
      <Button
        label={t('common.apply')}
        disabled={error !== undefined}
        onPress={() => onSubmit({page, book})}
      />
      <BookPickerSheet
        visible={bookPicker.isOpen}
        onClose={bookPicker.close}
        onSelect={setBook}
      />
    </Column>
  );
};

type Props = FormProps & {visible: boolean; onClose: () => void};

const SpoilerSheet = ({
  defaultBookTitle,
  visible,
  onClose,
  onSubmit,
}: Props) => {
  const {t} = useTranslation();

  const handleSubmit = (spoiler: SpoilerMark) => {
    onClose();
    onSubmit(spoiler);
  };

  return (
    <BottomSheet
      title={t('posts.composer.markSpoiler')}
      visible={visible}
      onClose={onClose}>
      <SpoilerForm
        defaultBookTitle={defaultBookTitle}
        onSubmit={handleSubmit}
      />
    </BottomSheet>
  );
};

export default SpoilerSheet;
