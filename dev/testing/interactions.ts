import {fireEvent, screen} from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for the control to appear and be enabled, then presses it. */
export const pressControl = async (
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: Name,
): Promise<void> =>
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));

export const pressButton = (name: Name): Promise<void> =>
  pressControl('button', name);

export const fillField = async (label: Name, text: string): Promise<void> =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
