import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { APP_NAME } from '@/constants/brand';
import { toCalendarDate } from '@/domain/calendar-date';

import type { FileDirectory, Files } from '../files/files';
import { getPhotoPath, listPhotoPaths } from '../photos/photo-paths';
import { EXPORTS_DIRECTORY } from '../storage/storage-paths';
import {
  MANIFEST_NAME,
  serializeManifest,
  type Manifest,
  type ReportProgress,
} from './backup-format';

export type WrittenArchive = {
  uri: string;
  fileName: string;
  /** Photo records that were left out because their file is missing. */
  missingPhotoCount: number;
};

type ZipWriter = {
  addEntry: (name: string, bytes: Uint8Array) => Promise<void>;
  finish: () => Promise<void>;
};

/** Appends each entry to the file at once, uncompressed, so that only one is ever in memory. */
function createZipWriter(directory: FileDirectory, path: string): ZipWriter {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function appendChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await directory.append(path, chunk);
  }

  return {
    addEntry: (name, bytes) => {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      return appendChunks();
    },
    finish: () => {
      zip.end();
      return appendChunks();
    },
  };
}

/** Writes a backup archive into the cache. When this rejects, no partial archive remains. */
export async function writeArchive(
  { privateDirectory, cacheDirectory }: Files,
  { createdAt, data }: Manifest,
  reportProgress: ReportProgress
): Promise<WrittenArchive> {
  const fileName = `${APP_NAME}-backup-${toCalendarDate(createdAt)}.zip`;
  const archivePath = `${EXPORTS_DIRECTORY}/${fileName}`;
  const docPhotos = data.docPhotos.filter(({ id }) => privateDirectory.exists(getPhotoPath(id)));
  const photoPaths = docPhotos
    .flatMap(({ id }) => listPhotoPaths(id))
    .filter((path) => privateDirectory.exists(path));

  await cacheDirectory.remove(archivePath);
  try {
    const writer = createZipWriter(cacheDirectory, archivePath);
    const manifestText = serializeManifest({ createdAt, data: { ...data, docPhotos } });
    await writer.addEntry(MANIFEST_NAME, strToU8(manifestText));
    for (const [index, path] of photoPaths.entries()) {
      await reportProgress(index / photoPaths.length);
      await writer.addEntry(path, await privateDirectory.readBytes(path));
    }
    await writer.finish();
    await reportProgress(1);
  } catch (error) {
    await cacheDirectory.remove(archivePath);
    throw error;
  }
  const missingPhotoCount = data.docPhotos.length - docPhotos.length;
  return { uri: cacheDirectory.getUri(archivePath), fileName, missingPhotoCount };
}
