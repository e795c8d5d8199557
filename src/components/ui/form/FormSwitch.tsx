import {useController, type FieldValues} from 'react-hook-form';

import Card from '../Card';
import SwitchRow, {type SwitchRowProps} from '../SwitchRow';
import type {ControlProps} from './types';

type Props<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

const FormSwitch = <Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>) => {
  const {field} = useController({control, name});

  return (
    <Card padded={false}>
      <SwitchRow
        {...rowProps}
        value={Boolean(field.value)}
        onChange={field.onChange}
      />
    </Card>
  );
};

export default FormSwitch;
