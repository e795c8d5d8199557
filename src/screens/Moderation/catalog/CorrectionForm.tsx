import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import BookCover from '../../../components/books/BookCover';
import {
  createBookSchema,
  toBookFormValues,
} from '../../../components/books/bookForm';
import BookFormFields from '../../../components/books/BookFormFields';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import FormScreen from '../../../components/ui/form/FormScreen';
import TextField from '../../../components/ui/form/TextField';
import Row from '../../../components/ui/Row';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useSubmitBookCorrection} from '../../../hooks/useCatalog';
import {limits} from '../../../services/api/generated/limits.gen';
import type {Book} from '../../../services/api/generated/types.gen';
import {setFieldErrors} from '../../../services/api/setFieldErrors';
import {showSuccessToast} from '../../../services/toast';
import {countCodePoints} from '../../../utils/text';
import {pickEditedValues} from './pickEditedValues';

const MAX_NOTE_LENGTH = limits.BookCorrectionRequest.note.maxLength;

type Props = {book: Book};

const CorrectionForm = ({book}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const submitCorrection = useSubmitBookCorrection(book.id);
  const [note, setNote] = useState('');
  const form = useForm({
    resolver: zodResolver(createBookSchema(t)),
    defaultValues: toBookFormValues(book),
  });
  const {isDirty, dirtyFields} = form.formState;
  const hasChanges = isDirty || note.trim() !== '';

  const handleSubmit = form.handleSubmit(values =>
    submitCorrection.mutate(
      {...pickEditedValues(values, dirtyFields), note},
      {
        onSuccess: () => {
          showSuccessToast(t('catalog.correctionForm.sent'));
          navigation.goBack();
        },
        onError: error => setFieldErrors(form, error),
      },
    ),
  );

  return (
    <FormScreen
      isModal
      title={t('catalog.correctionForm.title')}
      submitLabel={t('common.send')}
      onSubmit={handleSubmit}
      isSubmitting={submitCorrection.isPending}
      isSubmitDisabled={!hasChanges || countCodePoints(note) > MAX_NOTE_LENGTH}
      hasUnsavedChanges={hasChanges}>
      <Card>
        <Row gap="md">
          <BookCover book={book} width={48} />
          <AppText flex color="textSecondary">
            {t('catalog.correctionForm.introduction')}
          </AppText>
        </Row>
      </Card>
      <BookFormFields form={form} />
      <TextField
        optional
        multiline
        label={t('catalog.correctionForm.note')}
        hint={t('catalog.correctionForm.noteHint')}
        characterLimit={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </FormScreen>
  );
};

export default CorrectionForm;
