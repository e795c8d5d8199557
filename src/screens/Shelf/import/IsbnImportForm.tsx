import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import FormChoiceChips from '../../../components/ui/form/FormChoiceChips';
import FormTextField from '../../../components/ui/form/FormTextField';
import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../../hooks/useDirtySignal';
import {useCreateIsbnImport} from '../../../hooks/useShelfImports';
import {limits} from '../../../services/api/generated/limits.gen';
import type {ShelfImport} from '../../../services/api/generated/types.gen';
import {SHELVES} from '../../../utils/shelfChanges';

const {maxLength} = limits.IsbnImportRequest.text;

type Props = DirtySignalProps & {
  onCreated: (shelfImport: ShelfImport) => void;
};

const IsbnImportForm = ({onCreated, onDirtyChange}: Props) => {
  const {t} = useTranslation();
  const createImport = useCreateIsbnImport();
  const schema = z.object({
    text: z
      .string()
      .trim()
      .min(1, t('imports.isbns.required'))
      .max(maxLength, t('common.validation.maxLength', {count: maxLength})),
    shelf: z.enum(SHELVES),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {text: '', shelf: 'read' as const},
  });
  useDirtySignal(form.formState.isDirty, onDirtyChange);

  const handleSubmit = form.handleSubmit(values =>
    createImport.mutate(values, {onSuccess: onCreated}),
  );

  return (
    <Column gap="lg">
      <FormTextField
        multiline
        scrollEnabled
        control={form.control}
        name="text"
        label={t('imports.isbns.label')}
        hint={t('imports.isbns.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChoiceChips
        control={form.control}
        name="shelf"
        label={t('imports.isbns.shelf')}
        options={SHELVES.map(value => ({
          value,
          label: t(`shelf.names.${value}`),
        }))}
      />
      <Button
        label={t('imports.isbns.submit')}
        loading={createImport.isPending}
        onPress={handleSubmit}
      />
    </Column>
  );
};

export default IsbnImportForm;
