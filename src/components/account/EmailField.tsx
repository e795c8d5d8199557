import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import FormTextField from '../ui/form/FormTextField';
import type {ControlProps} from '../ui/form/types';

const EmailField = <Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> &
    Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'> & {
      label?: string;
    },
) => {
  const {t} = useTranslation();

  return (
    <FormTextField
      label={t('auth.fields.email')}
      {...props}
      keyboardType="email-address"
      autoComplete="email"
      // iOS saves a password together with the field that has this content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};

export default EmailField;
