import {UPLOAD_FIELD_NAME, type FileService} from '../services/device/files';
import {PHOTO_MIME_TYPE} from '../services/device/photos';
import {pickDocument} from './documentPicker';
import {getPhotoUri} from './photoDirectory';
import {shareTextFile} from './sharing';

// React Native's networking layer reads a part's bytes from its `uri`.
const buildFormData = (uri: string, name: string, type: string) => {
  const formData = new FormData();
  formData.append(UPLOAD_FIELD_NAME, {uri, name, type});
  return formData;
};

export const files: FileService = {
  pickDocument,
  buildPhotoFormData: photo =>
    buildFormData(getPhotoUri(photo), photo.fileName, PHOTO_MIME_TYPE),
  buildDocumentFormData: ({uri, name, mimeType}) =>
    buildFormData(uri, name, mimeType),
  shareTextFile,
};
