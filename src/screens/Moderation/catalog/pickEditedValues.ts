/** Sending only edited fields keeps what someone else changed while the form was open. */
export const pickEditedValues = <Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> => {
  const editedValues: Partial<Values> = {};
  for (const name in values) {
    if (dirtyFields[name]) {
      editedValues[name] = values[name];
    }
  }
  return editedValues;
};
