import {fireEvent, screen} from '@testing-library/react-native';

/** Types `values` into the fields with those labels and presses the button. */
export const submitForm = async (
  values: Record<string, string>,
  buttonName: string,
): Promise<void> => {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
  fireEvent.press(screen.getByRole('button', {name: buttonName}));
};
