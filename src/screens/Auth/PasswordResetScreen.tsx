import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import EmailField from '../../components/account/EmailField';
import FormHeading from '../../components/account/FormHeading';
import FormScreen from '../../components/ui/form/FormScreen';
import {useSendPasswordResetCode} from '../../hooks/useAccount';
import type {ScreenProps} from '../../navigation/routes';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {createAccountSchemas} from '../../utils/accountSchemas';
import PasswordResetForm from './PasswordResetForm';

const PasswordResetScreen = ({route}: ScreenProps<'PasswordReset'>) => {
  const {t} = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const {mutate: sendCode, isPending} = useSendPasswordResetCode(setRecipient);
  const form = useForm({
    resolver: zodResolver(z.object({email: createAccountSchemas(t).email})),
    defaultValues: {email: route.params?.email ?? ''},
  });

  const handleSubmit = form.handleSubmit(({email}) =>
    sendCode(email, {onError: error => setFieldErrors(form, error)}),
  );

  if (recipient) {
    return (
      <PasswordResetForm
        email={recipient}
        isResending={isPending}
        onResend={callbacks => sendCode(recipient, callbacks)}
        onChangeEmail={() => setRecipient(null)}
      />
    );
  }

  return (
    <FormScreen
      title={t('account.passwordReset.title')}
      submitLabel={t('account.code.send')}
      onSubmit={handleSubmit}
      isSubmitting={isPending}>
      <FormHeading
        title={t('account.passwordReset.heading')}
        description={t('account.passwordReset.description')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
    </FormScreen>
  );
};

export default PasswordResetScreen;
