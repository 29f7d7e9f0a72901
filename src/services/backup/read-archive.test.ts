import { strToU8, zipSync, type Zippable } from 'fflate';

import { createFakeFiles } from '../../../dev/fakes/fake-files';
import { createSample } from '../../../dev/samples/create-sample';
import { NOW } from '../../../test/builders';
import { listPhotoPaths } from '../photos/photo-paths';
import { MANIFEST_NAME, serializeManifest } from './backup-format';
import { readArchive } from './read-archive';

const data = createSample('premium', NOW);
const manifestText = serializeManifest({ createdAt: NOW, data });
const photoEntries = Object.fromEntries(
  data.docPhotos
    .flatMap(({ id }) => listPhotoPaths(id))
    .map((path) => [path, strToU8(`content of ${path}`)])
);
const entries = { [MANIFEST_NAME]: strToU8(manifestText), ...photoEntries };
const storedArchive = zipSync(entries, { level: 0 });

function zipWithManifest(text: string) {
  return zipSync({ ...entries, [MANIFEST_NAME]: strToU8(text) });
}

function zipWithRenamedEntries(rename: (name: string) => string, extraEntries: Zippable = {}) {
  const renamedEntries = Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]);
  return zipSync({ ...extraEntries, ...Object.fromEntries(renamedEntries.reverse()) });
}

/** Overwrites the 32-bit field at `fieldOffset` in the archive's last central header. */
function patchCentralHeader(fieldOffset: number, value: number) {
  const bytes = Buffer.from(zipSync(entries));
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

async function readBytes(bytes: Uint8Array, files = createFakeFiles()) {
  await files.cacheDirectory.write('picked (1).bin', bytes);
  return readArchive(files, files.cacheDirectory.getUri('picked (1).bin'), async () => undefined);
}

test.each([
  ['stored', storedArchive],
  ['deflated', zipSync(entries)],
  ['packed again with a parent directory', zipWithRenamedEntries((name) => `Säkerhet 2/${name}`)],
  ['packed again with backslashes', zipWithRenamedEntries((name) => name.replace('/', '\\'))],
  [
    'packed again by macOS',
    zipWithRenamedEntries((name) => `backup/${name}`, {
      [`__MACOSX/backup/._${MANIFEST_NAME}`]: strToU8('resource fork'),
      'backup/.DS_Store': strToU8('view options'),
    }),
  ],
  ['edited with a byte order mark', zipWithManifest(`\uFEFF${manifestText}\r\n`)],
])('accepts an archive that is %s', async (_name, bytes) => {
  const archive = await readBytes(bytes);
  expect(archive.data.items).toEqual(data.items);
  expect(archive.photos).toHaveLength(data.docPhotos.length);
});

test.each([
  ['an empty file', 'foreign', new Uint8Array()],
  ['a PDF', 'foreign', strToU8('%PDF-1.7')],
  ['the manifest alone', 'foreign', strToU8(manifestText)],
  ['another ZIP file', 'foreign', zipSync({ 'word/document.xml': strToU8('<xml/>') })],
  ['an archive without its photos', 'damaged', zipSync({ [MANIFEST_NAME]: strToU8(manifestText) })],
  ['an invalid manifest', 'damaged', zipWithManifest('{')],
  ['invalid data', 'damaged', zipWithManifest(manifestText.replace(/"adults":\d+/, '"adults":0'))],
  [
    'a path as a photo id',
    'damaged',
    zipWithManifest(manifestText.replaceAll(`"id":"${data.docPhotos[0]?.id}"`, '"id":"../a"')),
  ],
  ['a wrong CRC', 'damaged', patchCentralHeader(16, 1)],
  ['a declared size that is too small', 'damaged', patchCentralHeader(24, 5)],
  ['an encrypted entry', 'repacked', patchCentralHeader(8, 1)],
  ['a ZIP64 archive', 'repacked', storedArchive.slice().fill(0xff, -6, -2)],
  ['an oversized entry', 'tooLarge', patchCentralHeader(24, 20_000_001)],
  ['a newer format', 'newerVersion', zipWithManifest('{"formatVersion":2}')],
  [
    'a newer schema',
    'newerVersion',
    zipWithManifest(manifestText.replace('"schemaVersion":1', '"schemaVersion":2')),
  ],
])('refuses %s as %s', async (_name, refusalCause, bytes) => {
  await expect(readBytes(bytes)).rejects.toMatchObject({ refusalCause });
});

test.each([1, 21, 22, 23, 200, 5000])('refuses an archive cut short by %i bytes', async (count) => {
  await expect(readBytes(storedArchive.slice(0, -count))).rejects.toMatchObject({
    refusalCause: 'damaged',
  });
});

test('refuses an oversized file before reading it', async () => {
  const files = createFakeFiles();
  jest.spyOn(files.cacheDirectory, 'getSize').mockReturnValue(300_000_001);
  files.faults.failReads();
  await expect(readBytes(storedArchive, files)).rejects.toMatchObject({ refusalCause: 'tooLarge' });
});

test('an edited manifest cannot grant premium', async () => {
  const text = JSON.stringify({ formatVersion: 1, createdAt: NOW, data });
  expect((await readBytes(zipWithManifest(text))).data).toMatchObject({
    settings: { premium: false },
    purchase: null,
  });
});
