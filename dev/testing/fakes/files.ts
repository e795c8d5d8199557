import {
  UPLOAD_FIELD_NAME,
  type DocumentPickResult,
  type PickedDocument,
  type TextFile,
} from '../../../src/services/device/files';
import type {LocalPhoto} from '../../../src/services/device/photos';

export const FAKE_DOCUMENT: PickedDocument = {
  uri: 'file:///documents/goodreads_library_export.csv',
  name: 'goodreads_library_export.csv',
  mimeType: 'text/csv',
  sizeBytes: 1024,
};

/** The upload field holds the file name, since the fakes store no bytes. */
const buildFormData = (fileName: string) => {
  const formData = new FormData();
  formData.append(UPLOAD_FIELD_NAME, fileName);
  return formData;
};

export const createFakeFiles = () => ({
  pickDocument: jest.fn(async (): Promise<DocumentPickResult> => ({
    status: 'picked',
    document: FAKE_DOCUMENT,
  })),
  buildPhotoFormData: (photo: LocalPhoto) => buildFormData(photo.fileName),
  buildDocumentFormData: (document: PickedDocument) =>
    buildFormData(document.name),
  shareTextFile: jest.fn(async (_file: TextFile) => {}),
});
