import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import Button from '../../../components/ui/Button';
import ChoiceChips from '../../../components/ui/ChoiceChips';
import Column from '../../../components/ui/Column';
import FormTextField from '../../../components/ui/form/FormTextField';
import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../../hooks/useDirtySignal';
import {useDecideBookSuggestions} from '../../../hooks/useCatalog';
import {limits} from '../../../services/api/generated/limits.gen';
import {createTextSchema} from '../../../utils/fieldSchemas';

const COMMON_REASONS = ['notFound', 'incomplete', 'notABook'] as const;
const {maxLength} = limits.SuggestionDecisionRequest.reason;

type Props = DirtySignalProps & {bookIds: string[]; onRejected: () => void};

const RejectionForm = ({bookIds, onRejected, onDirtyChange}: Props) => {
  const {t} = useTranslation();
  const decideSuggestions = useDecideBookSuggestions();
  const reason = createTextSchema(t, {minLength: 1, maxLength});
  const form = useForm({
    resolver: zodResolver(z.object({reason})),
    defaultValues: {reason: ''},
  });
  useDirtySignal(form.formState.isDirty, onDirtyChange);

  const handleSubmit = form.handleSubmit(values =>
    decideSuggestions.mutate(
      {bookIds, decision: 'reject', ...values},
      {onSuccess: onRejected},
    ),
  );

  return (
    <Column gap="md">
      <ChoiceChips
        options={COMMON_REASONS.map(key => ({
          label: t(`catalog.rejection.reasonLabels.${key}`),
          value: t(`catalog.rejection.reasons.${key}`),
        }))}
        value={form.watch('reason')}
        onChange={value =>
          form.setValue('reason', value, {shouldValidate: true})
        }
      />
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('catalog.rejection.reason')}
        hint={t('catalog.rejection.hint')}
        characterLimit={maxLength}
      />
      <Button
        variant="destructive"
        label={t('catalog.reject')}
        loading={decideSuggestions.isPending}
        onPress={handleSubmit}
      />
    </Column>
  );
};

export default RejectionForm;
