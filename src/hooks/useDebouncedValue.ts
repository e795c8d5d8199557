import {useEffect, useState} from 'react';

const DEFAULT_DELAY_MS = 250;

/** Returns `value` once it has been unchanged for `delayMs`. */
export const useDebouncedValue = <T>(
  value: T,
  delayMs = DEFAULT_DELAY_MS,
): T => {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
};
