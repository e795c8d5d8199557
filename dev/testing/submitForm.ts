import {fillField, pressButton} from './interactions';

/** Types `values` into the fields with those labels and presses the button. */
export const submitForm = async (
  values: Record<string, string>,
  buttonName: string,
): Promise<void> => {
  for (const [label, value] of Object.entries(values)) {
    await fillField(label, value);
  }
  await pressButton(buttonName);
};
