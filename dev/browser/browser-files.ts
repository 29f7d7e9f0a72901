import type { FileDirectory, Files } from '@/services/files/files';

import { createFakeFiles } from '../fakes/fake-files';
import { openFileDatabase } from './browser-file-database';

const MIME_TYPES: Record<string, string> = {
  html: 'text/html',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/**
 * The in-memory files, with the private directory mirrored to IndexedDB when `isPersistent`. A
 * file's URI is an object URL whose fragment is the in-memory URI, so that images load it and it
 * ends in the file's name.
 */
export async function createBrowserFiles({
  isPersistent,
}: {
  isPersistent: boolean;
}): Promise<Files> {
  const { contents, privateDirectory, cacheDirectory } = createFakeFiles();
  const database = isPersistent ? await openFileDatabase() : null;
  const objectUrls = new WeakMap<Uint8Array, string>();
  for (const { uri, bytes } of (await database?.readAll()) ?? []) contents.set(uri, bytes);
  let persistedContents = new Map(contents);

  async function persistChanges(): Promise<void> {
    const privateEntries = [...contents].filter(([uri]) =>
      uri.startsWith(privateDirectory.getUri(''))
    );
    const changedRecords = privateEntries
      .filter(([uri, bytes]) => persistedContents.get(uri) !== bytes)
      .map(([uri, bytes]) => ({ uri, bytes }));
    const deletedUris = [...persistedContents.keys()].filter((uri) => !contents.has(uri));
    persistedContents = new Map(privateEntries);
    await database?.update(changedRecords, deletedUris);
  }

  function getBrowserUri(uri: string): string {
    const bytes = contents.get(uri);
    if (!bytes) return uri;
    const type = MIME_TYPES[uri.slice(uri.lastIndexOf('.') + 1)];
    const objectUrl =
      objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()], { type }));
    objectUrls.set(bytes, objectUrl);
    return `${objectUrl}#${uri}`;
  }

  // Writes do not wait for IndexedDB, so that a reload right after a tap finds the change.
  function mirrorDirectory(directory: FileDirectory): FileDirectory {
    return {
      ...directory,
      getUri: (path) => getBrowserUri(directory.getUri(path)),
      write: async (path, content) => {
        await directory.write(path, content);
        void persistChanges();
      },
      append: async (path, content) => {
        await directory.append(path, content);
        void persistChanges();
      },
      moveFrom: async (sourceUri, path) => {
        await directory.moveFrom(sourceUri.replace(/^blob:[^#]*#/, ''), path);
        void persistChanges();
      },
      remove: async (path) => {
        await directory.remove(path);
        await persistChanges();
      },
    };
  }

  return {
    privateDirectory: mirrorDirectory(privateDirectory),
    cacheDirectory: mirrorDirectory(cacheDirectory),
  };
}
