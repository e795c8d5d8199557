import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {pickDocument} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

beforeEach(() => {
  pick.mockResolvedValue([
    {uri: 'content://1', name: 'Kitaplığım.csv', type: 'text/csv', size: 42},
  ]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/document'},
  ]);
});

it('returns a local copy under the original name', async () => {
  expect(await pickDocument()).toEqual({
    status: 'picked',
    document: {
      uri: 'file:///cache/document',
      name: 'Kitaplığım.csv',
      mimeType: 'text/csv',
      sizeBytes: 42,
    },
  });
});

it("filters by the platform's type identifiers", async () => {
  await pickDocument();

  const [options] = pick.mock.lastCall;
  expect(options.type).toContain(
    {ios: 'public.text', android: 'text/*'}[Platform.OS],
  );
});

it('supplies a name and MIME type when the provider has none', async () => {
  pick.mockResolvedValue([
    {uri: 'content://1', name: null, type: null, size: null},
  ]);

  const {document} = await pickDocument();

  expect(document).toMatchObject({
    name: 'document',
    mimeType: 'application/octet-stream',
  });
});

it('maps OPERATION_CANCELED to cancelled', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickDocument()).toEqual({status: 'cancelled'});
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(pickDocument()).rejects.toThrow('ENOSPC');
});
