import video from '../../../src/i18n/en/video';
import type {Texts} from './tr';

const en: Texts = {
  connecting: video.connecting,
  reconnecting: video.reconnecting,
  back: 'Back',
  close: 'Close',
  retry: 'Try again',
  you: 'You',
  join: 'Join call',
  joinAsListener: 'Join as a listener',
  joinAnyway: 'Join anyway',
  joining: 'Joining…',
  emptyRoom: 'No one is here yet. Be the first.',
  peopleInRoom: count =>
    count === 1
      ? '1 person is in the call.'
      : `${count} people are in the call.`,
  people: count => (count === 1 ? '1 person' : `${count} people`),
  waitingForOthers: 'Just you for now. Others will appear here.',
  blockedUsersPresent: names => `Someone you blocked is in this call: ${names}`,
  microphone: 'Microphone',
  camera: 'Camera',
  flipCamera: 'Flip camera',
  raiseHand: 'Raise hand',
  leave: video.leave,
  leaveTitle: video.leaveTitle,
  leaveMessage: 'The call goes on without you, unless you end it for everyone.',
  endForAll: 'End for everyone',
  willListenOnly: 'Without microphone access you can only listen.',
  listenOnly: 'You joined as a listener.',
  cameraUnavailable: 'We can’t access your camera.',
  openSettings: 'Open Settings',
  youAreMuted: 'An organiser muted you. Raise your hand to speak.',
  audioPaused: 'Sound is off.',
  playAudio: 'Tap to listen',
  participants: 'Participants',
  admin: 'Organiser',
  handRaised: 'Hand raised',
  mutedByAdmin: 'Muted by an organiser',
  microphoneOn: 'Microphone on',
  microphoneOff: 'Microphone off',
  talking: 'Speaking',
  participantOptions: name => `Options for ${name}`,
  mute: 'Mute',
  unmute: 'Allow to speak',
  remove: 'Remove from call',
  confirmRemove: 'Remove',
  removeMessage: 'Once removed, they can’t rejoin this call.',
  actionFailed: 'That didn’t work. Try again.',
  unavailableTitle: 'Video calls are unavailable right now',
  unavailableMessage:
    'Try again in a little while. Until then, you can meet in the club chat.',
  unreachableTitle: 'We couldn’t connect to the call',
  unreachableMessage:
    'Check your connection. Some networks block video calls, so another network may help.',
  invalidTicketTitle: 'This link isn’t valid',
  invalidTicketMessage: 'Join the call from the Derkenar app.',
  closedTitle: 'You are no longer in the call',
  closedMessage: 'You can close this page.',
};

export default en;
