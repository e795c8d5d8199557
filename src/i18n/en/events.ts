import type tr from '../tr/events';
import type {Translation} from '../types';

const events: Translation<typeof tr> = {
  title: 'Event',
  create: 'Create event',
  upcoming: 'Upcoming',
  past: 'Past',
  cancelled: 'Cancelled',
  inProgress: 'Happening now',
  waitlisted: 'On the waitlist',
  full: 'No seats left',
  goingCount_one: '{{count, number}} going',
  goingCount_other: '{{count, number}} going',
  remainingCapacity_one: '{{count, number}} seat left',
  remainingCapacity_other: '{{count, number}} seats left',
  kinds: {
    meetup: 'Meetup',
    online: 'Online meetup',
    workshop: 'Workshop',
  },
  list: {
    emptyTitle: 'No upcoming events',
    emptyMessage: 'The next meeting appears here once it’s planned.',
    emptyAdminMessage: 'Pick a date and we’ll tell the members.',
  },
  detail: {
    addToCalendar: 'Add to calendar',
    openMap: 'Open in maps',
    mapFailed: 'Couldn’t open a maps app.',
    membersOnly: 'Only members see the details',
    going_one: '{{count, number}} person is going',
    going_other: '{{count, number}} people are going',
    went_one: '{{count, number}} person signed up',
    went_other: '{{count, number}} people signed up',
    waiting_one: '{{count, number}} person on the waitlist',
    waiting_other: '{{count, number}} people on the waitlist',
  },
  rsvp: {
    going: 'Going',
    not_going: 'Not going',
    ownAnswer: 'Your answer: {{answer}}',
    joinClub: 'Join the club to RSVP',
    waitlistOffer:
      'You can join the waitlist. A freed seat goes to the first in line, and we’ll tell you when it’s yours.',
    joinWaitlist: 'Join the waitlist',
    leaveWaitlist: 'Leave the waitlist',
    position: 'You’re number {{position}} on the waitlist',
  },
  menu: {
    edit: 'Edit event',
    duplicate: 'Duplicate event',
    cancel: 'Cancel event',
    cancelTitle: 'Cancel this event?',
    cancelMessage:
      'We’ll tell everyone who is going or on the waitlist. This can’t be undone.',
    keep: 'Keep event',
  },
  attendees: {
    title: 'Attendees',
    emptyTitle: 'No one is going yet',
    emptyMessage: 'Members who answer “Going” appear here.',
  },
  editor: {
    newTitle: 'New event',
    submit: 'Create event',
    title: 'Title',
    titlePlaceholder: 'This month’s meeting',
    kind: 'Kind',
    format: 'Where is the workshop?',
    startsAt: 'Starts',
    endsAt: 'Ends',
    location: 'Location',
    locationPlaceholder: 'Name and address of the venue',
    locationHint: 'Only members see the location.',
    roomNotice:
      'The video room opens 15 minutes before the start and holds up to 40 people.',
    capacity: 'Capacity',
    capacityPlaceholder: 'No limit',
    roomCapacityHint:
      'With a capacity, only those going and the organisers can enter the room.',
    book: 'Book',
    selectBook: 'Choose a book',
    description: 'Description',
    descriptionPlaceholder:
      'What will you discuss, and what should people bring?',
    changeNotice:
      'If you change the time or location, we’ll tell everyone who is going.',
    endBeforeStart: 'The end must be after the start.',
    endInPast: 'That time has passed. Pick a later one.',
  },
  errors: {
    event_full: 'Event full',
    event_cancelled: 'This event was cancelled.',
    event_ended: 'This event has ended.',
    capacity_too_low:
      'Capacity can’t be lower than the number of people going.',
  },
};

export default events;
