import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import CurrentPasswordField from '../../components/account/CurrentPasswordField';
import FormHeading from '../../components/account/FormHeading';
import NewPasswordField from '../../components/account/NewPasswordField';
import AppText from '../../components/ui/AppText';
import FormScreen from '../../components/ui/form/FormScreen';
import {useChangePassword} from '../../hooks/useAccount';
import type {ScreenProps} from '../../navigation/routes';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {showSuccessToast} from '../../services/toast';
import {createAccountSchemas} from '../../utils/accountSchemas';

const PasswordChangeScreen = ({navigation}: ScreenProps<'PasswordChange'>) => {
  const {t} = useTranslation();
  const passwordChange = useChangePassword(() => {
    showSuccessToast(t('account.passwordChange.success'));
    navigation.goBack();
  });
  const {currentPassword, newPassword} = createAccountSchemas(t);
  const form = useForm({
    resolver: zodResolver(z.object({password: currentPassword, newPassword})),
    defaultValues: {password: '', newPassword: ''},
  });

  const handleSubmit = form.handleSubmit(values =>
    passwordChange.mutate(values, {
      onError: error =>
        setFieldErrors(form, error, {incorrect_password: 'password'}),
    }),
  );

  return (
    <FormScreen
      title={t('account.passwordChange.title')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      isSubmitting={passwordChange.isPending}>
      <FormHeading
        title={t('account.passwordChange.heading')}
        description={t('account.passwordChange.description')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={handleSubmit}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('account.passwordChange.forgottenHint')}
      </AppText>
    </FormScreen>
  );
};

export default PasswordChangeScreen;
