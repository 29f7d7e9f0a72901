/** Relative to the private directory, as are the paths below. */
export const PHOTO_DIRECTORY = 'photos';

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.thumbnail.jpg`;
}

export function listPhotoPaths(photoId: string): string[] {
  return [getPhotoPath(photoId), getThumbnailPath(photoId)];
}
