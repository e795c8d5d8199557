import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../hooks/useDirtySignal';
import {limits} from '../../services/api/generated/limits.gen';
import type {
  CreateReportRequest,
  TargetType,
} from '../../services/api/generated/types.gen';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {createTextSchema} from '../../utils/fieldSchemas';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Column from '../ui/Column';
import FormChoiceChips from '../ui/form/FormChoiceChips';
import FormTextField from '../ui/form/FormTextField';
import {USER_REPORT_REASONS} from './reportReasons';

const NOTE_LIMITS = limits.CreateReportRequest.note;

type Props = DirtySignalProps & {
  targetType: TargetType;
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: (values: Pick<CreateReportRequest, 'reason' | 'note'>) => void;
};

const ReportForm = ({
  targetType,
  error,
  isSubmitting,
  onSubmit,
  onDirtyChange,
}: Props) => {
  const {t} = useTranslation();
  const schema = z.object({
    reason: z.enum(USER_REPORT_REASONS, t('safety.report.reasonRequired')),
    note: createTextSchema(t, NOTE_LIMITS),
  });
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {note: ''},
  });
  useDirtySignal(formState.dirtyFields.note === true, onDirtyChange);
  const evidenceKind =
    targetType === 'user' || targetType === 'message' ? targetType : 'content';

  return (
    <Column gap="md">
      <FormChoiceChips
        control={control}
        name="reason"
        label={t('safety.report.reason')}
        options={USER_REPORT_REASONS.map(value => ({
          value,
          label: t(`safety.reasons.${value}`),
        }))}
      />
      <FormTextField
        multiline
        optional
        control={control}
        name="note"
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        characterLimit={NOTE_LIMITS.maxLength}
      />
      {error ? (
        <Banner
          announced
          rounded
          tone="error"
          icon="circle-alert"
          message={getErrorMessage(error)}
        />
      ) : (
        <Banner
          rounded
          icon="shield-check"
          message={t(`safety.report.evidence.${evidenceKind}`)}
        />
      )}
      <Button
        label={t('safety.report.submit')}
        loading={isSubmitting}
        onPress={handleSubmit(values => onSubmit(values))}
      />
    </Column>
  );
};

export default ReportForm;
