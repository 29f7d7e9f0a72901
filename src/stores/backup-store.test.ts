import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import type { AppData } from '@/domain/schema';
import { MANIFEST_NAME } from '@/services/backup/backup-format';
import { getPhotoPath, getThumbnailPath } from '@/services/photos/photo-paths';

import { createSample } from '../../dev/samples/create-sample';
import { appDataArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { createPremiumHousehold, NOW, requireValue, TODAY } from '../../test/builders';
import { launchStores } from '../../test/launch-stores';
import {
  launchWithData,
  listStoredNames,
  loadArchive,
  pickArchive,
  readPhotos,
  saveArchive,
} from '../../test/storage-harness';

const premiumData = createSample('premium', NOW);
const firstPhotoId = requireValue(premiumData.docPhotos[0]).id;

function omitPhoneFields(data: AppData) {
  const settings = { ...data.settings, premium: false, notificationPermissionRequested: false };
  return { ...data, settings, reminders: [], purchase: null, purchaseInProgress: false };
}

async function createArchive(data: AppData) {
  return saveArchive(await launchWithData(data));
}

// JPEG data can contain ZIP signatures, which a reader that scans for them mistakes for headers.
const photoArbitrary = fc
  .array(
    fc.oneof(fc.string(), fc.constantFrom('PK\x03\x04', 'PK\x07\x08', 'PK\x01\x02', 'PK\x05\x06'))
  )
  .map((parts) => parts.join(''));

test('save, erase and load give equal data and identical photos', async () => {
  const property = fc.asyncProperty(
    appDataArbitrary,
    fc.array(photoArbitrary, { maxLength: 3 }),
    async (generatedData, photoContents) => {
      const docPhotos = photoContents.map((_content, index) => ({
        id: `photo-${index}`,
        title: `Паспорт ${index}`,
        fileUri: getPhotoPath(`photo-${index}`),
        createdAt: TODAY,
      }));
      const data = { ...generatedData, docPhotos };
      const stores = await launchWithData(data);
      for (const [index, content] of photoContents.entries()) {
        await stores.services.files.privateDirectory.write(getPhotoPath(`photo-${index}`), content);
      }
      const expectedPhotos = await readPhotos(stores);

      const archive = await saveArchive(stores);
      await stores.getStorage().eraseAll();
      await loadArchive(stores, archive);

      const relaunched = await launchStores(stores.services);
      expect(relaunched.getData()).toEqual(omitPhoneFields(data));
      expect(await readPhotos(relaunched)).toEqual(expectedPhotos);
    }
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});

describe('saveBackup', () => {
  test('shares a ZIP file named after the date', async () => {
    const stores = await launchWithData(premiumData);
    await saveArchive(stores);
    expect(stores.services.shareSheet.sharedFiles).toMatchObject([
      { type: 'zip', uri: 'file:///cache/Exports/Tideover-backup-2027-01-10.zip' },
    ]);
  });

  test('the file holds no premium flag, purchase or reminders', async () => {
    const entries = unzipSync(await createArchive(premiumData));
    expect(strFromU8(requireValue(entries[MANIFEST_NAME]))).not.toMatch(
      /"(premium|purchase|purchaseInProgress|reminders)":/
    );
  });

  test('a second backup replaces the first', async () => {
    const stores = await launchWithData(premiumData);
    const firstArchive = await saveArchive(stores);
    expect(await saveArchive(stores)).toHaveLength(firstArchive.length);
  });

  test('a double tap shares once', async () => {
    const { services, getBackup } = await launchWithData(premiumData);
    await Promise.all([getBackup().saveBackup(), getBackup().saveBackup()]);
    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('leaves out a photo whose file is missing', async () => {
    const stores = await launchWithData(premiumData);
    await stores.services.files.privateDirectory.remove(getPhotoPath(firstPhotoId));
    const archive = await saveArchive(stores);
    expect(stores.getBackup().step).toEqual({ name: 'shared', missingPhotoCount: 1 });
    await loadArchive(stores, archive);
    expect(stores.getData().docPhotos).toHaveLength(premiumData.docPhotos.length - 1);
  });

  test('a missing thumbnail is replaced by its photo', async () => {
    const stores = await launchWithData(premiumData);
    await stores.services.files.privateDirectory.remove(getThumbnailPath(firstPhotoId));
    await loadArchive(stores, await saveArchive(stores));
    const [photo, thumbnail] = await readPhotos(stores);
    expect(thumbnail).toEqual(photo);
  });

  test('a full disk is reported and leaves no partial file', async () => {
    const { services, getBackup } = await launchWithData(premiumData);
    services.faults.fillDisk();
    await getBackup().saveBackup();
    expect(getBackup().step).toEqual({ name: 'failed', failure: 'diskFull' });
    expect(services.files.cacheDirectory.list('Exports')).toEqual([]);
  });

  test('a reset cancels it before the share sheet opens', async () => {
    const { services, getBackup } = await launchWithData(premiumData);
    await Promise.all([getBackup().saveBackup(), getBackup().reset()]);
    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(services.files.cacheDirectory.list('Exports')).toEqual([]);
  });

  test('reports progress once per file', async () => {
    const { backupStore, getBackup } = await launchWithData(premiumData);
    const fractions = new Set<number | null>();
    backupStore.subscribe(({ progress }) => fractions.add(progress));
    await getBackup().saveBackup();
    expect([...fractions].filter(Boolean)).toHaveLength(premiumData.docPhotos.length * 2);
  });
});

describe('loading', () => {
  test('the review gives the date and contents', async () => {
    const stores = await launchStores();
    const step = await pickArchive(stores, await createArchive(premiumData));
    expect(step).toMatchObject({
      archive: { createdAt: NOW },
      contents: { photoCount: premiumData.docPhotos.length, hasPremiumData: true },
    });
  });

  test('a review that is reset leaves nothing stored', async () => {
    const stores = await launchStores();
    await pickArchive(stores, await createArchive(premiumData));
    await stores.getBackup().reset();
    expect(listStoredNames(stores.services)).toEqual([]);
  });

  test('a free household has no premium data to wait for', async () => {
    const step = await pickArchive(
      await launchStores(),
      await createArchive(createSample('family', NOW))
    );
    expect(step).toMatchObject({ contents: { hasPremiumData: false } });
  });

  test('cancelling the picker keeps the archive under review', async () => {
    const stores = await launchStores();
    await pickArchive(stores, await createArchive(premiumData));
    stores.services.documentPicker.selectFile(null);
    await stores.getBackup().pickBackup();
    await stores.getBackup().importBackup();
    expect(stores.getData().items).toEqual(premiumData.items);
  });

  test("keeps this phone's purchase and adds the missing members", async () => {
    const currentData = createPremiumHousehold().getData();
    const stores = await launchWithData(currentData);
    await loadArchive(stores, await createArchive(createSample('empty', NOW)));
    expect(stores.getData()).toMatchObject({
      settings: { premium: true },
      purchase: currentData.purchase,
      members: [{ category: 'adult' }, { category: 'adult' }, { category: 'child' }],
    });
  });

  test('rebuilds the reminders on a phone with premium', async () => {
    const stores = await launchWithData(createPremiumHousehold().getData());
    await loadArchive(stores, await createArchive(premiumData));
    expect(stores.getData().reminders).toEqual(premiumData.reminders);
  });

  test('withdraws an Undo offer for the replaced data', async () => {
    const stores = await launchWithData(premiumData);
    const entryId = requireValue(premiumData.planEntries[0]).id;
    stores.actions.deletePlanEntry(entryId, { undoMessage: 'Deleted' });
    await loadArchive(stores, await createArchive(createSample('empty', NOW)));
    expect(stores.getApp().undoOffer).toBeNull();
  });

  test('an unfinished erase does not remove the loaded photos', async () => {
    const stores = await launchWithData(premiumData);
    const expectedPhotos = await readPhotos(stores);
    const archive = await saveArchive(stores);
    const removeItem = jest.spyOn(stores.services.keyValueStorage, 'removeItem');
    removeItem.mockRejectedValue(new Error('EIO'));
    await stores.getStorage().eraseAll();
    await stores.getStorage().flush();
    removeItem.mockRestore();
    await loadArchive(stores, archive);
    expect(await readPhotos(stores)).toEqual(expectedPhotos);
  });

  test('removes the replaced photos', async () => {
    const stores = await launchWithData(premiumData);
    await loadArchive(stores, await createArchive(createSample('empty', NOW)));
    expect(stores.services.files.privateDirectory.list('photos')).toEqual([]);
  });
});
