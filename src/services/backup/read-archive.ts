import type { DocPhoto } from '@/domain/schema';
import { sumBy } from '@/lib/collections';

import type { Files } from '../files/files';
import { getPhotoPath, getThumbnailPath } from '../photos/photo-paths';
import { PICKED_FILES_DIRECTORY } from '../storage/storage-paths';
import {
  MANIFEST_NAME,
  MAX_ARCHIVE_MEGABYTES,
  MAX_ENTRY_MEGABYTES,
  parseManifest,
  type Manifest,
  type ReportProgress,
} from './backup-format';
import { BackupRefusalError } from './backup-refusal';
import { listZipEntries, readZipEntry, type ZipEntry, type ZipFile } from './zip-reader';

const ARCHIVE_PATH = `${PICKED_FILES_DIRECTORY}/backup.zip`;
const BYTES_PER_MEGABYTE = 1_000_000;

export type ArchivedPhoto = { record: DocPhoto; photoEntry: ZipEntry; thumbnailEntry: ZipEntry };

/** An archive in the cache whose data and photos have all been checked. */
export type ValidArchive = Manifest & { file: ZipFile; photos: ArchivedPhoto[] };

function checkSize(byteCount: number, maxMegabytes: number): void {
  if (byteCount <= maxMegabytes * BYTES_PER_MEGABYTE) return;
  throw new BackupRefusalError('tooLarge', `${byteCount} bytes exceed ${maxMegabytes} MB`);
}

function checkDeclaredSizes(entries: readonly ZipEntry[]): void {
  const getSize = (entry: ZipEntry): number => Math.max(entry.compressedSize, entry.originalSize);
  for (const entry of entries) checkSize(getSize(entry), MAX_ENTRY_MEGABYTES);
  checkSize(sumBy(entries, getSize), MAX_ARCHIVE_MEGABYTES);
}

// An archive that was unpacked and packed again has a parent directory, and on Windows it can have
// backslashes, so entries are matched by their last path segment.
function getBaseName(path: string): string {
  return path.replace(/^.*[/\\]/, '');
}

function findEntry(entries: readonly ZipEntry[], path: string): ZipEntry | undefined {
  const baseName = getBaseName(path);
  return entries.find(({ name }) => name.endsWith(baseName) && getBaseName(name) === baseName);
}

function findPhoto(entries: readonly ZipEntry[], record: DocPhoto): ArchivedPhoto {
  const photoEntry = findEntry(entries, getPhotoPath(record.id));
  if (!photoEntry) throw new BackupRefusalError('damaged', `photo ${record.id} has no entry`);
  const thumbnailEntry = findEntry(entries, getThumbnailPath(record.id)) ?? photoEntry;
  return { record, photoEntry, thumbnailEntry };
}

/** Checks the picked file at `uri` in full. Throws `BackupRefusalError` for one that cannot load. */
export async function readArchive(
  { cacheDirectory }: Files,
  uri: string,
  reportProgress: ReportProgress
): Promise<ValidArchive> {
  const file = { directory: cacheDirectory, path: ARCHIVE_PATH };
  await cacheDirectory.moveFrom(uri, ARCHIVE_PATH);
  checkSize(cacheDirectory.getSize(ARCHIVE_PATH), MAX_ARCHIVE_MEGABYTES);

  const entries = await listZipEntries(file);
  const manifestEntry = findEntry(entries, MANIFEST_NAME);
  if (!manifestEntry) throw new BackupRefusalError('foreign', `${MANIFEST_NAME} is missing`);
  checkDeclaredSizes([manifestEntry]);
  const manifest = parseManifest(new TextDecoder().decode(await readZipEntry(file, manifestEntry)));

  const photos = manifest.data.docPhotos.map((record) => findPhoto(entries, record));
  const photoEntries = photos.flatMap((photo) => [photo.photoEntry, photo.thumbnailEntry]);
  checkDeclaredSizes(photoEntries);
  for (const [index, entry] of photoEntries.entries()) {
    await reportProgress(index / photoEntries.length);
    await readZipEntry(file, entry);
  }
  await reportProgress(1);
  return { ...manifest, file, photos };
}

export function removePickedArchive({ cacheDirectory }: Files): Promise<void> {
  return cacheDirectory.remove(ARCHIVE_PATH);
}
