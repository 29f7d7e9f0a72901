export type PhotoSource = 'camera' | 'gallery';

export type PickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'permissionDenied' | 'noCamera' };

/** Two JPEG files in the cache directory, without the original's metadata. */
export type EncodedPhoto = { photoUri: string; thumbnailUri: string };

/** Maximum length of the longer side, in pixels. 2,400 is about 200 dpi for an A4 page. */
export const MAX_PHOTO_SIDE = 2400;
export const MAX_THUMBNAIL_SIDE = 640;

export type PhotoPicker = {
  /** Asks for the camera permission on every call, so a change in the system settings applies. */
  pickPhoto: (source: PhotoSource) => Promise<PickResult>;
  /** Returns, once, the photo that was picked while Android had destroyed the app's activity. */
  getPendingPhotoUri: () => Promise<string | null>;
  encodePhoto: (uri: string) => Promise<EncodedPhoto>;
};
