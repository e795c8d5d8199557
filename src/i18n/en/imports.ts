import type tr from '../tr/imports';
import type {Translation} from '../types';

const imports: Translation<typeof tr> = {
  title: 'Import and export',
  recent: 'Recent imports',
  restart: 'Start a new import',
  noRows: 'No books in this group',
  bookCount_one: '{{count, number}} book',
  bookCount_other: '{{count, number}} books',
  file: {
    title: 'Bring your books',
    description:
      'Pick your Goodreads or StoryGraph export. Your shelves, ratings and dates come along.',
    pick: 'Choose a file',
    uploading: 'Uploading the file',
  },
  isbns: {
    title: 'Paste ISBNs',
    description: 'No file? The numbers are enough.',
    label: 'ISBN list',
    hint: 'One per line, or separated by commas.',
    required: 'Enter at least one ISBN.',
    shelf: 'Which shelf?',
    submit: 'Find the books',
  },
  export: {
    title: 'Export my shelf',
    description: 'A CSV file with your ratings and notes.',
  },
  help: {
    title: 'Where to get your file',
    goodreads: 'On the website: My Books › Import and export › Export Library',
    storyGraph: 'Manage Account › Export StoryGraph Library',
    limits: 'CSV or XLSX, up to 10 MB and 20,000 rows.',
  },
  states: {
    matching: 'Matching',
    awaiting_confirmation: 'Waiting for you',
    applying: 'Adding to your shelf',
    completed: 'Completed',
    failed: 'Interrupted',
  },
  progress: {
    matching: 'Looking for your books',
    applying: 'Filling your shelf',
    count: '{{processedCount, number}} / {{rowCount, number}}',
    message: 'No need to wait. You will find it under your recent imports.',
  },
  failure: {
    title: 'The import was interrupted',
    message:
      'Books that were added stay on your shelf. Import the same file again; none is added twice.',
  },
  preview: {
    title: 'Preview',
    notice: 'Nothing changes until you confirm.',
    confirm_one: 'Import {{count, number}} book',
    confirm_other: 'Import {{count, number}} books',
  },
  discard: {
    label: 'Delete the import',
    title: 'Delete this import?',
    message: 'Your choices here are deleted. Your shelf stays as it is.',
  },
  customShelves: {
    title: 'Where should these go?',
    unnamed: 'No shelf given',
  },
  statuses: {
    matched: 'Matched',
    uncertain: 'Uncertain',
    new: 'New',
    unreadable: 'Unreadable',
  },
  statusHints: {
    matched: 'We found these books in the Library.',
    uncertain: 'We marked the likeliest choice. Change it if you like.',
    new: 'These are not in the Library yet. They go on your shelf now, and moderators review them later.',
    unreadable: 'These rows are left out. You can fix them and import again.',
  },
  outcomes: {
    added: 'Added',
    updated: 'Updated',
    unchanged: 'Kept',
    skipped: 'Skipped',
  },
  result: {
    title: 'Import complete',
    added_one: '{{count, number}} book added to your shelf',
    added_other: '{{count, number}} books added to your shelf',
    nothingAdded: 'There were no new books to add',
    message: 'Nothing was posted. Any reviews are in your private notes.',
    openShelf: 'Go to my shelf',
  },
  row: {
    line: 'Line {{lineNumber}}',
    inFile: 'In your file',
    addAsNew: 'None of these, add mine',
    skip: 'None of these, skip this row',
    note: 'Private note',
    suggest: 'Suggest this book',
  },
  rowErrors: {
    malformed_row:
      'The columns are shifted. Look for an extra comma or an unclosed quote.',
    missing_title: 'This row has neither a title nor an ISBN.',
    missing_author: 'A new book needs an author.',
    text_too_long: 'The review or note is too long. Shorten it and try again.',
    invalid_isbn: 'The number in this row is not a valid ISBN.',
    rounded_isbn: 'A spreadsheet rounded the ISBN, so we could not use it.',
    unknown_isbn:
      'This ISBN is not in the Library. Add it with its title and author.',
    duplicate_row: 'This book appears earlier in the list.',
    invalid_number: 'The page number cannot be read.',
    invalid_rating: 'The rating must be a number from 0 to 5.',
    invalid_date:
      'The finish date is unreadable or in the future. Write it like 25.03.2024.',
    ambiguous_date:
      'Day and month cannot be told apart. Write the date like 25.03.2024.',
    partial_date: 'The date has no day, so the finish date stays empty.',
    rejected_book: 'This book was not accepted into the Library.',
    note_kept:
      'The note you wrote here was kept; the review in the file was not added.',
    unmapped_shelf: 'No shelf was chosen for this book.',
  },
  errors: {
    import_file_too_large:
      'The file is too large. The limit is 10 MB; split it and try again.',
    import_too_many_rows:
      'One import holds up to 20,000 rows. Split the file and try again.',
    import_file_unreadable:
      'We could not read this file. Save it as CSV or XLSX and try again.',
    import_column_missing:
      'We found no column named “Title” or “ISBN” in this file.',
    import_table_ambiguous:
      'The file has two columns for the same detail, or several tables. Remove one and try again.',
    import_empty: 'We found no rows to import.',
    import_state_conflict: 'This import cannot be changed now.',
  },
};

export default imports;
