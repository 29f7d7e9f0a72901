import type { DocPhoto } from '@/domain/schema';

import { getPhotoPath, getThumbnailPath } from '../photos/photo-paths';
import type { Services } from '../services';
import type { ReportProgress } from './backup-format';
import type { ValidArchive } from './read-archive';
import { readZipEntry } from './zip-reader';

/**
 * Writes the archive's photos beside the current ones, and returns their records. A photo whose id
 * is in use gets a new id, so no file of the current data changes. Until the records are stored,
 * the new files are orphans, which the next launch removes.
 */
export async function extractPhotos(
  { files: { privateDirectory }, createId }: Pick<Services, 'files' | 'createId'>,
  { file, photos }: ValidArchive,
  currentPhotos: readonly DocPhoto[],
  reportProgress: ReportProgress
): Promise<DocPhoto[]> {
  const records: DocPhoto[] = [];
  for (const { record, photoEntry, thumbnailEntry } of photos) {
    await reportProgress(records.length / photos.length);
    const id = currentPhotos.some((photo) => photo.id === record.id) ? createId() : record.id;
    await privateDirectory.write(getPhotoPath(id), await readZipEntry(file, photoEntry));
    await privateDirectory.write(getThumbnailPath(id), await readZipEntry(file, thumbnailEntry));
    records.push({ ...record, id, fileUri: getPhotoPath(id) });
  }
  await reportProgress(1);
  return records;
}
