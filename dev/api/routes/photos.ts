import {buildPhoto} from '../fixtures/photos';
import type {Routes} from '../types';

export const photosRoutes: Routes = {
  uploadMedia: ({records}) => {
    const photo = buildPhoto();
    records.photos.push(photo);
    return photo;
  },
};
