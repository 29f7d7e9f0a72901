import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';

import { parseAppData } from '@/domain/parse-app-data';
import { calculateReminderSchedule } from '@/domain/reminder-schedule';
import { createShoppingList } from '@/domain/shopping-list';
import { listPhotoPaths } from '@/services/photos/photo-paths';
import { createStores } from '@/stores/create-stores';

import { createDataEditor } from '../dev/samples/data-editor';
import { PROPERTY_OPTIONS } from './arbitraries';
import { launchStores } from './launch-stores';
import { createTestServices } from './test-services';
import { freeActionArbitrary, premiumActionArbitrary } from './user-action-arbitraries';

const UNDO_OPTIONS = { undoMessage: 'Changed' };

/** Resolves `task` while the fake timers run, then runs whatever it left pending. */
async function runTask(task) {
  await Promise.all([task, jest.runAllTimersAsync()]);
  await jest.runAllTimersAsync();
}

const getData = ({ stores }) => stores.appStore.getState().storedData;
const getOverview = ({ stores }) => stores.appStore.getState().overview;
const pickRecord = (records, index) => records[index % records.length];

function editData(phone, freeAction, premiumAction) {
  const data = getData(phone);
  const editor = createDataEditor(phone.services.getCurrentTime(), data, phone.services.createId());
  (data.settings.premium ? premiumAction : freeAction)(editor);
  phone.stores.appStore.getState().runUpdate(() => editor.getData(), undefined);
}

const INDEXED_STEPS = {
  deleteItem: (phone, index) => {
    const customItems = getOverview(phone).data.items.filter((item) => item.templateKey === null);
    const item = pickRecord(customItems, index);
    if (item) phone.stores.actions.deleteItem(item.id, UNDO_OPTIONS);
  },
  markBought: (phone, index) => {
    const line = pickRecord(createShoppingList(getOverview(phone).kits), index);
    if (line) phone.stores.actions.markLineBought(line, UNDO_OPTIONS);
  },
  undo: ({ stores }) => stores.appStore.getState().undo(),
  buyPremium: ({ stores }) => stores.purchaseStore.getState().buy(),
  importPhoto: (phone) =>
    getData(phone).settings.premium && phone.stores.photoStore.getState().importPhoto('gallery'),
  deletePhoto: (phone, index) => {
    const photo = pickRecord(getOverview(phone).data.docPhotos, index);
    return photo && phone.stores.photoStore.getState().deletePhoto(photo.id);
  },
  advanceClock: ({ services, stores }, index) => {
    services.setCurrentTime(addHours(services.getCurrentTime(), index % 1500));
    services.notifications.deliverDue(services.getCurrentTime());
    stores.appStore.getState().refreshToday();
    return stores.reminderStore.getState().refresh();
  },
  relaunch: async (phone) => {
    phone.stores = await launchStores(phone.services);
  },
  saveBackup: async (phone) => {
    const { services, stores } = phone;
    await stores.backupStore.getState().saveBackup();
    phone.archive = services.files.contents.get(services.shareSheet.sharedFiles.at(-1).uri);
  },
  loadBackup: async ({ services, stores, archive }) => {
    if (!archive) return;
    services.documentPicker.selectFile(archive);
    await stores.backupStore.getState().pickBackup();
    await stores.backupStore.getState().importBackup();
    expect(stores.backupStore.getState().step.name).toBe('loaded');
  },
};

async function eraseAndOnboard({ stores }) {
  await stores.storageStore.getState().eraseAll();
  stores.actions.completeOnboarding();
}

const stepArbitrary = fc.oneof(
  {
    weight: 30,
    arbitrary: fc
      .tuple(freeActionArbitrary, premiumActionArbitrary)
      .map((actions) => (phone) => editData(phone, ...actions)),
  },
  {
    weight: 25,
    arbitrary: fc.tuple(fc.constantFrom(...Object.values(INDEXED_STEPS)), fc.nat()).map(
      ([runStep, index]) =>
        (phone) =>
          runStep(phone, index)
    ),
  },
  { weight: 1, arbitrary: fc.constant(eraseAndOnboard) }
);

async function expectConsistentState(phone) {
  const { services } = phone;
  const data = getData(phone);
  // Validation includes the checks for orphan items.
  expect(parseAppData(data).status).toBe('valid');

  const reloadedStores = createStores(services);
  await reloadedStores.storageStore.getState().load();
  expect(getData({ stores: reloadedStores })).toEqual(data);

  const storedPhotoPaths = services.files.privateDirectory
    .list('photos')
    .map((name) => `photos/${name}`);
  const recordedPhotoPaths = data.docPhotos.flatMap(({ id }) => listPhotoPaths(id));
  expect(new Set(storedPhotoPaths)).toEqual(new Set(recordedPhotoPaths));

  const schedule = calculateReminderSchedule(getOverview(phone), services.getCurrentTime());
  const scheduled = [...services.notifications.system.scheduled.values()];
  expect(new Map(scheduled.map(({ id, fireTime }) => [id, fireTime]))).toEqual(
    new Map(schedule.map(({ reminder, fireTime }) => [reminder.id, fireTime]))
  );
}

beforeAll(() => jest.useFakeTimers());

test('storage, files and reminders match the data after every step of a random session', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 80, maxLength: 80 }), async (steps) => {
      const services = createTestServices();
      services.notifications.system.permission = { granted: true, canAskAgain: true };
      const phone = { services, stores: await launchStores(services), archive: null };
      phone.stores.actions.completeOnboarding();
      for (const runStep of steps) {
        await runTask(runStep(phone));
        await expectConsistentState(phone);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 12, endOnFailure: true }
  );
});
