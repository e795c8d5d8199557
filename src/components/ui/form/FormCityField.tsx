import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../../hooks/useDisclosure';
import CityPickerSheet from '../CityPickerSheet';
import Field from './Field';
import PickerButton from './PickerButton';
import type {ControlProps, FieldLabelProps} from './types';

type Props<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Partial<FieldLabelProps>;

/** The field's value is a province name or null. */
const FormCityField = <Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: Props<Values, Output>) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const sheet = useDisclosure();
  const label = labelProps.label ?? t('common.city.label');

  return (
    <Field
      optional
      {...labelProps}
      label={label}
      error={fieldState.error?.message}>
      <PickerButton
        showChevron
        icon="map-pin"
        label={label}
        value={field.value}
        placeholder={t('common.city.select')}
        isInvalid={fieldState.invalid}
        onPress={sheet.open}
      />
      <CityPickerSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        value={field.value ?? null}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default FormCityField;
