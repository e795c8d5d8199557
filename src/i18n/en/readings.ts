import type tr from '../tr/readings';
import type {Translation} from '../types';

const readings: Translation<typeof tr> = {
  page: 'p. {{page}}',
  approximateHint:
    'Pages marked ~ come from another edition and are approximate in yours.',
  readingClubs: 'Clubs reading this book',
  card: {
    label: 'Reading together',
    visitorLabel: 'The club is reading',
    schedule: 'Schedule',
    nextCheckpoint: '{{page}} by {{date}}',
  },
  start: {
    title: 'What will you read together?',
    chooseBook: 'Choose a book',
    started: 'Now reading: {{title}}',
    replaceTitle: 'Move on to the new book?',
    replaceMessage:
      'The current reading ends and moves to the club’s history with its notes.',
    replace: 'Start the new book',
  },
  finish: {
    action: 'Finish the reading',
    title: 'Finish this reading?',
    message:
      'The book moves to the club’s history with its rating and notes. Notes keep opening for anyone who is still reading.',
  },
  delete: {
    action: 'Delete the reading',
    title: 'Delete this reading?',
    message:
      'Its schedule goes too, and it will not appear in the club’s history.',
  },
  progress: {
    title: 'Where are you?',
    update: 'Update your page',
    reread: 'Read again',
    bookmark: 'Your place',
    finished: 'You finished it',
    notStarted: 'Not started yet',
    page: 'Your page',
    private: 'Only you see your page.',
    addPages: 'Add {{step}} pages',
    lastPage: 'Last page',
    pastLastPage: 'The book is not that long.',
    pageCount: 'How many pages are in your copy?',
    pageCountHint:
      'The catalogue has no page count for this edition. Notes need it to open at the right page.',
    enterPageCount: 'Enter the page count',
    otherEdition: 'I am reading another edition',
    notesOpened_one: '{{count, number}} margin note opened',
    notesOpened_other: '{{count, number}} margin notes opened',
    readNotes: 'Read',
    finishTitle: 'You reached the last page',
    finishMessage: 'How was it? Rate it if you like.',
    markRead: 'Mark as read',
    notNow: 'Not now',
  },
  notes: {
    title: 'Margin notes',
    add: 'Leave a note',
    count_one: '{{count, number}} note',
    count_other: '{{count, number}} notes',
    distribution: 'Where notes gather in the book',
    youAreHere: 'You are here',
    emptyTitle: 'The margins are still blank',
    emptyMessage:
      'Leave the first note. The others read it when they reach its page.',
    eventHint: 'What you will talk about gathers here.',
  },
  reveal: {
    count_one: '{{count, number}} note is waiting ahead',
    count_other: '{{count, number}} notes are waiting ahead',
    hint: 'They open as you read.',
    opensAtPage: 'It opens when you get there.',
    action: 'Show anyway',
    title: 'Show the notes ahead?',
    message: 'They may give away pages that you have not read yet.',
    revealedTitle: 'The notes ahead are showing',
    revealedMessage: 'Your page has not changed.',
    hide: 'Hide them again',
  },
  note: {
    title: 'Margin note',
    notFoundTitle: 'This note is gone',
    redactedTitle: 'This note is ahead of your page',
  },
  menu: {
    note: {
      label: 'Note options',
      deleteTitle: 'Delete this note?',
      deleteMessage: 'Its replies go with it. This cannot be undone.',
    },
    note_reply: {
      label: 'Reply options',
      deleteTitle: 'Delete this reply?',
      deleteMessage: 'This cannot be undone.',
    },
  },
  replies: {
    title: 'Replies',
    action: 'Reply',
    count_one: '{{count, number}} reply',
    count_other: '{{count, number}} replies',
    input: 'Write a reply',
    editTitle: 'Edit reply',
    emptyTitle: 'No replies yet',
    emptyMessage: 'What did this page make you think?',
  },
  editor: {
    newTitle: 'New note',
    editTitle: 'Edit note',
    submit: 'Share the note',
    page: 'Page',
    pageHint: 'Members see your note when they reach this page.',
    text: 'Your note',
    textPlaceholder: 'What crossed your mind on this page?',
    quotation: 'Quotation',
    quotationPlaceholder: 'The lines that you underlined',
  },
  schedule: {
    title: 'Reading schedule',
    add: 'Add a checkpoint',
    newTitle: 'New checkpoint',
    editTitle: 'Edit checkpoint',
    delete: 'Delete the checkpoint',
    deleteTitle: 'Delete this checkpoint?',
    label: 'Label',
    labelPlaceholder: 'End of part one',
    date: 'Date',
    dateHint:
      'Anyone who is not there yet gets one reminder the evening before.',
    next: 'Up next',
    reached: 'Reached',
    reachedCount_one: '{{count, number}} member got here',
    reachedCount_other: '{{count, number}} members got here',
    privacy:
      'Your page stays with you. The club sees only how many have reached a checkpoint, and a club of fewer than three not even that.',
    emptyTitle: 'This reading has no schedule',
    emptyMessage: 'Everyone reads at their own pace.',
    emptyAdminMessage:
      'Add checkpoints if you want to agree on which page to reach by which day.',
  },
  history: {
    title: 'Reading history',
    rating_one: '{{average}} · {{count, number}} member',
    rating_other: '{{average}} · {{count, number}} members',
    emptyTitle: 'No book has been chosen yet',
    emptyMessage:
      'The books that you read together gather here with their ratings and notes.',
  },
  errors: {
    page_count_required: 'First enter how many pages your copy has.',
    reading_finished:
      'This reading is finished, so its schedule cannot change.',
    reading_has_notes:
      'A reading with notes cannot be deleted. You can finish it instead.',
    schedule_full: 'The schedule has no room for another checkpoint.',
  },
};

export default readings;
