import {fireEvent, screen} from '@testing-library/react-native';

/** Waits for the button named `name` to be enabled, then presses it. */
export const pressButton = async (name: string | RegExp): Promise<void> =>
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
