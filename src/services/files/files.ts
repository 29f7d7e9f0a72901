/** A directory tree. Every `path` is relative to its root; writes create missing directories. */
export type FileDirectory = {
  /** A URI for images, the share sheet and other native modules. Never store it. */
  getUri: (path: string) => string;
  exists: (path: string) => boolean;
  /** Names of the entries directly inside `path`; empty when `path` is missing. */
  list: (path: string) => string[];
  /** Size of the file in bytes. */
  getSize: (path: string) => number;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Reads `length` bytes from `offset`, or fewer at the end of the file. */
  readRange: (path: string, offset: number, length: number) => Promise<Uint8Array>;
  readBase64: (path: string) => Promise<string>;
  write: (path: string, content: string | Uint8Array) => Promise<void>;
  append: (path: string, content: Uint8Array) => Promise<void>;
  /** Moves the file at `sourceUri` to `path`. Not atomic: an existing target is deleted first. */
  moveFrom: (sourceUri: string, path: string) => Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  remove: (path: string) => Promise<void>;
};

export type Files = {
  /** Persistent, and excluded from system backups. */
  privateDirectory: FileDirectory;
  /** The app's cache root, which native modules write to as well. */
  cacheDirectory: FileDirectory;
};
