import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {limits} from '../../services/api/generated/limits.gen';
import type {
  BookSummary,
  ClubEvent,
  CreateEventRequest,
  EventKind,
} from '../../services/api/generated/types.gen';
import {
  createOptionalIntegerSchema,
  createTextSchema,
} from '../../utils/fieldSchemas';
import {EVENT_KINDS} from './eventKinds';

export const EVENT_LIMITS = limits.CreateEventRequest;

const DEFAULT_START_HOUR = 20;
const DEFAULT_DURATION_MS = 90 * 60_000;

export const isOnlineEvent = (
  kind: EventKind,
  isOnlineWorkshop: boolean,
): boolean => kind === 'online' || (kind === 'workshop' && isOnlineWorkshop);

export const createEventSchema = (t: TFunction) =>
  z
    .object({
      title: createTextSchema(t, EVENT_LIMITS.title),
      description: createTextSchema(t, EVENT_LIMITS.description),
      kind: z.enum(EVENT_KINDS),
      isOnlineWorkshop: z.boolean(),
      startsAt: z.date(),
      endsAt: z.date(),
      location: createTextSchema(t, {
        maxLength: EVENT_LIMITS.location.maxLength,
      }),
      capacity: createOptionalIntegerSchema(t, EVENT_LIMITS.capacity),
      book: z.custom<BookSummary>().nullable(),
    })
    .refine(values => values.endsAt > values.startsAt, {
      path: ['endsAt'],
      error: t('events.editor.endBeforeStart'),
    })
    .refine(values => values.endsAt > new Date(), {
      path: ['endsAt'],
      error: t('events.editor.endInPast'),
    })
    .refine(
      values =>
        values.location !== '' ||
        isOnlineEvent(values.kind, values.isOnlineWorkshop),
      {path: ['location'], error: t('common.validation.required')},
    );

export type EventFormValues = z.input<ReturnType<typeof createEventSchema>>;
type EventFormOutput = z.output<ReturnType<typeof createEventSchema>>;
export type EventForm = UseFormReturn<
  EventFormValues,
  unknown,
  EventFormOutput
>;

/** Without `startsAt`, the event is tomorrow evening. */
export const getNewEventValues = (startsAt?: string): EventFormValues => {
  const requestedStart = dayjs(startsAt ?? null);
  const start = requestedStart.isValid()
    ? requestedStart
    : dayjs().add(1, 'day').hour(DEFAULT_START_HOUR).startOf('hour');
  return {
    title: '',
    description: '',
    kind: 'meetup',
    isOnlineWorkshop: false,
    startsAt: start.toDate(),
    endsAt: start.add(DEFAULT_DURATION_MS).toDate(),
    location: '',
    capacity: '',
    book: null,
  };
};

export const getEventValues = (event: ClubEvent): EventFormValues => ({
  title: event.title,
  description: event.description,
  kind: event.kind,
  isOnlineWorkshop: event.isOnline,
  startsAt: new Date(event.startsAt),
  endsAt: new Date(event.endsAt),
  location: event.location ?? '',
  capacity: String(event.capacity ?? ''),
  book: event.book,
});

/** A copy takes place on the next same weekday that is later than both the original and now. */
export const getDuplicateValues = (event: ClubEvent): EventFormValues => {
  const weekCount = Math.max(dayjs().diff(event.startsAt, 'week'), 0) + 1;
  return {
    ...getEventValues(event),
    startsAt: dayjs(event.startsAt).add(weekCount, 'week').toDate(),
    endsAt: dayjs(event.endsAt).add(weekCount, 'week').toDate(),
  };
};

export const buildEventRequest = (
  values: EventFormOutput,
): CreateEventRequest => {
  const isOnline = isOnlineEvent(values.kind, values.isOnlineWorkshop);
  return {
    title: values.title,
    description: values.description,
    kind: values.kind,
    isOnline,
    startsAt: values.startsAt.toISOString(),
    endsAt: values.endsAt.toISOString(),
    location: isOnline ? null : values.location,
    capacity: values.capacity,
    bookId: values.book?.id ?? null,
  };
};
