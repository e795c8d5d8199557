import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInputProps} from 'react-native';

import {CODE_LENGTH} from '../../utils/accountSchemas';
import FormTextField from '../ui/form/FormTextField';
import type {ControlProps} from '../ui/form/types';

const CodeField = <Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> &
    Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>,
) => {
  const {t} = useTranslation();

  return (
    <FormTextField
      {...props}
      autoFocus
      label={t('account.code.label')}
      placeholder={'·'.repeat(CODE_LENGTH)}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      variant="titleLarge"
      style={styles.input}
    />
  );
};

const styles = StyleSheet.create({
  input: {minHeight: 56, letterSpacing: 6, textAlign: 'center'},
});

export default CodeField;
