import type {TFunction} from 'i18next';
import {Platform} from 'react-native';

import type {ClubEvent} from '../services/api/generated/types.gen';

export const hasEventEnded = (event: ClubEvent): boolean =>
  Date.parse(event.endsAt) <= Date.now();

export const isEventUpcoming = (event: ClubEvent): boolean =>
  event.state === 'scheduled' && !hasEventEnded(event);

export const isEventInProgress = (event: ClubEvent): boolean =>
  isEventUpcoming(event) && Date.parse(event.startsAt) <= Date.now();

/** Non-members receive no `location`, and learn only whether the event is online. */
export const formatVenue = (t: TFunction, event: ClubEvent): string =>
  event.location ??
  t(event.isOnline ? 'clubs.format.online' : 'clubs.format.in_person');

/** Null when the event has no capacity or no longer takes RSVPs. */
export const formatRemainingCapacity = (
  t: TFunction,
  event: ClubEvent,
): string | null => {
  if (event.capacity === null || !isEventUpcoming(event)) {
    return null;
  }
  const count = event.capacity - event.goingCount;
  return count > 0 ? t('events.remainingCapacity', {count}) : t('events.full');
};

/** A URL that searches for `location` in the phone's own maps app. */
export const buildMapUrl = (location: string): string => {
  const query = encodeURIComponent(location);
  return Platform.OS === 'android'
    ? `geo:0,0?q=${query}`
    : `https://maps.apple.com/?q=${query}`;
};
