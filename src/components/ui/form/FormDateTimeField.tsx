import {useController, type FieldValues} from 'react-hook-form';

import DateTimeField, {type DateTimeFieldProps} from './DateTimeField';
import type {ControlProps} from './types';

type Props<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<DateTimeFieldProps, 'value' | 'onChange' | 'error'>;

/** The field's value is a Date or null. */
const FormDateTimeField = <Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) => {
  const {field, fieldState} = useController({control, name});

  return (
    <DateTimeField
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

export default FormDateTimeField;
