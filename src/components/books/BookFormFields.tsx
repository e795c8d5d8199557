import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormTextField from '../ui/form/FormTextField';
import {
  BOOK_LIMITS,
  type BookFormOutput,
  type BookFormValues,
} from './bookForm';

type FieldName = keyof BookFormValues;

type Props = {form: UseFormReturn<BookFormValues, unknown, BookFormOutput>};

/** The inputs of `createBookSchema`. */
const BookFormFields = ({form}: Props) => {
  const {t} = useTranslation();

  const getFieldProps = (name: FieldName, nextName?: FieldName) => ({
    control: form.control,
    name,
    label: t(`books.fields.${name}`),
    ...(nextName && {
      returnKeyType: 'next' as const,
      autoCapitalize: 'words' as const,
      autoCorrect: false,
      onSubmitEditing: () => form.setFocus(nextName),
    }),
  });

  return (
    <>
      <FormTextField
        {...getFieldProps('title', 'authors')}
        characterLimit={BOOK_LIMITS.title.maxLength}
      />
      <FormTextField
        {...getFieldProps('authors', 'isbn13')}
        hint={t('books.form.namesHint')}
      />
      <FormTextField
        {...getFieldProps('isbn13', 'translators')}
        optional
        hint={t('books.form.isbnHint')}
        // A number pad lacks the X that can end an ISBN-10.
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField
        {...getFieldProps('translators', 'originalTitle')}
        optional
      />
      <FormTextField
        {...getFieldProps('originalTitle', 'publisher')}
        optional
      />
      <FormTextField {...getFieldProps('publisher', 'year')} optional />
      <FormTextField
        {...getFieldProps('year', 'pages')}
        optional
        keyboardType="number-pad"
      />
      <FormTextField
        {...getFieldProps('pages', 'description')}
        optional
        keyboardType="number-pad"
      />
      <FormTextField
        {...getFieldProps('description')}
        optional
        multiline
        characterLimit={BOOK_LIMITS.description.maxLength}
      />
    </>
  );
};

export default BookFormFields;
