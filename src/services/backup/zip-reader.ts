// fflate's streaming `Unzip` finds the end of a streamed entry by scanning for signatures, which
// JPEG data can contain, and it checks neither truncation nor CRCs. `unzipSync` needs the whole
// archive in memory. This reader takes each entry's position from the central directory instead.
// The offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import type { FileDirectory } from '../files/files';
import { BackupRefusalError } from './backup-refusal';

const LOCAL_HEADER = { signature: 'PK\x03\x04', size: 30 };
const CENTRAL_HEADER = { signature: 'PK\x01\x02', size: 46 };
const END_RECORD = { signature: 'PK\x05\x06', size: 22 };
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

export type ZipFile = { directory: FileDirectory; path: string };

export type ZipEntry = {
  name: string;
  flags: number;
  method: number;
  crc: number;
  compressedSize: number;
  originalSize: number;
  headerOffset: number;
};

function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readExactly(file: ZipFile, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.directory.getSize(file.path)) {
    throw new BackupRefusalError('damaged', `${length} bytes at offset ${offset} exceed the file`);
  }
  return file.directory.readRange(file.path, offset, length);
}

async function readEndRecord(file: ZipFile): Promise<DataView> {
  const fileSize = file.directory.getSize(file.path);
  const tailSize = Math.min(fileSize, END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = await readExactly(file, fileSize - tailSize, tailSize);
  const index = decodeLatin1(tail).lastIndexOf(END_RECORD.signature);
  if (index === -1 || index + END_RECORD.size > tailSize) {
    throw new BackupRefusalError('damaged', 'the end of central directory record is missing');
  }
  return createView(tail.subarray(index));
}

function parseCentralDirectory(bytes: Uint8Array, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let remainingBytes = bytes;
  while (entries.length < entryCount) {
    const hasSignature = decodeLatin1(remainingBytes.subarray(0, 4)) === CENTRAL_HEADER.signature;
    if (!hasSignature || remainingBytes.length < CENTRAL_HEADER.size) {
      throw new BackupRefusalError('damaged', `central header ${entries.length} is invalid`);
    }
    const header = createView(remainingBytes);
    const nameEnd = CENTRAL_HEADER.size + header.getUint16(28, true);
    entries.push({
      name: decodeLatin1(remainingBytes.subarray(CENTRAL_HEADER.size, nameEnd)),
      flags: header.getUint16(8, true),
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      compressedSize: header.getUint32(20, true),
      originalSize: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraAndCommentSize = header.getUint16(30, true) + header.getUint16(32, true);
    remainingBytes = remainingBytes.subarray(nameEnd + extraAndCommentSize);
  }
  return entries;
}

/** Lists the entries with their declared sizes, and inflates nothing. */
export async function listZipEntries(file: ZipFile): Promise<ZipEntry[]> {
  const firstBytes = await file.directory.readRange(file.path, 0, LOCAL_HEADER.signature.length);
  if (decodeLatin1(firstBytes) !== LOCAL_HEADER.signature) {
    throw new BackupRefusalError('foreign', 'the file does not start with a ZIP signature');
  }
  const endRecord = await readEndRecord(file);
  const directorySize = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  if (directoryOffset === ZIP64_PLACEHOLDER) {
    throw new BackupRefusalError('repacked', 'the archive uses ZIP64');
  }
  const directoryBytes = await readExactly(file, directoryOffset, directorySize);
  return parseCentralDirectory(directoryBytes, endRecord.getUint16(10, true));
}

// fflate exposes its CRC-32 only through its entry streams.
function calculateCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc;
}

function inflateEntry(bytes: Uint8Array, { name, originalSize }: ZipEntry): Uint8Array {
  try {
    // A given output buffer never grows, so a false declared size cannot exhaust the memory.
    return inflateSync(bytes, { out: new Uint8Array(originalSize) });
  } catch {
    throw new BackupRefusalError('damaged', `entry ${name} has invalid deflate data`);
  }
}

/** Returns the content of `entry`, checked against its CRC. The caller limits the entry's sizes. */
export async function readZipEntry(file: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  const { name, flags, method, headerOffset } = entry;
  if (flags & ENCRYPTED_FLAG || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new BackupRefusalError('repacked', `entry ${name} has flags ${flags}, method ${method}`);
  }
  const header = createView(await readExactly(file, headerOffset, LOCAL_HEADER.size));
  const headerSize = LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const storedBytes = await readExactly(file, headerOffset + headerSize, entry.compressedSize);
  const bytes = method === STORED_METHOD ? storedBytes : inflateEntry(storedBytes, entry);
  if (calculateCrc(bytes) !== entry.crc) {
    throw new BackupRefusalError('damaged', `entry ${name} does not match its CRC`);
  }
  return bytes;
}
