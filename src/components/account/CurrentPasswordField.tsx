import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import FormTextField from '../ui/form/FormTextField';
import type {ControlProps} from '../ui/form/types';

const CurrentPasswordField = <Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> &
    Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>,
) => {
  const {t} = useTranslation();

  return (
    <FormTextField
      returnKeyType="done"
      {...props}
      secureTextEntry
      label={t('account.currentPassword')}
      autoComplete="current-password"
    />
  );
};

export default CurrentPasswordField;
