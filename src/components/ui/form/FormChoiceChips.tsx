import {useController, type FieldValues} from 'react-hook-form';

import ChoiceChips from '../ChoiceChips';
import type {Option} from '../types';
import Field from './Field';
import type {ControlProps, FieldLabelProps} from './types';

type Props<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  FieldLabelProps & {
    /** The selected option's description is shown as the hint. */
    options: readonly Option<unknown>[];
  };

const FormChoiceChips = <Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: Props<Values, Output>) => {
  const {field, fieldState} = useController({control, name});
  const selectedOption = options.find(option => option.value === field.value);

  return (
    <Field
      hint={selectedOption?.description}
      {...labelProps}
      error={fieldState.error?.message}>
      <ChoiceChips
        accessibilityLabel={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default FormChoiceChips;
