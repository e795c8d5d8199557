import {screen} from '@testing-library/react-native';

import {api, renderApp} from '../../../dev/testing/renderApp';
import {submitForm} from '../../../dev/testing/submitForm';

const submitReset = async (code: string) => {
  await renderApp({isSignedIn: false, link: 'password-reset'});
  await submitForm({'E-mail': 'elif@example.com'}, 'Send code');
  await submitForm(
    {Code: code, 'New password': 'new-password'},
    'Save and sign in',
  );
};

it('signs in after the reset', async () => {
  await submitReset('12345678');

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('spends no attempt on an incomplete code', async () => {
  await submitReset('123');

  expect(await screen.findByText(/8-digit code/)).toBeOnTheScreen();
  expect(api.getRequests('resetPassword')).toHaveLength(0);
});

it('keeps the new password when the code is refused', async () => {
  api.failRoute('resetPassword', {status: 422, code: 'invalid_code'});

  await submitReset('12345678');
  await screen.findByText(/wrong or no longer valid/);

  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'new-password',
  );
});
