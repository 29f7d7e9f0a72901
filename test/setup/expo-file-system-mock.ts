// The part of expo-file-system that the app uses, over Node's file system, where a URI is a path.
// Like the library, it throws for a missing parent directory and for deleting a missing path.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'tideover-files-'));
afterAll(() => fs.rmSync(rootPath, { recursive: true }));

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = path.join(...segments.map((part) => (typeof part === 'string' ? part : part.uri)));
  }

  get name() {
    return path.basename(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isDirectory();
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

class File extends Entry {
  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isFile();
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  create = () => fs.writeFileSync(this.uri, '', { flag: 'wx' });
  write = (content: string) => fs.writeFileSync(this.uri, content);
  base64 = async () => fs.readFileSync(this.uri, 'base64');
  bytes = async () => new Uint8Array(fs.readFileSync(this.uri));

  async move(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    fs.renameSync(this.uri, target.uri);
    this.uri = target.uri;
  }

  open(mode: string) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

module.exports = {
  Directory,
  File,
  FileMode: { ReadOnly: 'r', Append: 'a', Truncate: 'w' },
  Paths: {
    document: new Directory(rootPath, 'Documents'),
    cache: new Directory(rootPath, 'Caches'),
  },
};
