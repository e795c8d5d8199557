import type {Control, FieldPath, FieldValues} from 'react-hook-form';

export type FieldLabelProps = {
  label: string;
  /** Help text under the field, replaced by its error. */
  hint?: string;
  /** Marks the label as optional. */
  optional?: boolean;
};

/** Connects a field to react-hook-form. `Output` is the schema's parsed type. */
export type ControlProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
