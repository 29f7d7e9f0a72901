import { RECORD_LIMITS } from '@/domain/limits';
import { getPhotoPath, listPhotoPaths } from '@/services/photos/photo-paths';
import { APP_DATA_KEY } from '@/services/storage/storage-keys';

import { seedStorage } from '../../dev/seed-storage';
import { createPremiumHousehold, removePremium } from '../../test/builders';
import { launchStores } from '../../test/launch-stores';
import { createTestServices } from '../../test/test-services';

async function launchPhotoStore(services) {
  const stores = await launchStores(services);
  return {
    ...stores,
    ...stores.photoStore.getState(),
    getPhotos: () => stores.getData().docPhotos,
  };
}

function createDataWithPhotos(photoCount) {
  const docPhotos = Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index}`,
    title: 'Passport',
    fileUri: getPhotoPath(`photo-${index}`),
    createdAt: '2027-01-10',
  }));
  return { ...createPremiumHousehold().getData(), docPhotos };
}

async function launchWithData(data = createDataWithPhotos(0)) {
  const services = createTestServices();
  await seedStorage(services, data);
  return launchPhotoStore(services);
}

/** Every JPEG in both directories is one of the two files of a record, and none is missing. */
function expectFilesToMatchRecords({ services: { files }, getPhotos }) {
  const expectedUris = getPhotos()
    .flatMap(({ id }) => listPhotoPaths(id))
    .map(files.privateDirectory.getUri);
  const actualUris = [...files.contents.keys()].filter((uri) => uri.endsWith('.jpg'));
  expect(actualUris.sort()).toEqual(expectedUris.sort());
}

describe('importPhoto', () => {
  test('stores the photo by relative path and leaves no cached copy', async () => {
    const app = await launchWithData();
    const { photoId } = await app.importPhoto('camera');
    expect(app.getPhotos()).toEqual([
      { id: photoId, title: '', fileUri: `photos/${photoId}.jpg`, createdAt: '2027-01-10' },
    ]);
    expectFilesToMatchRecords(app);
  });

  test.each(['cancelled', 'permissionDenied', 'noCamera'])(
    'adds nothing after %s',
    async (status) => {
      const app = await launchWithData();
      app.services.photoPicker.setOutcome(status);
      expect(await app.importPhoto('camera')).toEqual({ status });
      expect(app.getPhotos()).toEqual([]);
    }
  );

  test('reports a full disk and leaves no file', async () => {
    const app = await launchWithData();
    app.services.faults.fillDisk();
    expect(await app.importPhoto('gallery')).toEqual({ status: 'diskFull' });
    expectFilesToMatchRecords(app);
  });

  test('refuses the 51st photo before the picker opens', async () => {
    const app = await launchWithData(createDataWithPhotos(RECORD_LIMITS.photos));
    const pickPhoto = jest.spyOn(app.services.photoPicker, 'pickPhoto');
    await app.importPhoto('gallery');
    expect(pickPhoto).not.toHaveBeenCalled();
    expect(app.getApp().exceededLimit).toBe('photos');
  });

  test('is refused before the picker opens while an erase is unfinished', async () => {
    const app = await launchWithData();
    jest.spyOn(app.services.keyValueStorage, 'removeItem').mockRejectedValue(new Error('EIO'));
    await app.getStorage().eraseAll();
    const pickPhoto = jest.spyOn(app.services.photoPicker, 'pickPhoto');
    expect(await app.importPhoto('gallery')).toEqual({ status: 'saveFailed' });
    expect(pickPhoto).not.toHaveBeenCalled();
  });

  test('imports once after a double tap', async () => {
    const app = await launchWithData();
    await Promise.all([app.importPhoto('gallery'), app.importPhoto('gallery')]);
    expect(app.getPhotos()).toHaveLength(1);
  });

  test('saves pending changes before the picker opens', async () => {
    const app = await launchWithData(createDataWithPhotos(1));
    let storedText;
    app.services.photoPicker.pickPhoto = async () => {
      storedText = app.services.keyValueStorage.values.get(APP_DATA_KEY);
      return { status: 'cancelled' };
    };
    app.renamePhoto('photo-0', 'Driving licence');
    await app.importPhoto('camera');
    expect(storedText).toContain('Driving licence');
  });
});

describe.each(['failAt', 'interruptAt'])('%s each storage operation in turn', (faultMethod) => {
  /** Runs `runAction` once per operation, and checks the state that the next launch finds. */
  async function injectFaults(runAction) {
    for (let operationIndex = 0; ; operationIndex++) {
      const app = await launchWithData(createDataWithPhotos(1));
      app.services.faults[faultMethod](operationIndex);
      const expectedPhotoCount = await runAction(app);
      if (!app.services.faults.hasTriggered()) return operationIndex;
      app.services.faults.reset();
      const relaunchedApp = await launchPhotoStore(app.services);
      expect(relaunchedApp.getPhotos()).toHaveLength(expectedPhotoCount);
      expectFilesToMatchRecords(relaunchedApp);
    }
  }

  test('an import leaves records and files that match', async () => {
    const operationCount = await injectFaults(async (app) =>
      (await app.importPhoto('camera')).status === 'saved' ? 2 : 1
    );
    expect(operationCount).toBeGreaterThan(7);
  });

  test('a deletion leaves records and files that match', async () => {
    const operationCount = await injectFaults(async (app) =>
      (await app.deletePhoto('photo-0')) ? 0 : 1
    );
    expect(operationCount).toBeGreaterThan(3);
  });
});

describe('start', () => {
  test('saves the photo that was picked while Android had ended the app', async () => {
    const { services } = await launchWithData();
    await services.photoPicker.addPendingPhoto();
    const app = await launchPhotoStore(services);
    expect(app.getPhotos()).toHaveLength(1);
    expectFilesToMatchRecords(app);
  });

  test('keeps the photos that wait for premium to be restored', async () => {
    const app = await launchWithData(removePremium(createDataWithPhotos(1)));
    expect(app.services.files.privateDirectory.list('photos')).toHaveLength(2);
  });

  test.each(['backup', 'corrupt'])(
    'keeps files without a record when the storage is %s',
    async (state) => {
      const services = createTestServices();
      await seedStorage(services, createDataWithPhotos(0), state);
      await services.files.privateDirectory.write(getPhotoPath('unlisted'), 'jpeg');
      await launchPhotoStore(services);
      expect(services.files.privateDirectory.exists(getPhotoPath('unlisted'))).toBe(true);
    }
  );
});
