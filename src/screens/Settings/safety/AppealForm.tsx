import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import FormTextField from '../../../components/ui/form/FormTextField';
import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../../hooks/useDirtySignal';
import {useAppealSanction} from '../../../hooks/useSanctions';
import {limits} from '../../../services/api/generated/limits.gen';
import {showSuccessToast} from '../../../services/toast';
import {createTextSchema} from '../../../utils/fieldSchemas';

const TEXT_LIMITS = limits.AppealRequest.text;

type Props = DirtySignalProps & {sanctionId: string; onSent: () => void};

const AppealForm = ({sanctionId, onSent, onDirtyChange}: Props) => {
  const {t} = useTranslation();
  const appeal = useAppealSanction(sanctionId, () => {
    onSent();
    showSuccessToast(t('safety.appeal.sent'));
  });
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(z.object({text: createTextSchema(t, TEXT_LIMITS)})),
    defaultValues: {text: ''},
  });
  useDirtySignal(formState.isDirty, onDirtyChange);

  return (
    <Column gap="md">
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('safety.appeal.text')}
        hint={t('safety.appeal.hint')}
        characterLimit={TEXT_LIMITS.maxLength}
      />
      <Button
        label={t('safety.appeal.submit')}
        loading={appeal.isPending}
        onPress={handleSubmit(values => appeal.mutate(values))}
      />
    </Column>
  );
};

export default AppealForm;
