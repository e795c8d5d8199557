import type tr from '../tr/polls';
import type {Translation} from '../types';

const polls: Translation<typeof tr> = {
  start: 'Start a poll',
  vote: 'Vote',
  nominate: 'Nominate',
  withdraw: 'Withdraw your nomination: {{title}}',
  breakTie: 'Choose the winner',
  startReading: 'Start reading',
  createEvent: 'Create the meeting',
  winner: 'Winner',
  noOptions: 'No nominations yet. Add the first one.',
  voteCount_one: '{{count, number}} vote',
  voteCount_other: '{{count, number}} votes',
  voterCount_one: '{{count, number}} voter',
  voterCount_other: '{{count, number}} voters',
  closesAt: 'Closes {{date}}, {{time}}',
  closed: 'Poll closed',
  tied: 'A tie: an organiser decides',
  book: {
    isOpen: 'A book poll is open',
    name: 'Book',
    question: 'What shall we read next?',
    add: 'Add a book',
    voteHint: 'Tap one book to vote',
  },
  date: {
    isOpen: 'A date poll is open',
    name: 'Meeting date',
    question: 'When shall we meet?',
    add: 'Add a date',
    voteHint: 'Pick every date that suits you',
  },
  close: {
    action: 'Close now',
    title: 'Close the poll now?',
    message: 'Votes become final and the club is told the result.',
    confirm: 'Close the poll',
  },
  editor: {
    title: 'New poll',
    submit: 'Post in the chat',
    kind: 'What are you choosing?',
    question: 'Question',
    options: 'Options',
    meetingTime: 'Meeting',
    nominations: 'Let members nominate',
    nominationsHint: 'Each member adds up to three options.',
    closesAt: 'Closes',
    closesAtHint: 'Everyone can change their vote until then.',
    timeInPast: 'Choose a time in the future.',
    tooFewOptions: 'Add at least two options, or let members nominate.',
  },
  errors: {
    poll_closed: 'This poll has closed.',
    poll_full: 'This poll has no room for another option.',
    poll_not_tied: 'This poll has no tie to break.',
    nomination_limit_reached: 'You have used your nominations in this poll.',
    nomination_has_votes: 'A nomination that has votes cannot be withdrawn.',
  },
};

export default polls;
