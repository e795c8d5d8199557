/** A modal picker. Mount it to open it, and unmount it in `onConfirm` and `onCancel`. */
export type DateTimePickerProps = {
  /** `date` keeps the time of `value`, and `time` keeps its date. Both use device time. */
  mode: 'date' | 'time';
  title: string;
  value: Date;
  /** The bounds apply in `date` mode only. */
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};
