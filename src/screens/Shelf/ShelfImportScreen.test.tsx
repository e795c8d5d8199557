import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {
  buildShelfImport,
  buildShelfImportRow,
} from '../../../dev/api/fixtures/imports';
import {FAKE_DOCUMENT} from '../../../dev/testing/fakes/files';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const NO_ROWS = {queued: 0, matched: 0, uncertain: 0, new: 0, unreadable: 0};

const openImport = async (shelfImport = buildShelfImport()) => {
  api.records.shelfImports.push(shelfImport);
  await renderApp({link: `shelf-import?importId=${shelfImport.id}`});
};

const openUncertainRow = async () => {
  const book = buildBook();
  api.records.shelfImportRows.push(
    buildShelfImportRow({status: 'uncertain', candidates: [book]}),
  );
  await openImport(
    buildShelfImport({statusCounts: {...NO_ROWS, uncertain: 1}}),
  );
  return book;
};

describe('starting an import', () => {
  it('uploads the picked file and shows the progress of matching', async () => {
    await renderApp({link: 'shelf-import'});

    await pressButton('Choose a file');

    expect(await screen.findByText('Looking for your books')).toBeOnTheScreen();
  });

  it('refuses a file over 10 MB without uploading it', async () => {
    const {files} = await renderApp({link: 'shelf-import'});
    files.pickDocument.mockResolvedValue({
      status: 'picked',
      document: {...FAKE_DOCUMENT, sizeBytes: 11_000_000},
    });

    await pressButton('Choose a file');

    expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
    expect(api.getRequests('createShelfImport')).toHaveLength(0);
  });

  it('says why the server refused the file', async () => {
    api.failRoute('createShelfImport', {
      status: 422,
      code: 'import_column_missing',
    });
    await renderApp({link: 'shelf-import'});

    await pressButton('Choose a file');

    expect(await screen.findByText(/no column named/)).toBeOnTheScreen();
  });

  it('sends pasted ISBNs with the chosen shelf', async () => {
    await renderApp({link: 'shelf-import'});
    await pressButton(/Paste ISBNs/);

    fireEvent.changeText(
      await screen.findByLabelText('ISBN list'),
      '9789753638029',
    );
    fireEvent.press(screen.getByRole('radio', {name: 'Want to read'}));
    await pressButton('Find the books');

    await screen.findByText('Looking for your books');
    expect(api.getRequests('createIsbnImport')[0]?.body).toEqual({
      text: '9789753638029',
      shelf: 'want',
    });
  });

  it('resumes an import that awaits confirmation', async () => {
    api.records.shelfImports.push(buildShelfImport());
    await renderApp({link: 'shelf-import'});

    await pressButton(/Waiting for you/);

    expect(await screen.findByText('Import 2 books')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('opens by itself when matching ends', async () => {
    const shelfImport = buildShelfImport({state: 'matching'});
    await openImport(shelfImport);
    await screen.findByText('Looking for your books');

    shelfImport.state = 'awaiting_confirmation';

    expect(await screen.findByText('Import 2 books')).toBeOnTheScreen();
  });

  it('sends the edition that the user picks', async () => {
    const book = await openUncertainRow();

    fireEvent.press(await screen.findByRole('radio', {name: /Madonna/}));

    await waitFor(() =>
      expect(api.getRequests('setShelfImportRowBook')[0]?.body).toEqual({
        bookId: book.id,
      }),
    );
  });

  it('shows the ISBN that tells a candidate from the row', async () => {
    const candidates = [buildBook({isbn13: '9789753638029'})];
    const row = buildShelfImportRow({status: 'uncertain', candidates});
    row.bookValues.isbn13 = '9789754589023';
    api.records.shelfImportRows.push(row);

    await openImport(
      buildShelfImport({statusCounts: {...NO_ROWS, uncertain: 1}}),
    );

    expect(
      await screen.findByRole('radio', {name: /ISBN 9789753638029/}),
    ).toBeOnTheScreen();
  });

  it('restores the previous choice when the server fails', async () => {
    api.failRoute('setShelfImportRowBook');
    await openUncertainRow();

    fireEvent.press(await screen.findByRole('radio', {name: /Madonna/}));

    await screen.findByText(/^(Retry|Try again)$/);
    expect(screen.getByRole('radio', {name: /None of these/})).toBeChecked();
  });

  it('confirms with the mapping of a custom shelf', async () => {
    await openImport(
      buildShelfImport({
        customShelves: [{name: 'did-not-finish', rowCount: 1}],
      }),
    );

    fireEvent.press(await screen.findByRole('radio', {name: 'Want to read'}));
    await pressButton('Import 2 books');

    await screen.findByText('Filling your shelf');
    expect(api.getRequests('confirmShelfImport')[0]?.body).toEqual({
      shelfMappings: [{name: 'did-not-finish', shelf: 'want'}],
    });
  });

  it('explains an unreadable row with its line', async () => {
    api.records.shelfImportRows.push(
      buildShelfImportRow({
        status: 'unreadable',
        errorCode: 'invalid_rating',
        lineNumber: 7,
      }),
    );

    await openImport(
      buildShelfImport({statusCounts: {...NO_ROWS, unreadable: 1}}),
    );

    expect(await screen.findByText('Line 7')).toBeOnTheScreen();
    expect(screen.getByText(/from 0 to 5/)).toBeOnTheScreen();
  });

  it('returns to the start after the import is deleted', async () => {
    await openImport();

    await pressButton('Delete the import');
    await pressButton('Delete');

    expect(
      await screen.findByRole('button', {name: 'Choose a file'}),
    ).toBeOnTheScreen();
  });
});

it('reports how many books a completed import added', async () => {
  const outcomeCounts = {added: 2, updated: 0, unchanged: 0, skipped: 0};

  await openImport(buildShelfImport({state: 'completed', outcomeCounts}));

  expect(
    await screen.findByText('2 books added to your shelf'),
  ).toBeOnTheScreen();
});

it('closes the import when it opens the shelf', async () => {
  await openImport(buildShelfImport({state: 'completed'}));

  await pressButton('Go to my shelf');

  await screen.findByRole('heading', {name: 'My Shelf'});
  expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
});

it('offers a new import after a failure', async () => {
  await openImport(buildShelfImport({state: 'failed'}));

  await pressButton('Start a new import');

  expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
});

it('shares the exported shelf as a CSV file that Excel reads as UTF-8', async () => {
  const {files} = await renderApp({link: 'shelf-import'});

  await pressButton(/Export my shelf/);

  await waitFor(() =>
    expect(files.shareTextFile).toHaveBeenCalledWith({
      fileName: 'derkenar-shelf.csv',
      mimeType: 'text/csv',
      content: '\ufeffTitle,Authors',
    }),
  );
});
