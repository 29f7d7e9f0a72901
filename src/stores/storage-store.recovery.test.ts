import { strFromU8 } from 'fflate';

import { isOnboarded } from '@/domain/initial-data';
import { SCHEMA_VERSION } from '@/domain/schema';
import { APP_DATA_KEY } from '@/services/storage/storage-keys';
import {
  BACKUP_COPY_PATH,
  TEMPORARY_COPY_PATH,
  UNREADABLE_DIRECTORY,
} from '@/services/storage/storage-paths';

import { createSample } from '../../dev/samples/create-sample';
import { NOW } from '../../test/builders';
import { launchStores } from '../../test/launch-stores';
import { createTestServices, type TestServices } from '../../test/test-services';

const data = createSample('family', NOW);
const validText = JSON.stringify(data);
const olderText = JSON.stringify(createSample('empty', NOW));
const truncatedText = validText.slice(0, 500);
const newerText = JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 });

async function seedCopies(copies: { primary?: string; temporary?: string; backup?: string }) {
  const services = createTestServices();
  const { privateDirectory } = services.files;
  if (copies.primary !== undefined)
    services.keyValueStorage.values.set(APP_DATA_KEY, copies.primary);
  if (copies.temporary) await privateDirectory.write(TEMPORARY_COPY_PATH, copies.temporary);
  if (copies.backup) await privateDirectory.write(BACKUP_COPY_PATH, copies.backup);
  return services;
}

function snapshotStorage({ keyValueStorage, files }: TestServices) {
  return [new Map(keyValueStorage.values), new Map(files.contents)];
}

function readUnreadableFiles({ files: { privateDirectory } }: TestServices) {
  const names = privateDirectory.list(UNREADABLE_DIRECTORY);
  return Promise.all(
    names.map(async (name) =>
      strFromU8(await privateDirectory.readBytes(`${UNREADABLE_DIRECTORY}/${name}`))
    )
  );
}

test('the primary copy wins, with no notice', async () => {
  const services = await seedCopies({
    primary: validText,
    temporary: olderText,
    backup: olderText,
  });
  const { getData, getStorage } = await launchStores(services);
  expect(getData()).toEqual(data);
  expect(getStorage().notice).toBeNull();
});

test.each([
  ['truncated', { primary: truncatedText, backup: validText }],
  ['empty', { primary: '', backup: validText }],
  ['missing', { backup: validText }],
  ['inconsistent', { primary: JSON.stringify({ ...data, kits: [] }), backup: validText }],
  ['missing, and the temporary copy is newer', { temporary: validText, backup: olderText }],
  ['missing, and the temporary copy is partial', { temporary: truncatedText, backup: validText }],
])('loads a file and says so when the primary copy is %s', async (_name, copies) => {
  const { getData, getStorage } = await launchStores(await seedCopies(copies));
  expect(getData()).toEqual(data);
  expect(getStorage().notice).toBe('backupUsed');
});

test('loads the backup copy when only the primary copy has an I/O error', async () => {
  const services = await seedCopies({ primary: validText, backup: validText });
  services.faults.failAt(0);
  expect((await launchStores(services)).getData()).toEqual(data);
});

test('a recovery repairs the primary copy', async () => {
  const services = await seedCopies({ primary: truncatedText, backup: validText });
  await launchStores(services);
  expect(JSON.parse(services.keyValueStorage.values.get(APP_DATA_KEY) ?? '')).toEqual(data);
  expect((await launchStores(services)).getStorage().notice).toBeNull();
});

test('starts fresh and says so when no copy is valid', async () => {
  const services = await seedCopies({ primary: truncatedText, backup: 'garbage' });
  const { getData, getStorage } = await launchStores(services);
  expect(isOnboarded(getData())).toBe(false);
  expect(getStorage()).toMatchObject({ status: 'ready', notice: 'dataLost' });
});

test('keeps unreadable content through later saves and launches', async () => {
  const services = await seedCopies({ primary: truncatedText, backup: 'garbage' });
  const { actions, getStorage } = await launchStores(services);
  actions.completeOnboarding();
  await getStorage().flush();
  await launchStores(services);
  expect(await readUnreadableFiles(services)).toEqual([truncatedText, 'garbage']);
});

test('keeps unreadable content when the disk was full at launch', async () => {
  const services = await seedCopies({ primary: truncatedText });
  services.faults.fillDisk();
  const { actions, getStorage } = await launchStores(services);
  services.faults.reset();
  actions.completeOnboarding();
  await getStorage().flush();
  expect(await readUnreadableFiles(services)).toEqual([truncatedText]);
});

test('an interrupted first save is not reported as lost data', async () => {
  const { getStorage } = await launchStores(await seedCopies({ temporary: truncatedText }));
  expect(getStorage().notice).toBeNull();
});

test('a retry after a read failure loads the data', async () => {
  const services = await seedCopies({ primary: validText, backup: validText });
  services.faults.failReads();
  const { getData, getStorage } = await launchStores(services);
  services.faults.reset();
  await getStorage().load();
  expect(getStorage().status).toBe('ready');
  expect(getData()).toEqual(data);
});

test.each([
  ['readFailed', { primary: validText, backup: validText }],
  ['newerVersion', { primary: newerText, backup: validText }],
  ['newerVersion', { primary: truncatedText, backup: newerText }],
])('nothing is written in status %s', async (status, copies) => {
  const services = await seedCopies(copies);
  const expectedStorage = snapshotStorage(services);
  if (status === 'readFailed') services.faults.failReads();
  const { actions, getStorage } = await launchStores(services);
  actions.completeOnboarding();
  await getStorage().flush();
  await getStorage().eraseAll();
  expect(getStorage().status).toBe(status);
  expect(snapshotStorage(services)).toEqual(expectedStorage);
});
