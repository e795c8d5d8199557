import {useLayoutEffect, useRef, type RefObject} from 'react';

/** Gives a long-lived listener the `value` of the latest render. */
export const useLatestRef = <Value>(value: Value): RefObject<Value> => {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
};
