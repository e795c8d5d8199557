import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import CodeActions from './CodeActions';

const COOLDOWN_MS = 30_000;

const renderActions = () =>
  renderComponent(
    <CodeActions
      isResending={false}
      onResend={({onSuccess}) => onSuccess()}
      onChangeEmail={jest.fn()}
    />,
  );
const getResendButton = () =>
  screen.getByRole('button', {name: /Send a new code/});

it('is disabled until the cooldown ends', async () => {
  await renderActions();
  expect(getResendButton()).toBeDisabled();

  act(() => jest.advanceTimersByTime(COOLDOWN_MS));

  expect(getResendButton()).toBeEnabled();
});

it('counts the time that passes while timers are suspended', async () => {
  await renderActions();

  jest.setSystemTime(Date.now() + COOLDOWN_MS);
  act(() => jest.advanceTimersByTime(1000));

  expect(getResendButton()).toBeEnabled();
});

it('restarts the cooldown after resending', async () => {
  await renderActions();
  act(() => jest.advanceTimersByTime(COOLDOWN_MS));

  fireEvent.press(getResendButton());

  expect(
    screen.getByRole('button', {name: 'Send a new code (30 s)'}),
  ).toBeDisabled();
});
