import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

import {shareTextFile, sharing} from './sharing';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {writeFile: jest.fn()},
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {fileName: 'shelf.csv', mimeType: 'text/csv', content: 'Çalıkuşu'};

it('shares a link without failing on cancel', async () => {
  const link = {url: 'https://api.example/links/books/1', message: 'Çalıkuşu'};

  await sharing.shareLink(link);

  expect(Share.open).toHaveBeenLastCalledWith({...link, failOnCancel: false});
});

it('shares a text file by its URI and MIME type', async () => {
  await shareTextFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/shelf.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it.each([
  ['shelf.csv', '/cache/shelf.csv'],
  ['Mart #2 / 100%.ics', '/cache/Mart-2-100-.ics'],
  ['../shelf.csv', '/cache/..-shelf.csv'],
])('writes %s to %s', async (fileName, expectedPath) => {
  await shareTextFile({...FILE, fileName});

  expect(FileSystem.writeFile).toHaveBeenLastCalledWith(
    expectedPath,
    'Çalıkuşu',
    'utf8',
  );
});
