import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import ResendCodeButton from './ResendCodeButton';

const COOLDOWN_MS = 30_000;

const renderButton = () =>
  renderComponent(
    <ResendCodeButton
      isResending={false}
      onResend={({onSuccess}) => onSuccess()}
    />,
  );

it('is disabled until the cooldown ends', async () => {
  await renderButton();
  expect(screen.getByRole('button')).toBeDisabled();

  act(() => jest.advanceTimersByTime(COOLDOWN_MS));

  expect(screen.getByRole('button')).toBeEnabled();
});

it('restarts the cooldown after resending', async () => {
  await renderButton();
  act(() => jest.advanceTimersByTime(COOLDOWN_MS));

  fireEvent.press(screen.getByRole('button'));

  expect(
    screen.getByRole('button', {name: 'Send a new code (30 s)'}),
  ).toBeDisabled();
});
