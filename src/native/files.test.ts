import {files} from './files';

jest.mock('./documentPicker', () => ({}));
jest.mock('./sharing', () => ({}));
jest.mock('./photoDirectory', () => ({
  getPhotoUri: photo => `file:///photos/${photo.fileName}`,
}));

const appendPart = jest.spyOn(FormData.prototype, 'append');

it('uploads a photo as a JPEG file part', () => {
  files.buildPhotoFormData({fileName: 'a.jpg', width: 1, height: 1});

  expect(appendPart).toHaveBeenLastCalledWith('file', {
    uri: 'file:///photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('uploads a document with its name and MIME type', () => {
  files.buildDocumentFormData({
    uri: 'file:///cache/document',
    name: 'shelf.csv',
    mimeType: 'text/csv',
    sizeBytes: 1,
  });

  expect(appendPart).toHaveBeenLastCalledWith('file', {
    uri: 'file:///cache/document',
    name: 'shelf.csv',
    type: 'text/csv',
  });
});
