import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {limits} from '../../services/api/generated/limits.gen';
import FormTextField from '../ui/form/FormTextField';
import type {ControlProps} from '../ui/form/types';

const NewPasswordField = <Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & {onSubmitEditing: () => void},
) => {
  const {t} = useTranslation();
  const {minLength} = limits.ChangePasswordRequest.newPassword;

  return (
    <FormTextField
      {...props}
      secureTextEntry
      label={t('account.newPassword')}
      hint={t('common.validation.minLength', {count: minLength})}
      autoComplete="new-password"
      returnKeyType="done"
    />
  );
};

export default NewPasswordField;
