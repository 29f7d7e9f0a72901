import { APP_DATA_KEY } from '@/services/storage/storage-keys';

import { createFakeBilling } from '../dev/fakes/fake-billing';
import { createSample } from '../dev/samples/create-sample';
import { seedStorage } from '../dev/seed-storage';
import { createFreeHousehold, createPremiumHousehold, NOW, removePremium } from './builders';
import { launchStores } from './launch-stores';
import { createTestServices } from './test-services';

async function launchWithData(data, overrides, fault) {
  const services = createTestServices(overrides);
  await seedStorage(services, data, fault);
  return launchStores(services);
}

const listPhotoFiles = ({ files }) => files.privateDirectory.list('photos');

beforeEach(() => jest.useFakeTimers());

test('photo files survive every launch after the data became unreadable', async () => {
  const { services } = await launchWithData(createSample('premium', NOW), {}, 'corrupt');
  await launchStores(services);
  expect(listPhotoFiles(services)).toHaveLength(6);
});

test('an erase keeps the marker of a payment that is still pending', async () => {
  const app = await launchWithData(createFreeHousehold().getData(), {
    billing: createFakeBilling('pending'),
  });
  await app.purchaseStore.getState().buy();
  await app.storageStore.getState().eraseAll();
  const storedData = JSON.parse(app.services.keyValueStorage.values.get(APP_DATA_KEY));
  expect(storedData).toMatchObject({ purchaseInProgress: true, kits: [] });
});

test('a photo that is picked while the data is erased is not kept', async () => {
  const app = await launchWithData(createPremiumHousehold().getData());
  const { photoPicker } = app.services;
  const { pickPhoto } = photoPicker;
  photoPicker.pickPhoto = async (source) => {
    await app.storageStore.getState().eraseAll();
    return pickPhoto(source);
  };
  expect(await app.photoStore.getState().importPhoto('gallery')).toEqual({ status: 'cancelled' });
  expect(listPhotoFiles(app.services)).toEqual([]);
});

test('unlocking data that has expiry dates asks for permission and schedules its reminders', async () => {
  const app = await launchWithData({
    ...removePremium(createSample('premium', NOW)),
    reminders: [],
  });
  await app.purchaseStore.getState().buy();
  await jest.runAllTimersAsync();
  expect(app.services.notifications.system.scheduled.size).toBe(7);
});

test('loading a backup on the same phone repeats no reminder that has fired', async () => {
  const { services, appStore, backupStore } = await launchWithData(createSample('premium', NOW));
  const { reminders } = appStore.getState().storedData;
  const runBackupStep = (name) =>
    Promise.all([backupStore.getState()[name](), jest.runAllTimersAsync()]);
  await runBackupStep('saveBackup');
  services.documentPicker.selectFile(
    services.files.contents.get(services.shareSheet.sharedFiles[0].uri)
  );
  services.setCurrentTime(new Date(2027, 0, 20, 12));
  await runBackupStep('pickBackup');
  await runBackupStep('importBackup');
  expect(backupStore.getState().step.name).toBe('loaded');
  expect(appStore.getState().storedData.reminders).toEqual(reminders);
});
