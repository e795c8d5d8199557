import {useEffect, useState} from 'react';

import {useServices} from '../../../context/ServicesContext';
import {useLatestRef} from '../../../hooks/useLatestRef';
import type {LocalPhoto} from '../../../services/device/photos';
import {isLocalPhoto, type DraftPhoto} from '../../../stores/draftStore';

/** On unmount, deletes the file of every photo that was ever in `photos`, except `retainedPhotos`. */
export const usePhotoCleanup = (
  photos: DraftPhoto[],
  retainedPhotos: DraftPhoto[],
): void => {
  const photoService = useServices().photos;
  const [photosByFileName] = useState(() => new Map<string, LocalPhoto>());
  const deleteFilesRef = useLatestRef(() => {
    for (const photo of retainedPhotos.filter(isLocalPhoto)) {
      photosByFileName.delete(photo.fileName);
    }
    photosByFileName.forEach(photo => photoService.deletePhoto(photo));
  });

  useEffect(() => {
    for (const photo of photos.filter(isLocalPhoto)) {
      photosByFileName.set(photo.fileName, photo);
    }
  }, [photos, photosByFileName]);

  useEffect(() => () => deleteFilesRef.current(), [deleteFilesRef]);
};
