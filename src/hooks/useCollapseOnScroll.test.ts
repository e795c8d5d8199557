import {act, renderHook} from '@testing-library/react-native';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import {useCollapseOnScroll} from './useCollapseOnScroll';

const createScrollEvent = (y: number) =>
  ({
    nativeEvent: {
      contentOffset: {y},
      contentSize: {height: 1800},
      layoutMeasurement: {height: 800},
    },
  }) as NativeSyntheticEvent<NativeScrollEvent>;

it.each([
  ['collapses on scrolling down', [100], true],
  ['ignores a short scroll up', [300, 260], true],
  ['expands on scrolling up', [300, 200], false],
  ['expands at the top', [70, 20, 0], false],
  ['ignores the bounce at the end', [1000, 1100, 1000], true],
])('%s', (_, offsets, expected) => {
  const {result} = renderHook(useCollapseOnScroll);

  offsets.forEach(offset =>
    act(() => result.current.onScroll(createScrollEvent(offset))),
  );

  expect(result.current.isCollapsed).toBe(expected);
});
