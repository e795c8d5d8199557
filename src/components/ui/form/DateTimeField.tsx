import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {useServices} from '../../../context/ServicesContext';
import {clampDate, formatDate} from '../../../utils/dates';
import Row from '../Row';
import Field from './Field';
import PickerButton from './PickerButton';
import type {FieldLabelProps} from './types';

type PickerMode = 'date' | 'time';

export type DateTimeFieldProps = FieldLabelProps & {
  mode?: 'date' | 'dateTime';
  value: Date | null;
  /** Receives null only when the field is `optional`. */
  onChange: (value: Date | null) => void;
  minimumDate?: Date;
  maximumDate?: Date;
  error?: string;
};

const DateTimeField = ({
  mode = 'dateTime',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps) => {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const {label, optional, error} = fieldProps;
  const hasTime = mode === 'dateTime';

  const openPicker = (nextMode: PickerMode) => {
    Keyboard.dismiss();
    setPickerMode(nextMode);
  };

  const handleConfirm = (date: Date) => {
    setPickerMode(null);
    onChange(date);
  };

  return (
    <Field {...fieldProps}>
      <Row wrap gap="sm">
        <View style={styles.date}>
          <PickerButton
            icon="calendar"
            label={hasTime ? t('common.form.dateOf', {label}) : label}
            value={value && formatDate(value, hasTime ? 'shortDate' : 'date')}
            placeholder={t('common.form.selectDate')}
            isInvalid={Boolean(error)}
            onPress={() => openPicker('date')}
            onClear={optional ? () => onChange(null) : undefined}
          />
        </View>
        {hasTime && (
          <View style={styles.time}>
            <PickerButton
              icon="clock"
              label={t('common.form.timeOf', {label})}
              value={value && formatDate(value, 'time')}
              placeholder={t('common.form.selectTime')}
              isInvalid={Boolean(error)}
              onPress={() => openPicker('time')}
            />
          </View>
        )}
      </Row>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={label}
          value={value ?? clampDate(new Date(), minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  // The date takes the spare width of a shared line; with large text each fills its own.
  date: {flexGrow: 1000, maxWidth: '100%'},
  time: {flexGrow: 1, minWidth: '38%', maxWidth: '100%'},
});

export default DateTimeField;
