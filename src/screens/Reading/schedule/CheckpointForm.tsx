import {zodResolver} from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import PageCountSuffix from '../../../components/readings/PageCountSuffix';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import FormDateTimeField from '../../../components/ui/form/FormDateTimeField';
import FormTextField from '../../../components/ui/form/FormTextField';
import Row from '../../../components/ui/Row';
import {useSaveCheckpoint} from '../../../hooks/useCheckpoints';
import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../../hooks/useDirtySignal';
import {limits} from '../../../services/api/generated/limits.gen';
import type {Checkpoint} from '../../../services/api/generated/types.gen';
import {setFieldErrors} from '../../../services/api/setFieldErrors';
import {toCalendarDate} from '../../../utils/dates';
import {
  createIntegerSchema,
  createTextSchema,
} from '../../../utils/fieldSchemas';
import DeleteCheckpointButton from './DeleteCheckpointButton';

const LABEL_LIMITS = limits.CreateCheckpointRequest.label;

const createCheckpointSchema = (t: TFunction, pageCount: number) =>
  z.object({
    page: createIntegerSchema(t, {minimum: 1, maximum: pageCount}),
    label: createTextSchema(t, LABEL_LIMITS),
    dueOn: z.date().transform(toCalendarDate),
  });

const getDefaultValues = (checkpoint?: Checkpoint) =>
  checkpoint
    ? {
        page: String(checkpoint.viewerPage.page),
        label: checkpoint.label,
        dueOn: dayjs(checkpoint.dueOn).toDate(),
      }
    : {
        page: '',
        label: '',
        dueOn: dayjs().add(1, 'week').startOf('day').toDate(),
      };

type Props = DirtySignalProps & {
  readingId: string;
  checkpoint?: Checkpoint;
  pageCount: number;
  onDone: () => void;
};

const CheckpointForm = ({
  readingId,
  checkpoint,
  pageCount,
  onDone,
  onDirtyChange,
}: Props) => {
  const {t} = useTranslation();
  const saveCheckpoint = useSaveCheckpoint(readingId, checkpoint);
  const form = useForm({
    resolver: zodResolver(createCheckpointSchema(t, pageCount)),
    defaultValues: getDefaultValues(checkpoint),
  });
  const {control} = form;
  useDirtySignal(form.formState.isDirty, onDirtyChange);

  const submit = form.handleSubmit(values =>
    saveCheckpoint.mutate(values, {
      onSuccess: onDone,
      onError: error => setFieldErrors(form, error),
    }),
  );

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="page"
        label={t('readings.editor.page')}
        keyboardType="number-pad"
        returnKeyType="next"
        trailing={<PageCountSuffix pageCount={pageCount} />}
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormTextField
        optional
        control={control}
        name="label"
        label={t('readings.schedule.label')}
        placeholder={t('readings.schedule.labelPlaceholder')}
        characterLimit={LABEL_LIMITS.maxLength}
        returnKeyType="done"
      />
      <FormDateTimeField
        control={control}
        name="dueOn"
        mode="date"
        label={t('readings.schedule.date')}
        hint={t('readings.schedule.dateHint')}
      />
      <Row gap="sm">
        {checkpoint && (
          <DeleteCheckpointButton
            readingId={readingId}
            checkpointId={checkpoint.id}
            onDeleted={onDone}
          />
        )}
        <Button
          flex
          label={t('common.save')}
          loading={saveCheckpoint.isPending}
          onPress={submit}
        />
      </Row>
    </Column>
  );
};

export default CheckpointForm;
