export const MAX_PHOTO_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY_PERCENT = 85;
export const PHOTO_MIME_TYPE = 'image/jpeg';

/**
 * A resized JPEG in the app's photo directory, kept until `deletePhoto`. It is safe to
 * persist: it holds no absolute path, because an iOS app update moves the app's container.
 */
export type LocalPhoto = {
  fileName: string;
  width: number;
  height: number;
};

export type PhotoPickResult =
  | {status: 'picked'; photos: LocalPhoto[]}
  | {status: 'cancelled'}
  | {status: 'denied'};

export type PhotoService = {
  /** Picks 1 to `selectionLimit` photos. Rejects when a photo cannot be decoded or stored. */
  pickFromGallery(selectionLimit: number): Promise<PhotoPickResult>;
  /** Requests the camera permission itself. Rejects when the device has no camera. */
  takePhoto(): Promise<PhotoPickResult>;
  /** Returns a URI for `<Image>`. It is valid for this process only; do not persist it. */
  getPhotoUri(photo: LocalPhoto): string;
  /** Succeeds when the file is already absent. */
  deletePhoto(photo: LocalPhoto): Promise<void>;
};
