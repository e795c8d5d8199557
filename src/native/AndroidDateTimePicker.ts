import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import type {DateTimePickerProps} from '../services/device/dateTimePicker';

/** Uses the imperative API: the library's component reopens its dialog whenever a callback prop changes. */
const AndroidDateTimePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const {t} = useTranslation();
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      positiveButton: {label: t('common.done')},
      negativeButton: {label: t('common.cancel')},
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      // The library reports a dialog that fails to open through this callback only.
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default AndroidDateTimePicker;
