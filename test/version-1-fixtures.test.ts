// The fixtures stand for data on users' phones. Never regenerate them: add a migration.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP_DATA_KEY } from '@/services/storage/storage-keys';

import { launchStores } from './launch-stores';
import { loadArchive, readPhotos } from './storage-harness';
import { createTestServices } from './test-services';

const documentText = readFileSync(join(__dirname, 'fixtures/app-data-v1.json'), 'utf8');
const archive = readFileSync(join(__dirname, 'fixtures/backup-v1.zip'));
const { household, members, pets, kits, items, planEntries, docPhotos } = JSON.parse(documentText);
const expectedRecords = { household, members, pets, kits, items, planEntries, docPhotos };

test('a stored document of schema version 1 loads', async () => {
  const services = createTestServices();
  services.keyValueStorage.values.set(APP_DATA_KEY, documentText);
  const { getData } = await launchStores(services);
  expect(getData()).toMatchObject({ ...expectedRecords, settings: { premium: true } });
});

test('a backup archive of version 1 loads with its photos', async () => {
  const stores = await launchStores();
  await loadArchive(stores, archive);
  expect(stores.getData()).toMatchObject(expectedRecords);
  expect(await readPhotos(stores)).toHaveLength(docPhotos.length * 2);
});
