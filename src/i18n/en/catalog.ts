import type tr from '../tr/catalog';
import type {Translation} from '../types';

const catalog: Translation<typeof tr> = {
  title: 'Catalogue',
  noIsbn: 'No ISBN',
  approve: 'Approve',
  reject: 'Reject',
  tabs: {
    books: 'Books',
    suggestions: 'Suggestions',
    corrections: 'Corrections',
  },
  statuses: {
    pending: 'Pending',
    rejected: 'Rejected',
  },
  search: {
    emptyTitle: 'No record found',
    emptyMessage: 'Try another spelling or the ISBN.',
  },
  suggestions: {
    emptyTitle: 'No suggestions waiting',
    emptyMessage: 'New books that readers suggest or import appear here.',
    shelfCount_one: 'On {{count, number}} shelf',
    shelfCount_other: 'On {{count, number}} shelves',
    clearSelection: 'Clear the selection',
    approveSelected: 'Approve these',
    rejectSelected: 'Reject these',
    approved_one: '{{count, number}} book added to the Library',
    approved_other: '{{count, number}} books added to the Library',
    rejected_one: '{{count, number}} suggestion rejected',
    rejected_other: '{{count, number}} suggestions rejected',
  },
  rejection: {
    title_one: 'Reject {{count, number}} suggestion',
    title_other: 'Reject {{count, number}} suggestions',
    reason: 'Reason',
    hint: 'The reader who suggested it sees this.',
    reasonLabels: {
      notFound: 'Not found',
      incomplete: 'Incomplete',
      notABook: 'Not a book',
    },
    reasons: {
      notFound: 'We could not find a record of this edition.',
      incomplete: 'The details were not enough to identify the book.',
      notABook: 'The Library lists only books.',
    },
  },
  corrections: {
    emptyTitle: 'No corrections waiting',
    emptyMessage: 'Corrections that readers send from book pages arrive here.',
    markFixed: 'Mark fixed',
    dismiss: 'Dismiss',
    noValue: '(empty)',
    changeLabel: '{{field}}. Now: {{currentText}}. Proposed: {{proposedText}}',
    applied: 'Correction applied',
    dismissed: 'Correction dismissed',
  },
  correctionForm: {
    title: 'Suggest a correction',
    introduction:
      'Change what is wrong or missing. It goes live once a moderator approves it.',
    note: 'Note to the moderator',
    noteHint: 'You can say where the information comes from.',
    sent: 'Thank you! Your correction is with the moderators.',
  },
  editor: {
    createTitle: 'New book',
    editTitle: 'Edit book',
    addCover: 'Add a cover',
    changeCover: 'Change the cover',
    coverHint: 'Without a photo, we draw the cover.',
  },
  merge: {
    saveFirst: 'Save your changes first.',
    action: 'Merge into another record',
    description: 'For an edition that was entered twice.',
    pickerTitle: 'Which record stays?',
    removed: 'Record to remove',
    kept: 'Record to keep',
    warning:
      'Shelves, ratings, reviews and events move to the record that stays. This cannot be undone.',
    confirm: 'Merge',
    pickAnother: 'Pick another record',
    done: 'Records merged',
  },
  errors: {
    isbn_taken:
      'Another record has this ISBN. If it is the same book, merge the two.',
    suggestion_already_decided:
      'Another moderator has already decided on this suggestion.',
    correction_empty: 'Change a detail or write a note.',
  },
};

export default catalog;
