import { strFromU8 } from 'fflate';

import { RECORD_LIMITS } from '@/domain/limits';
import { saveTreatment, setDuration } from '@/domain/updates/household';
import { APP_DATA_KEY } from '@/services/storage/storage-keys';
import { BACKUP_COPY_PATH } from '@/services/storage/storage-paths';

import { createSample } from '../../dev/samples/create-sample';
import { NOW } from '../../test/builders';
import { launchStores } from '../../test/launch-stores';
import { launchWithData, listStoredNames } from '../../test/storage-harness';
import { createTestServices } from '../../test/test-services';

const data = createSample('premium', NOW);

describe('launch', () => {
  test('a first launch stores nothing', async () => {
    const { services, getStorage } = await launchStores();
    expect(getStorage()).toMatchObject({ status: 'ready', notice: null });
    expect(listStoredNames(services)).toEqual([]);
  });

  test('excludes the private directory from system backups', async () => {
    const { services } = await launchStores();
    expect(services.backupExclusion.excludedUris).toEqual(['file:///private/']);
  });

  test('removes cached PDFs and archives', async () => {
    const services = createTestServices();
    for (const path of ['Exports/a.zip', 'Print/a.pdf', 'DocumentPicker/a']) {
      await services.files.cacheDirectory.write(path, 'content');
    }
    await launchStores(services);
    expect(listStoredNames(services)).toEqual([]);
  });

  test('does not rewrite an unchanged document', async () => {
    const { services } = await launchWithData(data);
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    await launchStores(services);
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('save', () => {
  test('a change survives a relaunch', async () => {
    const { services, actions, getStorage, getData } = await launchWithData(data);
    actions.setDuration(9);
    await getStorage().flush();
    expect((await launchStores(services)).getData()).toEqual(getData());
  });

  test('the backup copy equals the primary copy', async () => {
    const { services, actions, getStorage } = await launchWithData(data);
    actions.setDuration(9);
    await getStorage().flush();
    expect(strFromU8(await services.files.privateDirectory.readBytes(BACKUP_COPY_PATH))).toBe(
      services.keyValueStorage.values.get(APP_DATA_KEY)
    );
  });

  test('a burst of changes is written once', async () => {
    const { services, actions, getStorage } = await launchWithData(data);
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    for (let days = 1; days <= 30; days += 1) actions.setDuration(days);
    await getStorage().flush();
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('a failure is reported until a retry succeeds', async () => {
    const { services, actions, getStorage } = await launchWithData(data);
    services.faults.fillDisk();
    actions.setDuration(9);
    expect(await getStorage().flush()).toBe(false);
    expect(getStorage().hasSaveFailed).toBe(true);

    services.faults.reset();
    expect(await getStorage().flush()).toBe(true);
    expect(getStorage().hasSaveFailed).toBe(false);
    expect((await launchStores(services)).getData().household.durationDays).toBe(9);
  });

  test('invalid data never replaces the stored copies', async () => {
    const { services, actions, getStorage } = await launchWithData(data);
    actions.setDuration(Number.NaN);
    expect(await getStorage().flush()).toBe(false);
    expect((await launchStores(services)).getData()).toEqual(data);
  });
});

describe('commitUpdate', () => {
  const draft = { id: null, name: 'Insulin' };

  test('stores exactly the data that it applies', async () => {
    const { services, getStorage, getData } = await launchWithData(data);
    expect(await getStorage().commitUpdate(saveTreatment, draft)).toBe(true);
    expect(getData().household.treatments.at(-1)?.name).toBe('Insulin');
    expect((await launchStores(services)).getData()).toEqual(getData());
  });

  test('changes nothing when the save fails', async () => {
    const { services, getStorage, getData } = await launchWithData(data);
    services.faults.fillDisk();
    expect(await getStorage().commitUpdate(setDuration, 9)).toBe(false);
    expect(getData()).toEqual(data);
    expect(getStorage().hasSaveFailed).toBe(false);
  });

  test('keeps a change made during the write', async () => {
    const { services, actions, getStorage } = await launchWithData(data);
    const { setItem } = services.keyValueStorage;
    jest.spyOn(services.keyValueStorage, 'setItem').mockImplementationOnce((key, value) => {
      actions.changeSettings({ unit: 'gal' });
      return setItem(key, value);
    });
    await getStorage().commitUpdate(setDuration, 9);
    await getStorage().flush();
    expect((await launchStores(services)).getData()).toMatchObject({
      settings: { unit: 'gal' },
      household: { durationDays: 9 },
    });
  });

  test('reports an exceeded limit', async () => {
    const { actions, getStorage, getApp } = await launchStores();
    for (let count = 0; count < RECORD_LIMITS.treatments; count += 1) actions.saveTreatment(draft);
    expect(await getStorage().commitUpdate(saveTreatment, draft)).toBe(false);
    expect(getApp().exceededLimit).toBe('treatments');
  });
});

describe('eraseAll', () => {
  test('removes every key and file', async () => {
    const { services, actions, getStorage, getDiagnostics } = await launchWithData(data);
    actions.changeSettings({ diagnostics: true });
    getDiagnostics().record('export.timedOut');
    await services.files.privateDirectory.write('unreadable/1-primary.txt', 'content');
    for (const name of ['Exports', 'Print', 'ImageManipulator', 'ImagePicker', 'DocumentPicker']) {
      await services.files.cacheDirectory.write(`${name}/file`, 'content');
    }
    expect(await getStorage().eraseAll()).toBe(true);
    await getStorage().flush();
    expect(listStoredNames(services)).toEqual([]);
  });

  test('leaves the data of a first launch', async () => {
    const { getStorage, getData } = await launchWithData(data);
    await getStorage().eraseAll();
    expect(getData()).toEqual((await launchStores()).getData());
  });

  test('cancels the reminders', async () => {
    const { services, getStorage } = await launchWithData(data);
    await services.notifications.schedule({ id: 'a', title: 'a', body: 'a', fireTime: NOW });
    await getStorage().eraseAll();
    expect(services.notifications.system.scheduled.size).toBe(0);
  });

  test('removes the data although the reminders cannot be cancelled', async () => {
    const { services, getStorage } = await launchWithData(data);
    jest.spyOn(services.notifications, 'cancelAll').mockRejectedValue(new Error('unavailable'));
    await getStorage().eraseAll();
    expect(listStoredNames(services)).toEqual([]);
  });

  test('data entered after a failed erase survives the next launch', async () => {
    const { services, actions, getStorage, getData } = await launchWithData(data);
    const removeItem = jest.spyOn(services.keyValueStorage, 'removeItem');
    removeItem.mockRejectedValue(new Error('EIO'));
    expect(await getStorage().eraseAll()).toBe(false);
    await getStorage().flush();
    removeItem.mockRestore();
    actions.completeOnboarding();
    await getStorage().flush();
    expect((await launchStores(services)).getData()).toEqual(getData());
  });
});
