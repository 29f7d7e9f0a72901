import { isOnboarded } from '@/domain/initial-data';
import { APP_DATA_KEY } from '@/services/storage/storage-keys';
import { BACKUP_COPY_PATH, TEMPORARY_COPY_PATH } from '@/services/storage/storage-paths';

import { createSample } from '../dev/samples/create-sample';
import { NOW } from './builders';
import { launchStores, type LaunchedStores } from './launch-stores';
import {
  launchWithData,
  listStoredNames,
  pickArchive,
  readPhotos,
  saveArchive,
} from './storage-harness';

const oldData = createSample('premium', NOW);
const newData = { ...oldData, household: { ...oldData.household, durationDays: 9 } };

/** Everything the user sees. Photo ids are left out, because a backup load can renew them. */
async function readState(stores: LaunchedStores) {
  const { docPhotos, ...data } = stores.getData();
  return { data, titles: docPhotos.map(({ title }) => title), photos: await readPhotos(stores) };
}

describe.each(['failAt', 'interruptAt'] as const)('%s each operation', (faultType) => {
  /** Runs `operate` once per storage operation, with a fault at that operation, then relaunches. */
  async function runWithEachFault<Result>(
    prepare: () => Promise<LaunchedStores>,
    operate: (stores: LaunchedStores) => Promise<Result>
  ) {
    const runs: { result: Result; after: LaunchedStores }[] = [];
    for (let hasTriggered = true; hasTriggered;) {
      const before = await prepare();
      const { faults } = before.services;
      faults[faultType](runs.length);
      const result = await operate(before);
      hasTriggered = faults.hasTriggered();
      faults.reset();
      runs.push({ result, after: await launchStores(before.services) });
    }
    expect(runs.length).toBeGreaterThan(3);
    return runs;
  }

  test('a save leaves the new data if it succeeded, and the old data if not', async () => {
    const runs = await runWithEachFault(
      () => launchWithData(oldData),
      ({ actions, getStorage }) => {
        actions.setDuration(9);
        return getStorage().flush();
      }
    );
    for (const { result: isSaved, after } of runs) {
      expect(after.getData()).toEqual(isSaved ? newData : oldData);
      expect(after.getStorage().notice).toBeNull();
    }
  });

  test('a save leaves a file to recover from', async () => {
    const runs = await runWithEachFault(
      () => launchWithData(oldData),
      async ({ services, actions, getStorage }) => {
        actions.setDuration(9);
        await getStorage().flush();
        services.keyValueStorage.values.set(APP_DATA_KEY, 'garbage');
      }
    );
    for (const { after } of runs) expect([oldData, newData]).toContainEqual(after.getData());
  });

  test('a recovery from the only copy never loses it', async () => {
    const runs = await runWithEachFault(
      async () => {
        const stores = await launchWithData(oldData);
        const { privateDirectory } = stores.services.files;
        stores.services.keyValueStorage.values.set(APP_DATA_KEY, 'garbage');
        await privateDirectory.moveFrom(
          privateDirectory.getUri(BACKUP_COPY_PATH),
          TEMPORARY_COPY_PATH
        );
        return stores;
      },
      ({ services }) => launchStores(services)
    );
    for (const { after } of runs) expect(after.getData()).toEqual(oldData);
  });

  test('an erase that has begun is complete after the next launch', async () => {
    const runs = await runWithEachFault(
      () => launchWithData(oldData),
      ({ getStorage }) => getStorage().eraseAll()
    );
    for (const { after } of runs) {
      expect(isOnboarded(after.getData())).toBe(false);
      expect(listStoredNames(after.services)).toEqual([]);
    }
  });

  test('a backup load leaves the new data and photos if it succeeded, and the old if not', async () => {
    const source = await launchWithData(newData, 'new');
    const archive = await saveArchive(source);
    const newState = await readState(source);
    const oldState = await readState(await launchWithData(oldData, 'old'));

    const runs = await runWithEachFault(
      () => launchWithData(oldData, 'old'),
      async (stores) => {
        await pickArchive(stores, archive);
        await stores.getBackup().importBackup();
        return stores.getBackup().step.name === 'loaded';
      }
    );
    for (const { result: isLoaded, after } of runs) {
      const state = await readState(after);
      expect(state).toEqual(isLoaded ? newState : oldState);
      expect(after.services.files.privateDirectory.list('photos')).toHaveLength(
        state.photos.length
      );
    }
  });
});
