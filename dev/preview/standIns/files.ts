import {
  UPLOAD_FIELD_NAME,
  type FileService,
  type TextFile,
} from '../../../src/services/device/files';
import {openFileChooser} from './openFileChooser';
import type {PhotoStore} from './photoStore';

const buildFormData = (blob: Blob | undefined, fileName: string) => {
  if (!blob) {
    throw new Error(`No stored file is named ${fileName}`);
  }
  const formData = new FormData();
  formData.append(
    UPLOAD_FIELD_NAME,
    new File([blob], fileName, {type: blob.type}),
  );
  return formData;
};

const downloadTextFile = async ({fileName, mimeType, content}: TextFile) => {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(
    new File([content], fileName, {type: mimeType}),
  );
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
};

export const createFiles = (photoStore: PhotoStore): FileService => {
  const filesByUri = new Map<string, File>();

  return {
    async pickDocument() {
      const [file] = await openFileChooser({
        accept: '.csv,.tsv,.txt,.xlsx',
        multiple: false,
      });
      if (!file) {
        return {status: 'cancelled'};
      }
      const uri = URL.createObjectURL(file);
      filesByUri.set(uri, file);
      return {
        status: 'picked',
        document: {
          uri,
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
        },
      };
    },
    buildPhotoFormData: ({fileName}) =>
      buildFormData(photoStore.getEntry(fileName)?.blob, fileName),
    buildDocumentFormData: ({uri, name}) =>
      buildFormData(filesByUri.get(uri), name),
    shareTextFile: downloadTextFile,
  };
};
