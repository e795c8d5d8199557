import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '../context/ServicesContext';
import type {Photo} from '../services/api/generated/types.gen';
import {uploadPhoto} from '../services/api/uploadPhoto';
import type {LocalPhoto} from '../services/device/photos';

/**
 * Uploads one picked photo and then deletes its local file. A failure shows a
 * toast, whose retry also ends in `onUploaded`.
 */
export const usePhotoUpload = (onUploaded: (photo: Photo) => void) => {
  const {files, photos} = useServices();
  const [progress, setProgress] = useState(0);
  const {mutate, isPending} = useMutation({
    mutationFn: (localPhoto: LocalPhoto) =>
      uploadPhoto(files, localPhoto, {onProgress: setProgress}),
    onMutate: () => setProgress(0),
    onSuccess: (photo, localPhoto) => {
      onUploaded(photo);
      photos.deletePhoto(localPhoto);
    },
  });

  return {
    startUpload: (localPhoto: LocalPhoto) => mutate(localPhoto),
    isUploading: isPending,
    progress,
  };
};
