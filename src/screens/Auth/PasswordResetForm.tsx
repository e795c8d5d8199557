import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import CodeActions, {
  type CodeActionsProps,
} from '../../components/account/CodeActions';
import CodeField from '../../components/account/CodeField';
import FormHeading from '../../components/account/FormHeading';
import NewPasswordField from '../../components/account/NewPasswordField';
import FormScreen from '../../components/ui/form/FormScreen';
import {useResetPassword} from '../../hooks/useAccount';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {createAccountSchemas} from '../../utils/accountSchemas';

type Props = CodeActionsProps & {email: string};

const PasswordResetForm = ({email, ...actionProps}: Props) => {
  const {t} = useTranslation();
  const passwordReset = useResetPassword();
  const {code, newPassword} = createAccountSchemas(t);
  const form = useForm({
    resolver: zodResolver(z.object({code, newPassword})),
    defaultValues: {code: '', newPassword: ''},
  });

  const handleSubmit = form.handleSubmit(values =>
    passwordReset.mutate(
      {...values, email},
      {onError: error => setFieldErrors(form, error, {invalid_code: 'code'})},
    ),
  );

  return (
    <FormScreen
      title={t('account.passwordReset.title')}
      submitLabel={t('account.passwordReset.submit')}
      onSubmit={handleSubmit}
      isSubmitting={passwordReset.isPending}>
      <FormHeading
        title={t('account.code.heading')}
        description={t('account.passwordReset.codeDescription', {email})}
      />
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={handleSubmit}
      />
      <CodeActions {...actionProps} />
    </FormScreen>
  );
};

export default PasswordResetForm;
