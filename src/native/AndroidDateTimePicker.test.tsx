import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';

import '../i18n/i18n';
import AndroidDateTimePicker from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const SELECTED_DATE = new Date(2027, 2, 14);

const buildPicker = (handlers = {}) => (
  <AndroidDateTimePicker
    mode="date"
    title="Date"
    value={new Date(2027, 0, 1)}
    onConfirm={jest.fn()}
    onCancel={jest.fn()}
    {...handlers}
  />
);
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('opens the dialog once across renders', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selected date to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({onConfirm}));

  getDialogOptions().onValueChange({}, SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

it.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
  const onCancel = jest.fn();
  render(buildPicker({onCancel}));

  getDialogOptions()[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
