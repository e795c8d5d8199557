import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import FormTextField from '../../../components/ui/form/FormTextField';
import {useFindReportableUser} from '../../../hooks/useReports';
import {hasErrorCode} from '../../../services/api/ApiError';
import type {ReportableUser} from '../../../services/api/generated/types.gen';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import {createAccountSchemas} from '../../../utils/accountSchemas';

type Props = {onFound: (user: ReportableUser) => void};

const HandleLookupForm = ({onFound}: Props) => {
  const {t} = useTranslation();
  const lookup = useFindReportableUser();
  const form = useForm({
    resolver: zodResolver(z.object({handle: createAccountSchemas(t).handle})),
    defaultValues: {handle: ''},
  });

  const showError = (error: Error) =>
    form.setError('handle', {
      message: hasErrorCode(error, 'not_found')
        ? t('safety.handleReport.notFound')
        : getErrorMessage(error),
    });

  const handleSubmit = form.handleSubmit(({handle}) =>
    lookup.mutate(handle, {onSuccess: onFound, onError: showError}),
  );

  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="handle"
        label={t('safety.handleReport.handle')}
        prefix="@"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => handleSubmit()}
      />
      <Button
        label={t('common.continue')}
        loading={lookup.isPending}
        onPress={handleSubmit}
      />
    </Column>
  );
};

export default HandleLookupForm;
