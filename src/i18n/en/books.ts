import type tr from '../tr/books';
import type {Translation} from '../types';

const books: Translation<typeof tr> = {
  translatedBy: 'Translated by {{names}}',
  editionCount_one: '{{count, number}} edition',
  editionCount_other: '{{count, number}} editions',
  pageCount_one: '{{count, number}}\u00a0page',
  pageCount_other: '{{count, number}}\u00a0pages',
  pending: 'Awaiting approval',
  isbn: 'ISBN {{isbn}}',
  fromShelf: 'From your shelf',
  fields: {
    title: 'Title',
    originalTitle: 'Original title',
    authors: 'Author',
    translators: 'Translator',
    publisher: 'Publisher',
    year: 'Year',
    pages: 'Pages',
    isbn13: 'ISBN',
    description: 'Description',
  },
  form: {
    namesHint: 'Separate several names with commas.',
    isbnHint: 'It is on the back cover, above the barcode.',
    invalidIsbn: 'This ISBN is not valid. Check the digits again.',
  },
  search: {
    placeholder: 'Title, author, translator, ISBN',
    missingTitle: 'Not the book you are looking for?',
    emptyTitle: 'No book found — suggest it',
    emptyMessage:
      'Try another word, or suggest the book and put it on your shelf right away.',
  },
  picker: {
    title: 'Choose a book',
    emptyTitle: 'Which book?',
    emptyMessage: 'Just type its title, author or ISBN.',
  },
  collections: {
    popular: 'On the most shelves',
    following: 'From readers you follow',
    clubs: 'What clubs are reading',
    top_rated: 'Loved by readers',
    new: 'Newly added',
    emptyTitle: 'This shelf is still empty',
    emptyMessage: 'It fills up as readers add and rate books.',
  },
  contributor: {
    author: 'Author',
    translator: 'Translator',
    emptyTitle: 'No books in the Library',
    emptyMessage: 'If you know one of their books, you can suggest it.',
  },
  detail: {
    writeReview: 'Write review',
    noRatings: 'No ratings yet',
    firstRating: 'Be the first to rate it.',
    ratingCount_one: '{{count, number}} rating',
    ratingCount_other: '{{count, number}} ratings',
    starCount: '{{star}}-star ratings: {{ratingCount, number}}',
    about: 'About the book',
    facts: 'Details',
    pendingMessage:
      'It will appear in search once a moderator approves it. You can shelve it now.',
    rejected: 'Not added to the Library',
  },
  readers: {
    title: 'Readers you follow',
    one: '{{first}} read this',
    two: '{{first}} and {{second}} read this',
    several_one: '{{first}}, {{second}} and {{count, number}} other read this',
    several_other:
      '{{first}}, {{second}} and {{count, number}} others read this',
    many: '{{first}}, {{second}} and many others you follow read this',
  },
  editions: {
    title: 'Other editions and translations',
    switch: 'Switch edition',
    switchTitle: 'Which edition is yours?',
    switchMessage: 'Your rating, dates and note move to the one you choose.',
    switchPending: 'Available once your waiting changes are sent.',
    switched: 'Your shelf now has this edition',
    emptyTitle: 'No other editions',
    emptyMessage: 'The Library has only one edition of this book.',
  },
  reviews: {
    title: 'Reviews',
    edition: 'This edition',
    work: 'All editions',
    emptyTitle: 'No reviews yet',
    emptyMessage: 'If you have read it, have the first word.',
    writeFirst: 'Write the first review',
  },
  works: {
    join: 'Group with another work',
    joinPickerTitle: 'An edition of which work?',
    joinTitle: 'Group them as one work?',
    joinMessage:
      '“{{first}}” and “{{second}}” will appear together, with all their editions.',
    joinConfirm: 'Group',
    joined: 'Editions grouped',
    split: 'Split from the other editions',
    splitTitle: 'Split this edition off?',
    splitMessage:
      'It becomes a work of its own and will not be regrouped automatically.',
    splitConfirm: 'Split',
    splitDone: 'Edition split off',
  },
  suggestion: {
    title: 'Suggest a book',
    intro:
      'A moderator reviews your suggestion. You can shelve it without waiting.',
    submit: 'Send suggestion',
    created: 'Thank you, your suggestion is in',
    existing: 'This book is already on record',
  },
  scanner: {
    title: 'Scan a barcode',
    hint: 'Line up the barcode on the back cover.',
    searching: 'Looking up the book…',
    notIsbn: 'That is not a book barcode. Try one starting with 978 or 979.',
    torch: 'Light',
    permission: 'We need the camera to read the barcode. Nothing is recorded.',
    cameraErrorTitle: 'The camera did not start',
    cameraErrorMessage: 'Try again, or type the ISBN in the search field.',
  },
  errors: {},
};

export default books;
