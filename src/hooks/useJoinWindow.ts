import {useSyncExternalStore} from 'react';

const JOIN_LEAD_TIME_MS = 15 * 60_000;
const CLOCK_INTERVAL_MS = 1000;

type EventTimes = {startsAt: string; endsAt: string};
type Phase = 'upcoming' | 'open' | 'closed';

// An interval, unlike one long timeout, is still right after the phone has slept.
const subscribeToClock = (onTick: () => void) => {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
};

/** Whether the event's room admits new participants. Renders again only when that changes. */
export const useJoinWindow = ({startsAt, endsAt}: EventTimes) => {
  const opensAt = new Date(Date.parse(startsAt) - JOIN_LEAD_TIME_MS);
  const phase = useSyncExternalStore(subscribeToClock, (): Phase => {
    if (Date.now() < opensAt.getTime()) {
      return 'upcoming';
    }
    return Date.now() < Date.parse(endsAt) ? 'open' : 'closed';
  });

  return {opensAt, phase};
};
