import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import EmailField from '../../components/account/EmailField';
import FormHeading from '../../components/account/FormHeading';
import Button from '../../components/ui/Button';
import FormScreen from '../../components/ui/form/FormScreen';
import FormTextField from '../../components/ui/form/FormTextField';
import {useSignIn} from '../../hooks/useAuth';
import type {ScreenProps} from '../../navigation/routes';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {createAccountSchemas} from '../../utils/accountSchemas';

const SignInScreen = ({navigation}: ScreenProps<'SignIn'>) => {
  const {t} = useTranslation();
  const signIn = useSignIn();
  const {email, currentPassword} = createAccountSchemas(t);
  const form = useForm({
    resolver: zodResolver(z.object({email, password: currentPassword})),
    defaultValues: {email: '', password: ''},
  });

  const handleSubmit = form.handleSubmit(values =>
    signIn.mutate(values, {
      onError: error =>
        setFieldErrors(form, error, {
          invalid_credentials: 'password',
          rate_limited: 'password',
        }),
    }),
  );

  return (
    <FormScreen
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      onSubmit={handleSubmit}
      isSubmitting={signIn.isPending}>
      <FormHeading
        title={t('auth.signInForm.heading')}
        description={t('auth.signInForm.description')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        secureTextEntry
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
      <Button
        variant="text"
        label={t('auth.signInForm.forgotPassword')}
        onPress={() =>
          navigation.navigate('PasswordReset', {email: form.getValues('email')})
        }
      />
    </FormScreen>
  );
};

export default SignInScreen;
