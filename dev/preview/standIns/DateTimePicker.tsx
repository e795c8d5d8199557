import dayjs from 'dayjs';
import {useRef, type KeyboardEvent} from 'react';

import DateTimeSheet from '../../../src/components/ui/DateTimeSheet';
import type {DateTimePickerProps} from '../../../src/services/device/dateTimePicker';
import {layout, spacing} from '../../../src/theme/metrics';
import {useInputStyle} from './useInputStyle';

const INPUT_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

const DateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const inputRef = useRef<HTMLInputElement>(null);
  const inputStyle = useInputStyle();
  const initialParts = {
    date: dayjs(value).format(INPUT_FORMATS.date),
    time: dayjs(value).format(INPUT_FORMATS.time),
  };
  const formatBound = (bound?: Date) =>
    bound && mode === 'date'
      ? dayjs(bound).format(INPUT_FORMATS.date)
      : undefined;

  const handleConfirm = () => {
    if (inputRef.current?.reportValidity()) {
      const parts = {...initialParts, [mode]: inputRef.current.value};
      onConfirm(new Date(`${parts.date}T${parts.time}`));
    }
  };
  const handleKeyDown = (event: KeyboardEvent) => {
    if (event.key === 'Enter') {
      event.preventDefault();
      handleConfirm();
    }
  };

  return (
    <DateTimeSheet title={title} onConfirm={handleConfirm} onCancel={onCancel}>
      <input
        ref={inputRef}
        required
        data-testid="date-time-input"
        aria-label={title}
        type={mode}
        defaultValue={initialParts[mode]}
        min={formatBound(minimumDate)}
        max={formatBound(maximumDate)}
        onKeyDown={handleKeyDown}
        style={{
          ...inputStyle,
          marginInline: layout.gutter,
          marginBlock: spacing.xs,
        }}
      />
    </DateTimeSheet>
  );
};

export default DateTimePicker;
