import type {ClubEvent} from '../../../src/services/api/generated/types.gen';
import {buildEvent} from '../fixtures/events';
import {findRecord, toPage} from '../responses';
import type {RouteContext, Routes} from '../types';

const updateRecord = (
  {records, path}: RouteContext & {path: {eventId: string}},
  changes: Partial<ClubEvent>,
) => Object.assign(findRecord(records.events, path.eventId), changes);

export const eventsRoutes: Routes = {
  listClubEvents: ({path, records}) =>
    toPage(records.events.filter(event => event.clubId === path.clubId)),
  listOwnEvents: ({records}) => toPage(records.events),
  getEvent: ({path, records}) => findRecord(records.events, path.eventId),
  createEvent: ({path, body, records}) => {
    const event = buildEvent({
      ...body,
      clubId: path.clubId,
      viewerRole: 'admin',
      isViewerAuthor: true,
    });
    records.events.push(event);
    return event;
  },
  updateEvent: ({path, body, records}) =>
    Object.assign(findRecord(records.events, path.eventId), body),
  cancelEvent: request => updateRecord(request, {state: 'cancelled'}),
  setRsvp: request => updateRecord(request, request.body),
  joinWaitlist: request => updateRecord(request, {waitlistPosition: 1}),
  leaveWaitlist: request => updateRecord(request, {waitlistPosition: null}),
  listEventAttendees: ({path, records}) =>
    toPage(findRecord(records.events, path.eventId).attendeePreview),
  getEventCalendar: () => 'BEGIN:VCALENDAR',
};
