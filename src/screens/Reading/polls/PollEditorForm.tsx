import {zodResolver} from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormChoiceChips from '../../../components/ui/form/FormChoiceChips';
import FormDateTimeField from '../../../components/ui/form/FormDateTimeField';
import FormScreen from '../../../components/ui/form/FormScreen';
import FormSwitch from '../../../components/ui/form/FormSwitch';
import FormTextField from '../../../components/ui/form/FormTextField';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useConfirmText} from '../../../hooks/useFlaggedTerms';
import {useCreatePoll} from '../../../hooks/usePolls';
import {setFieldErrors} from '../../../services/api/setFieldErrors';
import {
  createPollSchema,
  getNewPollValues,
  MAX_DURATION_DAYS,
  POLL_LIMITS,
} from './pollForm';
import PollOptionsField from './PollOptionsField';

type Props = {clubId: string};

const PollEditorForm = ({clubId}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirmText = useConfirmText();
  const createPoll = useCreatePoll(clubId);
  const form = useForm({
    resolver: zodResolver(createPollSchema(t)),
    defaultValues: getNewPollValues(),
  });
  const {control} = form;
  const kind = useWatch({control, name: 'kind'});

  const submit = form.handleSubmit(request =>
    confirmText(request.question, () =>
      createPoll.mutate(request, {
        onSuccess: () => navigation.goBack(),
        onError: error => setFieldErrors(form, error),
      }),
    ),
  );

  return (
    <FormScreen
      isModal
      title={t('polls.editor.title')}
      submitLabel={t('polls.editor.submit')}
      isSubmitting={createPoll.isPending}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={submit}>
      <FormChoiceChips
        control={control}
        name="kind"
        label={t('polls.editor.kind')}
        options={[
          {value: 'book', icon: 'book-open', label: t('polls.book.name')},
          {value: 'date', icon: 'calendar', label: t('polls.date.name')},
        ]}
      />
      <FormTextField
        optional
        control={control}
        name="question"
        label={t('polls.editor.question')}
        placeholder={t(`polls.${kind}.question`)}
        characterLimit={POLL_LIMITS.question.maxLength}
        returnKeyType="done"
      />
      <PollOptionsField control={control} kind={kind} />
      <FormSwitch
        control={control}
        name="allowsNominations"
        title={t('polls.editor.nominations')}
        description={t('polls.editor.nominationsHint')}
      />
      <FormDateTimeField
        control={control}
        name="closesAt"
        label={t('polls.editor.closesAt')}
        hint={t('polls.editor.closesAtHint')}
        minimumDate={new Date()}
        maximumDate={dayjs()
          .add(MAX_DURATION_DAYS - 1, 'day')
          .toDate()}
      />
    </FormScreen>
  );
};

export default PollEditorForm;
