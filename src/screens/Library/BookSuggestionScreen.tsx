import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  createBookSchema,
  toBookFormValues,
} from '../../components/books/bookForm';
import BookFormFields from '../../components/books/BookFormFields';
import Banner from '../../components/ui/Banner';
import FormScreen from '../../components/ui/form/FormScreen';
import {useSuggestBook} from '../../hooks/useBooks';
import type {ScreenProps} from '../../navigation/routes';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {showSuccessToast} from '../../services/toast';

const BookSuggestionScreen = ({
  route,
  navigation,
}: ScreenProps<'BookSuggestion'>) => {
  const {t} = useTranslation();
  const suggestBook = useSuggestBook();
  const form = useForm({
    resolver: zodResolver(createBookSchema(t)),
    defaultValues: toBookFormValues({
      title: route.params?.title,
      isbn13: route.params?.isbn,
    }),
  });

  const handleSubmit = form.handleSubmit(values =>
    suggestBook.mutate(values, {
      onSuccess: ({book, isCreated}) => {
        showSuccessToast(
          t(`books.suggestion.${isCreated ? 'created' : 'existing'}`),
        );
        navigation.replace('BookDetail', {bookId: book.id});
      },
      onError: error => setFieldErrors(form, error),
    }),
  );

  return (
    <FormScreen
      isModal
      title={t('books.suggestion.title')}
      submitLabel={t('books.suggestion.submit')}
      onSubmit={handleSubmit}
      isSubmitting={suggestBook.isPending}
      hasUnsavedChanges={form.formState.isDirty}>
      <Banner rounded message={t('books.suggestion.intro')} />
      <BookFormFields form={form} />
    </FormScreen>
  );
};

export default BookSuggestionScreen;
