import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileDirectory, Files } from './files';

function withHandle<Result>(
  file: File,
  mode: FileMode,
  operate: (handle: FileHandle) => Result
): Result {
  const handle = file.open(mode);
  try {
    return operate(handle);
  } finally {
    handle.close();
  }
}

// `File.move` changes the object's own URI, so every call creates its own objects.
function createPhoneDirectory(root: Directory): FileDirectory {
  const getFile = (path: string): File => new File(root, path);
  const getDirectory = (path: string): Directory => new Directory(root, path);

  function prepareTarget(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  // `exists` is false on a `Directory` whose path is a file, and the other way round.
  function getEntry(path: string): File | Directory {
    const directory = getDirectory(path);
    return directory.exists ? directory : getFile(path);
  }

  // A handle reports a full disk as an error. `File.write` can write too few bytes on Android, and
  // with `append` it raises an Objective-C exception on iOS.
  function writeBytes(path: string, mode: FileMode, bytes: Uint8Array): void {
    const file = prepareTarget(path);
    if (!file.exists) file.create();
    withHandle(file, mode, (handle) => handle.writeBytes(bytes));
  }

  return {
    getUri: (path) => (path === '' ? root.uri : getFile(path).uri),
    exists: (path) => getEntry(path).exists,
    list: (path) => {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    getSize: (path) => getFile(path).size,
    readBytes: async (path) => getFile(path).bytes(),
    readRange: async (path, offset, length) =>
      withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    readBase64: async (path) => getFile(path).base64(),
    write: async (path, content) => {
      if (typeof content === 'string') prepareTarget(path).write(content);
      else writeBytes(path, FileMode.Truncate, content);
    },
    append: async (path, content) => writeBytes(path, FileMode.Append, content),
    moveFrom: async (sourceUri, path) =>
      new File(sourceUri).move(prepareTarget(path), { overwrite: true }),
    remove: async (path) => {
      const entry = getEntry(path);
      if (entry.exists) entry.delete();
    },
  };
}

export function createPhoneFiles(): Files {
  return {
    privateDirectory: createPhoneDirectory(Paths.document),
    cacheDirectory: createPhoneDirectory(Paths.cache),
  };
}
