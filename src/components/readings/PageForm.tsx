import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {usePageUpdate} from '../../hooks/usePageUpdate';
import {limits} from '../../services/api/generated/limits.gen';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {createIntegerSchema} from '../../utils/fieldSchemas';
import {getReadingProgress} from '../../utils/readingProgress';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Column from '../ui/Column';
import FormTextField from '../ui/form/FormTextField';
import Row from '../ui/Row';
import PageCountSuffix from './PageCountSuffix';

const PAGE_STEPS = [5, 10, 25];
const ENTRY_LIMITS = limits.SetShelfEntryRequest;

const createPageSchema = (t: TFunction) =>
  z
    .object({
      page: createIntegerSchema(t, ENTRY_LIMITS.currentPage),
      pageCount: createIntegerSchema(t, ENTRY_LIMITS.pageCount),
    })
    .refine(({page, pageCount}) => page <= pageCount, {
      path: ['page'],
      error: t('readings.progress.pastLastPage'),
    });

type Props = {book: BookSummary; onSaved: (isLastPage: boolean) => void};

const PageForm = ({book, onSaved}: Props) => {
  const {t} = useTranslation();
  const updatePage = usePageUpdate(book);
  const progress = getReadingProgress(book);
  const {control, getValues, setValue, handleSubmit} = useForm({
    resolver: zodResolver(createPageSchema(t)),
    defaultValues: {
      page: progress.isFinished ? '' : String(progress.page || ''),
      pageCount: String(progress.pageCount ?? ''),
    },
  });

  const addPages = (step: number) => {
    const page = (Number(getValues('page')) || 0) + step;
    const lastPage = Number(getValues('pageCount')) || page;
    setValue('page', String(Math.min(page, lastPage)), {shouldValidate: true});
  };

  const submit = handleSubmit(({page, pageCount}) => {
    updatePage(page, pageCount);
    onSaved(page === pageCount);
  });

  return (
    <Column gap="sm">
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="page"
        label={t('readings.progress.page')}
        hint={t('readings.progress.private')}
        keyboardType="number-pad"
        returnKeyType="done"
        trailing={<PageCountSuffix pageCount={book.pages} />}
        onSubmitEditing={submit}
      />
      <Row wrap gap="sm">
        {PAGE_STEPS.map(step => (
          <Chip
            key={step}
            label={`+${step}`}
            accessibilityLabel={t('readings.progress.addPages', {step})}
            onPress={() => addPages(step)}
          />
        ))}
        {progress.pageCount !== null && (
          <Chip
            icon="book-check"
            label={t('readings.progress.lastPage')}
            onPress={() =>
              setValue('page', getValues('pageCount'), {shouldValidate: true})
            }
          />
        )}
      </Row>
      {book.pages === null && (
        <FormTextField
          control={control}
          name="pageCount"
          label={t('readings.progress.pageCount')}
          hint={t('readings.progress.pageCountHint')}
          keyboardType="number-pad"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
      <Button label={t('common.save')} onPress={submit} />
    </Column>
  );
};

export default PageForm;
