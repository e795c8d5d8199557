import {fireEvent, screen} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {api, renderApp} from '../../../dev/testing/renderApp';

const ISBN = '9789753638029';

const scanBarcodes = async (...barcodes: string[]) => {
  await renderApp({link: 'barcode-scanner'});
  for (const barcode of barcodes) {
    fireEvent(await screen.findByTestId('barcode-scanner'), 'scan', barcode);
  }
};

it('opens a known book after one lookup', async () => {
  const book = buildBook({isbn13: ISBN});
  api.records.books.push(book);

  await scanBarcodes(ISBN, ISBN);

  await screen.findByRole('heading', {name: book.title});
  expect(api.getRequests('searchBooks')).toHaveLength(1);
});

it('fills the suggestion form with an unknown ISBN', async () => {
  await scanBarcodes(ISBN);

  expect(await screen.findByDisplayValue(ISBN)).toBeOnTheScreen();
});

it('says that another product code is not a book barcode', async () => {
  await scanBarcodes('4006381333931');

  expect(await screen.findByText(/not a book barcode/)).toBeOnTheScreen();
});

it('links to Settings when the camera permission is denied', async () => {
  const {permissions} = await renderApp({link: 'library'});
  permissions.setStatus('camera', 'denied');

  fireEvent.press(await screen.findByRole('button', {name: 'Scan a barcode'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Open Settings'}));

  expect(permissions.openSettings).toHaveBeenCalled();
});
