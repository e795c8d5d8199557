import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import DateTimeSheet from '../components/ui/DateTimeSheet';
import {useAppTheme} from '../context/ThemeContext';
import {getLanguage} from '../i18n/i18n';
import type {DateTimePickerProps} from '../services/device/dateTimePicker';
import {clampDate} from '../utils/dates';

const IosDateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const {colors, isDark} = useAppTheme();
  const bounds = mode === 'date' ? {minimumDate, maximumDate} : {};
  // UIDatePicker shows the nearest allowed date without reporting a change.
  const [selectedDate, setSelectedDate] = useState(
    clampDate(value, bounds.minimumDate, bounds.maximumDate),
  );

  return (
    <DateTimeSheet
      title={title}
      onConfirm={() => onConfirm(selectedDate)}
      onCancel={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        {...bounds}
        locale={getLanguage()}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
};

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});

export default IosDateTimePicker;
