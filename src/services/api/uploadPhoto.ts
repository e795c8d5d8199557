import type {FileService} from '../device/files';
import type {LocalPhoto} from '../device/photos';
import {buildUploadOptions} from './apiClient';
import {uploadMedia} from './generated/sdk.gen';
import type {Photo} from './generated/types.gen';

type UploadOptions = {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export const uploadPhoto = async (
  files: FileService,
  photo: LocalPhoto,
  {onProgress, signal}: UploadOptions = {},
): Promise<Photo> => {
  const options = buildUploadOptions(
    files.buildPhotoFormData(photo),
    onProgress,
  );
  return (await uploadMedia({...options, signal})).data;
};
