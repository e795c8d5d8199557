import type tr from '../tr/shelf';
import type {Translation} from '../types';

const shelf: Translation<typeof tr> = {
  title: 'My Shelf',
  otherTitle: 'Shelf',
  names: {read: 'Read', reading: 'Reading', want: 'Want to read'},
  otherNames: {read: 'Read', reading: 'Reading', want: 'Wants to read'},
  add: 'Add to shelf',
  finishDate: 'Finished on',
  remove: 'Take off shelf',
  removeTitle: 'Take this book off your shelf?',
  removeMessage:
    'Your rating, finish date and note are deleted. Your reviews stay.',
  searchPlaceholder: 'Search the shelf',
  closeSearch: 'Close search',
  layouts: {grid: 'Cover view', list: 'List view'},
  sorts: {
    recent: 'Most recent',
    finished: 'Last finished',
    rating: 'By rating',
    title: 'By title',
    author: 'By author',
  },
  page: 'p. {{page, number}}',
  empty: {
    read: 'Line up what you have read',
    reading: 'What are you reading?',
    want: 'What comes next?',
    message: 'Find a book in the Library and add it to your shelf.',
    openLibrary: 'Go to the Library',
    otherTitle: 'This shelf is empty',
    otherMessage: 'Have a look at their other shelves.',
    searchTitle: 'Not on this shelf',
    searchMessage: 'Check the other shelves or try another word.',
  },
  importBooks: 'Import your books',
  note: {
    title: 'Your note',
    add: 'Write yourself a note',
    private: 'Only you can see it.',
    placeholder: 'What stayed with you, what you underlined…',
    publish: 'Share as a review',
  },
  errors: {
    not_on_shelf: 'This book is no longer on your shelf.',
    edition_already_shelved: 'That edition is already on your shelf.',
    different_work: 'That is not an edition of the same work.',
  },
};

export default shelf;
