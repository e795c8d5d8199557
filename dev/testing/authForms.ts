import {fireEvent, screen} from '@testing-library/react-native';

export const submitSignInForm = (): void => {
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'elif@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'test-password');
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
};

/** `overrides` replaces valid values, by field label. */
export const submitSignUpForm = (
  overrides: Record<string, string> = {},
): void => {
  const values = {
    'Display name': 'Mert Kaya',
    Handle: 'mertk',
    'E-mail': 'mert@example.com',
    Password: 'test-password',
    ...overrides,
  };
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
};

export const signInFromWelcome = async (): Promise<void> => {
  fireEvent.press(await screen.findByRole('button', {name: 'Sign in'}));
  submitSignInForm();
  await screen.findByRole('tab', {name: 'Feed'});
};
