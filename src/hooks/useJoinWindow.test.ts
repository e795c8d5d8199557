import {act, renderHook} from '@testing-library/react-native';

import {useJoinWindow} from './useJoinWindow';

const EVENT = {
  startsAt: '2027-01-14T17:30:00Z',
  endsAt: '2027-01-14T19:00:00Z',
};

afterEach(() => jest.useRealTimers());

it.each([
  ['17:14:58', 'upcoming'],
  ['17:14:59', 'open'],
  ['18:59:58', 'open'],
  ['18:59:59', 'closed'],
])('one second after %s the room is %s', (time, expectedPhase) => {
  jest.useFakeTimers({now: new Date(`2027-01-14T${time}Z`)});
  const {result} = renderHook(() => useJoinWindow(EVENT));

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.phase).toBe(expectedPhase);
});
