import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {t} from 'i18next';
import {PaperProvider} from 'react-native-paper';

import IosDateTimePicker from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.useFakeTimers();

const EARLIER_DATE = new Date(2026, 11, 1);
const INITIAL_DATE = new Date(2027, 0, 1);
const LATER_DATE = new Date(2027, 2, 14);

const renderPicker = (props = {}) => {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <IosDateTimePicker
      mode="date"
      title="Date"
      value={INITIAL_DATE}
      {...handlers}
      {...props}
    />,
    {wrapper: PaperProvider},
  );
  return handlers;
};
const selectDate = date =>
  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    'valueChange',
    {},
    date,
  );
const pressButton = labelKey =>
  fireEvent.press(screen.getByRole('button', {name: t(labelKey)}));

it('confirms the selected date', () => {
  const {onConfirm} = renderPicker();

  selectDate(LATER_DATE);
  pressButton('common.done');

  expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]);
});

it('discards the selection on cancel', () => {
  const {onConfirm, onCancel} = renderPicker();

  selectDate(LATER_DATE);
  pressButton('common.cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it.each([
  ['minimumDate', LATER_DATE],
  ['maximumDate', EARLIER_DATE],
])('clamps the initial value to %s', (propName, bound) => {
  const {onConfirm} = renderPicker({[propName]: bound});

  pressButton('common.done');

  expect(onConfirm).toHaveBeenCalledWith(bound);
});
