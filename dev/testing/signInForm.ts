import {fireEvent, screen} from '@testing-library/react-native';

export const submitSignInForm = (): void => {
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'elif@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'test-password');
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
};
