import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import BookLabel from '../../../components/books/BookLabel';
import PageCountSuffix from '../../../components/readings/PageCountSuffix';
import Card from '../../../components/ui/Card';
import FormScreen from '../../../components/ui/form/FormScreen';
import FormTextField from '../../../components/ui/form/FormTextField';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useConfirmText} from '../../../hooks/useFlaggedTerms';
import {useSaveNote} from '../../../hooks/useNotes';
import {limits} from '../../../services/api/generated/limits.gen';
import type {
  Note,
  ReadingDetail,
} from '../../../services/api/generated/types.gen';
import {setFieldErrors} from '../../../services/api/setFieldErrors';
import {
  createIntegerSchema,
  createTextSchema,
} from '../../../utils/fieldSchemas';

const NOTE_LIMITS = limits.CreateNoteRequest;

const createNoteSchema = (t: TFunction, pageCount: number) =>
  z.object({
    page: createIntegerSchema(t, {minimum: 1, maximum: pageCount}),
    text: createTextSchema(t, NOTE_LIMITS.text),
    quotation: createTextSchema(t, NOTE_LIMITS.quotation).transform(
      text => text || null,
    ),
  });

type Props = {
  reading: ReadingDetail;
  note?: Note;
  defaultPage: number;
  pageCount: number;
};

const NoteForm = ({reading, note, defaultPage, pageCount}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirmText = useConfirmText();
  const saveNote = useSaveNote(reading.id, note);
  const form = useForm({
    resolver: zodResolver(createNoteSchema(t, pageCount)),
    defaultValues: {
      page: String(defaultPage || ''),
      text: note?.text ?? '',
      quotation: note?.quotation ?? '',
    },
  });
  const {control} = form;

  const closeEditor = (page: number) =>
    note
      ? navigation.goBack()
      : navigation.popTo('MarginNotes', {
          readingId: reading.id,
          afterPage: page - 1,
        });

  const submit = form.handleSubmit(values =>
    confirmText([values.text, values.quotation].join('\n'), () =>
      saveNote.mutate(values, {
        onSuccess: () => closeEditor(values.page),
        onError: error => setFieldErrors(form, error),
      }),
    ),
  );

  return (
    <FormScreen
      isModal
      title={
        note ? t('readings.editor.editTitle') : t('readings.editor.newTitle')
      }
      submitLabel={note ? t('common.save') : t('readings.editor.submit')}
      isSubmitting={saveNote.isPending}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={submit}>
      <Card>
        <BookLabel
          book={reading.viewerBook}
          coverWidth={36}
          details={[reading.club.name]}
        />
      </Card>
      <FormTextField
        selectTextOnFocus
        control={control}
        name="page"
        label={t('readings.editor.page')}
        hint={t('readings.editor.pageHint')}
        keyboardType="number-pad"
        returnKeyType="next"
        trailing={<PageCountSuffix pageCount={pageCount} />}
        onSubmitEditing={() => form.setFocus('text')}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('readings.editor.text')}
        placeholder={t('readings.editor.textPlaceholder')}
        characterLimit={NOTE_LIMITS.text.maxLength}
      />
      <FormTextField
        multiline
        optional
        control={control}
        name="quotation"
        label={t('readings.editor.quotation')}
        placeholder={t('readings.editor.quotationPlaceholder')}
        characterLimit={NOTE_LIMITS.quotation.maxLength}
      />
    </FormScreen>
  );
};

export default NoteForm;
