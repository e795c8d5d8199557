import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import FormTextField from '../../../components/ui/form/FormTextField';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useEditFlaggedTerm} from '../../../hooks/useFlaggedTerms';
import {limits} from '../../../services/api/generated/limits.gen';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {normalizeWords} from '../../../utils/flaggedTerms';

type Props = {terms: string[]};

const TermForm = ({terms}: Props) => {
  const {t} = useTranslation();
  const edit = useEditFlaggedTerm();
  const termSchema = z
    .string()
    .overwrite(normalizeWords)
    .refine(term => !terms.includes(term), t('moderation.terms.duplicate'))
    .pipe(createTextSchema(t, limits.FlaggedTermRequest.term));
  const form = useForm({
    resolver: zodResolver(z.object({term: termSchema})),
    defaultValues: {term: ''},
  });

  const handleSubmit = form.handleSubmit(({term}) =>
    edit.mutate({term, isListed: true}, {onSuccess: () => form.reset()}),
  );

  return (
    <Column gap="md" paddingX="lg" paddingY="sm">
      <Banner rounded message={t('moderation.terms.explanation')} />
      <FormTextField
        control={form.control}
        name="term"
        label={t('moderation.terms.label')}
        hint={t('moderation.terms.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => handleSubmit()}
      />
      <Button
        variant="tonal"
        icon="plus"
        label={t('common.add')}
        loading={edit.isPending}
        onPress={handleSubmit}
      />
      <SectionHeader
        title={t('moderation.terms.count', {count: terms.length})}
      />
    </Column>
  );
};

export default TermForm;
