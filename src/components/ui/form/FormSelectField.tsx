import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../../hooks/useDisclosure';
import OptionSheet from '../OptionSheet';
import type {Option} from '../types';
import Field from './Field';
import PickerButton from './PickerButton';
import type {ControlProps, FieldLabelProps} from './types';

type Props<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  FieldLabelProps & {options: readonly Option<unknown>[]};

const FormSelectField = <Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: Props<Values, Output>) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === field.value);

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        showChevron
        label={labelProps.label}
        value={selectedOption?.label}
        icon={selectedOption?.icon}
        placeholder={t('common.select')}
        isInvalid={fieldState.invalid}
        onPress={sheet.open}
      />
      <OptionSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        title={labelProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default FormSelectField;
