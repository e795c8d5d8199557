import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import CodeActions, {
  type CodeActionsProps,
} from '../../components/account/CodeActions';
import CodeField from '../../components/account/CodeField';
import FormHeading from '../../components/account/FormHeading';
import FormScreen from '../../components/ui/form/FormScreen';
import {
  type EmailCodePurpose,
  useConfirmEmailCode,
} from '../../hooks/useAccount';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {showSuccessToast} from '../../services/toast';
import {createAccountSchemas} from '../../utils/accountSchemas';

type Props = CodeActionsProps & {purpose: EmailCodePurpose; email: string};

const EmailCodeForm = ({purpose, email, ...actionProps}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirmation = useConfirmEmailCode(purpose, () => {
    showSuccessToast(t(`account.${purpose}.success`));
    navigation.goBack();
  });
  const form = useForm({
    resolver: zodResolver(z.object({code: createAccountSchemas(t).code})),
    defaultValues: {code: ''},
  });

  const handleSubmit = form.handleSubmit(values =>
    confirmation.mutate(values, {
      onError: error => setFieldErrors(form, error, {invalid_code: 'code'}),
    }),
  );

  return (
    <FormScreen
      title={t(`account.${purpose}.title`)}
      submitLabel={t('common.confirm')}
      onSubmit={handleSubmit}
      isSubmitting={confirmation.isPending}>
      <FormHeading
        title={t('account.code.heading')}
        description={t('account.code.description', {email})}
      />
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      <CodeActions {...actionProps} />
    </FormScreen>
  );
};

export default EmailCodeForm;
