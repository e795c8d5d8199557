import type tr from '../tr/video';
import type {Translation} from '../types';

const video: Translation<typeof tr> = {
  room: 'Video room',
  joinVideo: 'Join video',
  connecting: 'Preparing the room…',
  reconnecting: 'Reconnecting…',
  leave: 'Leave',
  leaveTitle: 'Leave the call?',
  offlineTitle: 'Video is unavailable offline',
  offlineMessage: 'The room will open as soon as your connection is back.',
  offlineRejoin: 'You will rejoin as soon as your connection is back.',
  status: {
    upcoming: 'Opens at {{time}}',
    open: 'Open now',
    offline: 'Unavailable offline',
    closed: 'Closed',
  },
  clubCall: {
    start: 'Start a video call',
    startTitle: 'Start a call?',
    startMessage: 'Every member of the club will be notified.',
    startConfirm: 'Start call',
    live: 'Call in progress',
    people_one: '{{count, number}} person',
    people_other: '{{count, number}} people',
    join: 'Join call',
  },
  refusals: {
    ended: 'The call has ended',
    full: 'The room is full',
    elsewhere: 'You joined on another device',
    removed: 'You were removed',
    notOpen: 'The room isn’t open yet',
    closed: 'The room has closed',
    rsvpRequired: 'Seats are limited',
    suspended: 'You can’t join right now',
  },
  errors: {
    blocked_user_in_call: 'Someone you blocked is in this call.',
    call_ended: 'If there is more to say, carry on in the club chat.',
    call_full: 'A call holds up to 40 people. Try again in a moment.',
    call_joined_elsewhere: 'The call continues on your other device.',
    call_not_joined: 'Your connection to the call was lost.',
    removed_from_call:
      'An organiser removed you, so you can’t rejoin this call.',
    video_closed: 'The event is over, was cancelled or is no longer online.',
    video_not_open: 'The room opens 15 minutes before the event starts.',
    video_rsvp_required: 'Answer “Going” on the event to enter its room.',
    video_ticket_invalid: 'This link isn’t valid.',
    video_unavailable: 'Video calls are unavailable right now.',
  },
};

export default video;
