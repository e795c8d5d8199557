export const eventKeys = {
  all: ['events'],
  next: ['events', 'next'],
  byClub: (clubId: string) => ['events', 'byClub', clubId],
  detail: (eventId: string) => ['events', eventId, 'detail'],
  attendees: (eventId: string) => ['events', eventId, 'attendees'],
};
