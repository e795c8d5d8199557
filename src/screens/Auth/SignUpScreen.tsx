import {useTranslation} from 'react-i18next';

import EmailField from '../../components/account/EmailField';
import FormHeading from '../../components/account/FormHeading';
import TermPrompt from '../../components/safety/TermPrompt';
import Button from '../../components/ui/Button';
import FormCityField from '../../components/ui/form/FormCityField';
import FormScreen from '../../components/ui/form/FormScreen';
import FormTextField from '../../components/ui/form/FormTextField';
import {useSignUp} from '../../hooks/useAuth';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import {useOpenServerPage} from '../../hooks/useOpenServerPage';
import {getLanguage} from '../../i18n/i18n';
import {limits} from '../../services/api/generated/limits.gen';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import HandleField from './HandleField';
import {useSignUpForm} from './useSignUpForm';

const {displayName, password} = limits.SignUpRequest;

const SignUpScreen = () => {
  const {t} = useTranslation();
  const openServerPage = useOpenServerPage();
  const confirmText = useConfirmText();
  const signUp = useSignUp();
  const form = useSignUpForm();

  const handleError = (error: Error) =>
    setFieldErrors(form, error, {email_taken: 'email', handle_taken: 'handle'});
  const handleSubmit = form.handleSubmit(values =>
    confirmText(`${values.displayName}\n${values.handle}`, () =>
      signUp.mutate({...values, locale: getLanguage()}, {onError: handleError}),
    ),
  );

  return (
    <FormScreen
      title={t('auth.createAccount')}
      submitLabel={t('common.continue')}
      onSubmit={handleSubmit}
      isSubmitting={signUp.isPending}
      hasUnsavedChanges={form.formState.isDirty}>
      <FormHeading
        title={t('auth.signUpForm.heading')}
        description={t('auth.signUpForm.description')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.fields.displayName')}
        characterLimit={displayName.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <HandleField form={form} />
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
        hint={t('common.validation.minLength', {count: password.minLength})}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <FormCityField
        control={form.control}
        name="city"
        hint={t('auth.signUpForm.cityHint')}
      />
      <Button
        variant="text"
        size="small"
        trailingIcon="external-link"
        label={t('settings.pages.privacy')}
        onPress={() => openServerPage('privacy')}
      />
      <TermPrompt />
    </FormScreen>
  );
};

export default SignUpScreen;
