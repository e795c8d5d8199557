import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import CurrentPasswordField from '../../components/account/CurrentPasswordField';
import EmailField from '../../components/account/EmailField';
import FormHeading from '../../components/account/FormHeading';
import FormScreen from '../../components/ui/form/FormScreen';
import {useSendEmailChangeCode} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {EmailChangeCodeRequest} from '../../services/api/generated/types.gen';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {createAccountSchemas} from '../../utils/accountSchemas';
import EmailCodeForm from './EmailCodeForm';

const EmailChangeScreen = () => {
  const {t} = useTranslation();
  const currentEmail = useCurrentUser().email;
  const [sentRequest, setSentRequest] = useState<EmailChangeCodeRequest>();
  const {mutate: sendCode, isPending} = useSendEmailChangeCode(setSentRequest);
  const {email, currentPassword} = createAccountSchemas(t);
  const newEmail = email.refine(
    value => value.toLowerCase() !== currentEmail,
    t('account.emailChange.unchanged'),
  );
  const form = useForm({
    resolver: zodResolver(
      z.object({email: newEmail, password: currentPassword}),
    ),
    defaultValues: {email: '', password: ''},
  });

  const handleSubmit = form.handleSubmit(values =>
    sendCode(values, {
      onError: error =>
        setFieldErrors(form, error, {incorrect_password: 'password'}),
    }),
  );

  if (sentRequest) {
    return (
      <EmailCodeForm
        purpose="emailChange"
        email={sentRequest.email}
        isResending={isPending}
        onResend={callbacks => sendCode(sentRequest, callbacks)}
        onChangeEmail={() => setSentRequest(undefined)}
      />
    );
  }

  return (
    <FormScreen
      title={t('account.emailChange.title')}
      submitLabel={t('account.code.send')}
      onSubmit={handleSubmit}
      isSubmitting={isPending}>
      <FormHeading
        title={t('account.emailChange.heading')}
        description={t('account.emailChange.description', {
          email: currentEmail,
        })}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('account.emailChange.newEmail')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={handleSubmit}
      />
    </FormScreen>
  );
};

export default EmailChangeScreen;
