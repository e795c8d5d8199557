import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  createBookSchema,
  toBookFormValues,
} from '../../../components/books/bookForm';
import BookFormFields from '../../../components/books/BookFormFields';
import FormScreen from '../../../components/ui/form/FormScreen';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCreateBook, useUpdateBook} from '../../../hooks/useCatalog';
import {usePhotoUpload} from '../../../hooks/usePhotoUpload';
import type {Book} from '../../../services/api/generated/types.gen';
import {setFieldErrors} from '../../../services/api/setFieldErrors';
import {showSuccessToast} from '../../../services/toast';
import CoverField from './CoverField';
import MergeSection from './MergeSection';
import {pickEditedValues} from './pickEditedValues';
import ReviewStatusBanner from './ReviewStatusBanner';

type CoverChange = Pick<Book, 'coverKey' | 'coverUrl'>;

type Props = {book?: Book};

const BookEditorForm = ({book}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const createBook = useCreateBook();
  const updateBook = useUpdateBook();
  const [coverChange, setCoverChange] = useState<CoverChange>();
  const upload = usePhotoUpload(photo =>
    setCoverChange({coverKey: photo.key, coverUrl: photo.feedUrl}),
  );
  const form = useForm({
    resolver: zodResolver(createBookSchema(t)),
    defaultValues: toBookFormValues(book),
  });
  const {isDirty, dirtyFields} = form.formState;
  const hasUnsavedChanges =
    isDirty || upload.isUploading || coverChange !== undefined;
  const title = t(
    book ? 'catalog.editor.editTitle' : 'catalog.editor.createTitle',
  );

  const callbacks = {
    onSuccess: () => {
      showSuccessToast(t('common.saved'));
      navigation.goBack();
    },
    onError: (error: Error) =>
      setFieldErrors(form, error, {isbn_taken: 'isbn13'}),
  };

  const handleSubmit = form.handleSubmit(values => {
    const coverKey = coverChange?.coverKey;
    if (book) {
      const changes = pickEditedValues(values, dirtyFields);
      updateBook.mutate({bookId: book.id, ...changes, coverKey}, callbacks);
    } else {
      createBook.mutate({...values, coverKey}, callbacks);
    }
  });

  return (
    <FormScreen
      isModal
      title={title}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      isSubmitting={createBook.isPending || updateBook.isPending}
      isSubmitDisabled={upload.isUploading}
      hasUnsavedChanges={hasUnsavedChanges}>
      {book && (
        <ReviewStatusBanner book={book} canApprove={!hasUnsavedChanges} />
      )}
      <CoverField
        book={{...(book ?? {id: 'new', title, authors: []}), ...coverChange}}
        upload={upload}
        onRemove={() => setCoverChange({coverKey: null, coverUrl: null})}
      />
      <BookFormFields form={form} />
      {book && (
        <MergeSection
          book={book}
          disabled={hasUnsavedChanges}
          onMerged={navigation.goBack}
        />
      )}
    </FormScreen>
  );
};

export default BookEditorForm;
