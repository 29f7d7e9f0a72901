import type { DocPhoto } from '@/domain/schema';

import type { Files } from '../files/files';
import { UNREADABLE_DIRECTORY } from '../storage/storage-paths';
import { getPhotoPath, getThumbnailPath, listPhotoPaths, PHOTO_DIRECTORY } from './photo-paths';
import type { EncodedPhoto } from './photo-picker';

// Where expo-image-picker and expo-image-manipulator leave their copies.
const PHOTO_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

export async function storePhotoFiles(
  { privateDirectory }: Files,
  photoId: string,
  { photoUri, thumbnailUri }: EncodedPhoto
): Promise<void> {
  await privateDirectory.moveFrom(photoUri, getPhotoPath(photoId));
  await privateDirectory.moveFrom(thumbnailUri, getThumbnailPath(photoId));
}

export async function removePhotoFiles(
  { privateDirectory }: Files,
  photoId: string
): Promise<void> {
  await Promise.all(listPhotoPaths(photoId).map((path) => privateDirectory.remove(path)));
}

/**
 * Removes every file in the photo directory that belongs to none of `photos`. Removes nothing while
 * unreadable data is kept, since that may hold the records of these files.
 */
export async function removeOrphanedFiles(
  { privateDirectory }: Files,
  photos: readonly DocPhoto[]
): Promise<void> {
  if (privateDirectory.list(UNREADABLE_DIRECTORY).length > 0) return;
  const referencedPaths = new Set(photos.flatMap(({ id }) => listPhotoPaths(id)));
  const orphanedPaths = privateDirectory
    .list(PHOTO_DIRECTORY)
    .map((name) => `${PHOTO_DIRECTORY}/${name}`)
    .filter((path) => !referencedPaths.has(path));
  await Promise.all(orphanedPaths.map((path) => privateDirectory.remove(path)));
}

export async function removeCachedCopies({ cacheDirectory }: Files): Promise<void> {
  await Promise.all(PHOTO_CACHE_DIRECTORIES.map((path) => cacheDirectory.remove(path)));
}
