import { strFromU8, strToU8 } from 'fflate';

import type { FileDirectory, Files } from '@/services/files/files';

import { createFaultInjector, type FaultInjector } from './fault-injector';

type FileContents = Map<string, Uint8Array>;

export type FakeFiles = Files & {
  /** The bytes of every file in both directories, by URI. */
  contents: FileContents;
  faults: FaultInjector;
};

function concatenateBytes(head: Uint8Array, tail: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}

function createFakeDirectory(
  rootUri: string,
  contents: FileContents,
  faults: FaultInjector
): FileDirectory {
  const getUri = (path: string): string => `${rootUri}${path}`;
  const getDirectoryUri = (path: string): string => getUri(path === '' ? '' : `${path}/`);
  const listUris = (path: string): string[] =>
    [...contents.keys()].filter(
      (uri) => uri === getUri(path) || uri.startsWith(getDirectoryUri(path))
    );

  function getBytes(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`ENOENT (No such file or directory): ${uri}`);
    return bytes;
  }

  function readFile(path: string): Uint8Array {
    faults.checkOperation('read');
    return getBytes(getUri(path));
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    const uri = getUri(path);
    faults.checkOperation('write', () => contents.set(uri, bytes.slice(0, bytes.length >> 1)));
    contents.set(uri, bytes);
  }

  return {
    getUri,
    exists: (path) => listUris(path).length > 0,
    list: (path) => {
      const relativePaths = listUris(path).map((uri) => uri.slice(getDirectoryUri(path).length));
      return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, '')))];
    },
    getSize: (path) => getBytes(getUri(path)).length,
    readBytes: async (path) => readFile(path).slice(),
    readRange: async (path, offset, length) => readFile(path).slice(offset, offset + length),
    readBase64: async (path) => btoa(strFromU8(readFile(path), true)),
    write: async (path, content) =>
      writeFile(path, new Uint8Array(typeof content === 'string' ? strToU8(content) : content)),
    append: async (path, content) =>
      writeFile(path, concatenateBytes(contents.get(getUri(path)) ?? new Uint8Array(), content)),
    moveFrom: async (sourceUri, path) => {
      faults.checkOperation('move', () => contents.delete(getUri(path)));
      contents.delete(getUri(path));
      contents.set(getUri(path), getBytes(sourceUri));
      contents.delete(sourceUri);
    },
    remove: async (path) => {
      const uris = listUris(path);
      const deleteFirst = (count: number): void => {
        for (const uri of uris.slice(0, count)) contents.delete(uri);
      };
      faults.checkOperation('remove', () => deleteFirst(uris.length >> 1));
      deleteFirst(uris.length);
    },
  };
}

/** A failed write leaves half of the file, and a failed move has already deleted its target. */
export function createFakeFiles(faults: FaultInjector = createFaultInjector()): FakeFiles {
  const contents: FileContents = new Map();
  return {
    contents,
    faults,
    privateDirectory: createFakeDirectory('file:///private/', contents, faults),
    cacheDirectory: createFakeDirectory('file:///cache/', contents, faults),
  };
}
