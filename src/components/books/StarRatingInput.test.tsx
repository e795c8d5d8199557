import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import StarRatingInput from './StarRatingInput';

const renderInput = async (value: number | null) => {
  const onChange = jest.fn();
  await renderComponent(
    <StarRatingInput value={value} onChange={onChange} size={40} />,
  );
  return onChange;
};

const getSlider = () => screen.getByRole('adjustable', {name: 'Your rating'});

const sendTouch = (phase: string, x: number) =>
  act(() =>
    getSlider().props[`onResponder${phase}`]({
      nativeEvent: {locationX: x, pageX: 100 + x},
    }),
  );

it.each([
  [0, 0.5],
  [95, 2.5],
  [110, 3],
])('rates a tap at x = %d as %d', async (x, expected) => {
  const onChange = await renderInput(null);

  sendTouch('Grant', x);
  sendTouch('Release', x);

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('reports one rating for a drag past the last star', async () => {
  const onChange = await renderInput(null);

  sendTouch('Grant', 10);
  sendTouch('Move', 120);
  sendTouch('Release', 260);

  expect(onChange.mock.calls).toEqual([[5]]);
});

it('reports no rating when a scroll takes the touch', async () => {
  const onChange = await renderInput(null);

  sendTouch('Grant', 10);
  sendTouch('Terminate', 10);

  expect(onChange).not.toHaveBeenCalled();
});

it('clears the rating', async () => {
  const onChange = await renderInput(4);

  fireEvent.press(screen.getByRole('button', {name: 'Clear rating'}));

  expect(onChange).toHaveBeenCalledWith(null);
});

it.each([
  ['increment', null, 0.5],
  ['increment', 4, 4.5],
  ['decrement', 0.5, null],
])(
  'applies the %s action to %s, giving %s',
  async (actionName, value, expected) => {
    const onChange = await renderInput(value);

    fireEvent(getSlider(), 'accessibilityAction', {nativeEvent: {actionName}});

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
