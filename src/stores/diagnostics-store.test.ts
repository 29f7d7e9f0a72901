import { DIAGNOSTICS_KEY } from '@/services/storage/storage-keys';

import { launchStores, type LaunchedStores } from '../../test/launch-stores';

async function launchWithDiagnostics() {
  const stores = await launchStores();
  stores.actions.changeSettings({ diagnostics: true });
  await stores.getStorage().flush();
  return stores;
}

function listCodes({ getDiagnostics }: LaunchedStores) {
  return getDiagnostics().entries.map(({ code }) => code);
}

test('records nothing by default', async () => {
  const stores = await launchStores();
  stores.getDiagnostics().record('export.timedOut');
  expect(listCodes(stores)).toEqual([]);
  expect(stores.services.keyValueStorage.values.has(DIAGNOSTICS_KEY)).toBe(false);
});

test('keeps the last 200 codes across a relaunch', async () => {
  const { services, getDiagnostics } = await launchWithDiagnostics();
  const codes = Array.from({ length: 205 }, (_value, index) => `code.${index}`);
  for (const code of codes) getDiagnostics().record(code);
  expect(listCodes(await launchStores(services))).toEqual(codes.slice(5));
});

test('never stores free text', async () => {
  const stores = await launchWithDiagnostics();
  stores.getDiagnostics().record('Cannot save "Insulin for Anna"');
  expect(listCodes(stores)).toEqual(['diagnostics.invalidCode']);
});

test('turning diagnostics off clears the log', async () => {
  const stores = await launchWithDiagnostics();
  stores.getDiagnostics().record('export.timedOut');
  stores.actions.changeSettings({ diagnostics: false });
  expect(listCodes(stores)).toEqual([]);
  expect(stores.services.keyValueStorage.values.has(DIAGNOSTICS_KEY)).toBe(false);
});

test('ignores a corrupt log', async () => {
  const { services } = await launchWithDiagnostics();
  services.keyValueStorage.values.set(DIAGNOSTICS_KEY, '[{"time":');
  expect(listCodes(await launchStores(services))).toEqual([]);
});

test('records a full disk', async () => {
  const stores = await launchWithDiagnostics();
  stores.services.faults.fillDisk();
  stores.actions.completeOnboarding();
  await stores.getStorage().flush();
  expect(listCodes(stores)).toEqual(['storage.diskFull']);
});

test('shares the version, times and codes', async () => {
  const { services, getDiagnostics } = await launchWithDiagnostics();
  getDiagnostics().record('export.timedOut');
  await getDiagnostics().shareLog();
  expect(services.shareSheet.sharedTexts).toEqual([
    'Tideover 1.0.0\n2027-01-10T11:00:00.000Z export.timedOut',
  ]);
});
