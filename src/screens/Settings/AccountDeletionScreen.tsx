import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import CurrentPasswordField from '../../components/account/CurrentPasswordField';
import Banner from '../../components/ui/Banner';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import FormScreen from '../../components/ui/form/FormScreen';
import FormSwitch from '../../components/ui/form/FormSwitch';
import {useDeleteAccount} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {createAccountSchemas} from '../../utils/accountSchemas';
import DeletionEffects from './DeletionEffects';

const AccountDeletionScreen = () => {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const deletion = useDeleteAccount();
  const password = createAccountSchemas(t).currentPassword;
  const form = useForm({
    resolver: zodResolver(z.object({password, eraseContent: z.boolean()})),
    defaultValues: {password: '', eraseContent: false},
  });
  const handleSubmit = form.handleSubmit(dialog.open);

  const handleConfirm = () =>
    deletion.mutate(form.getValues(), {
      onError: error => {
        dialog.close();
        setFieldErrors(form, error, {incorrect_password: 'password'});
      },
    });

  return (
    <FormScreen
      title={t('account.deletion.title')}
      submitLabel={t('account.deletion.submit')}
      submitVariant="destructive"
      onSubmit={handleSubmit}>
      <Banner
        rounded
        tone="error"
        icon="triangle-alert"
        message={t('account.deletion.warning')}
      />
      <DeletionEffects />
      <FormSwitch
        control={form.control}
        name="eraseContent"
        title={t('account.deletion.eraseContent')}
        description={t('account.deletion.eraseContentDescription')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={handleSubmit}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        onClose={dialog.close}
        title={t('account.deletion.confirmTitle')}
        message={t(
          form.getValues('eraseContent')
            ? 'account.deletion.confirmErasing'
            : 'account.deletion.confirmKeeping',
        )}
        confirmLabel={t('account.deletion.confirm')}
        loading={deletion.isPending}
        onConfirm={handleConfirm}
      />
    </FormScreen>
  );
};

export default AccountDeletionScreen;
