import {useController, type FieldValues} from 'react-hook-form';

import TextField, {type TextFieldProps} from './TextField';
import type {ControlProps} from './types';

type Props<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: Props<Values, Output>) => {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      // Keeps the keyboard open while the focus moves to the next field.
      submitBehavior={
        fieldProps.returnKeyType === 'next' ? 'submit' : undefined
      }
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
};

export default FormTextField;
