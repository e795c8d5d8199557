import {
  useMutation,
  useQuery,
  useQueryClient,
  type MutationMeta,
} from '@tanstack/react-query';

import {useServices} from '../context/ServicesContext';
import {hasErrorCode} from '../services/api/ApiError';
import {
  cancelEvent,
  createEvent,
  getEvent,
  getEventCalendar,
  joinWaitlist,
  leaveWaitlist,
  listClubEvents,
  listEventAttendees,
  listOwnEvents,
  setRsvp,
  updateEvent,
} from '../services/api/generated/sdk.gen';
import type {
  ClubEvent,
  CreateEventRequest,
  RsvpAnswer,
  UpdateEventRequest,
} from '../services/api/generated/types.gen';
import {
  findCachedEntity,
  updateCachedEntity,
} from '../services/query/entityCache';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {clubKeys} from '../services/queryKeys/clubs';
import {eventKeys} from '../services/queryKeys/events';
import {useIdempotencyHeaders} from './useIdempotencyHeaders';
import {usePaginatedQuery} from './usePaginatedQuery';

const OUTDATED_EVENT_CODES = ['event_full', 'event_cancelled', 'event_ended'];

export const useEvent = (eventId: string) => {
  const queryClient = useQueryClient();
  return useQuery<ClubEvent>({
    queryKey: eventKeys.detail(eventId),
    queryFn: async ({signal}) =>
      (await getEvent({path: {eventId}, signal})).data,
    placeholderData: () =>
      findCachedEntity<ClubEvent>(queryClient, eventId, 'goingCount'),
    // The location is needed on the way there, where the phone may be offline.
    ...PERSISTED_QUERY,
  });
};

/** The soonest event of the user's clubs that the user has not declined, or null. */
export const useNextEvent = () =>
  useQuery({
    queryKey: eventKeys.next,
    queryFn: async ({signal}) =>
      (await listOwnEvents({query: {limit: 1}, signal})).data.items[0] ?? null,
    ...PERSISTED_QUERY,
  });

export const useClubEvents = (clubId: string) =>
  usePaginatedQuery({
    queryKey: eventKeys.byClub(clubId),
    fetchPage: (cursor, signal) =>
      listClubEvents({path: {clubId}, query: {cursor}, signal}),
  });

export const useEventAttendees = (eventId: string) =>
  usePaginatedQuery({
    queryKey: eventKeys.attendees(eventId),
    fetchPage: (cursor, signal) =>
      listEventAttendees({path: {eventId}, query: {cursor}, signal}),
  });

const useEventMutation = <Variables = void>(
  sendRequest: (variables: Variables) => Promise<{data: ClubEvent}>,
  meta?: MutationMeta,
) => {
  const queryClient = useQueryClient();
  const refreshEvents = () =>
    queryClient.invalidateQueries({queryKey: eventKeys.all});

  return useMutation({
    mutationFn: async (variables: Variables) =>
      (await sendRequest(variables)).data,
    meta,
    onSuccess: event => {
      updateCachedEntity(queryClient, event.id, () => event);
      queryClient.setQueryData(eventKeys.detail(event.id), event);
      queryClient.invalidateQueries({queryKey: clubKeys.lists});
      refreshEvents();
    },
    onError: error => {
      if (OUTDATED_EVENT_CODES.some(code => hasErrorCode(error, code))) {
        refreshEvents();
      }
    },
  });
};

export const useCreateEvent = (clubId: string) => {
  const headers = useIdempotencyHeaders();
  return useEventMutation((body: CreateEventRequest) =>
    createEvent({path: {clubId}, body, headers}),
  );
};

export const useUpdateEvent = (eventId: string) =>
  useEventMutation(
    (body: UpdateEventRequest) => updateEvent({path: {eventId}, body}),
    {handledErrorCodes: ['capacity_too_low']},
  );

export const useCancelEvent = (eventId: string) =>
  useEventMutation(() => cancelEvent({path: {eventId}}));

export const useSetRsvp = (eventId: string) =>
  useEventMutation(
    (answer: RsvpAnswer) => setRsvp({path: {eventId}, body: {answer}}),
    {handledErrorCodes: ['event_full']},
  );

export const useJoinWaitlist = (eventId: string) =>
  useEventMutation(() => joinWaitlist({path: {eventId}}));

export const useLeaveWaitlist = (eventId: string) =>
  useEventMutation(() => leaveWaitlist({path: {eventId}}));

export const useShareCalendarFile = (eventId: string) => {
  const {files} = useServices();
  return useMutation({
    mutationFn: async () => {
      const {data: content} = await getEventCalendar({path: {eventId}});
      await files.shareTextFile({
        fileName: 'derkenar.ics',
        mimeType: 'text/calendar',
        content,
      });
    },
  });
};
