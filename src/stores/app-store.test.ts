import { saveTreatment } from '@/domain/updates/household';
import { deleteItem, setHeldCount, setTicked } from '@/domain/updates/items';
import { completeOnboarding } from '@/domain/updates/settings';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createSample, type SampleName } from '../../dev/samples/create-sample';
import { NOW, openHousehold } from '../../test/builders';
import { createAppStore } from './app-store';

function createStore(sampleName?: SampleName) {
  const clock = { now: NOW };
  let idCount = 0;
  const store = createAppStore({
    device: createFakeDevice(['fi-FI']),
    getCurrentTime: () => clock.now,
    createId: () => `id-${++idCount}`,
  });
  if (sampleName) store.getState().replaceData(createSample(sampleName, NOW));
  const { getItem } = openHousehold(store.getState().storedData);
  return { ...store, clock, getItem };
}

test('a fresh store uses the device language and has no kits', () => {
  expect(createStore().getState().storedData).toMatchObject({
    settings: { language: 'fi' },
    kits: [],
  });
});

describe('runUpdate', () => {
  test('publishes the data and its overview in one notification', () => {
    const { getState, subscribe } = createStore();
    const kitCounts: number[][] = [];
    subscribe(({ storedData, overview }) =>
      kitCounts.push([storedData.kits.length, overview.kits.length])
    );
    getState().runUpdate(completeOnboarding, undefined);
    expect(kitCounts).toEqual([[4, 2]]);
  });

  test('an update that changes nothing notifies no subscriber', () => {
    const { getState, subscribe } = createStore('family');
    const listener = jest.fn();
    subscribe(listener);
    getState().runUpdate(completeOnboarding, undefined);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a refused update names the limit and changes nothing', () => {
    const { getState } = createStore('large');
    const { storedData } = getState();
    expect(getState().runUpdate(saveTreatment, { id: null, name: 'Insulin' })).toBe(false);
    expect(getState().exceededLimit).toBe('items');
    expect(getState().storedData).toBe(storedData);
  });
});

describe('undo', () => {
  function emptyWater() {
    const store = createStore('premium');
    const dataBefore = store.getState().storedData;
    const itemId = store.getItem('home', 'water').id;
    store.getState().runUpdate(setHeldCount, { itemId, heldCount: 0 }, { undoMessage: 'Emptied' });
    return { ...store, dataBefore, itemId };
  }

  test('restores the data and withdraws the offer', () => {
    const { getState, dataBefore } = emptyWater();
    getState().undo();
    expect(getState().storedData).toEqual(dataBefore);
    expect(getState().undoOffer).toBeNull();
  });

  test('the offer survives an edit of another item', () => {
    const { getState, getItem } = emptyWater();
    getState().runUpdate(setTicked, { itemId: getItem('home', 'radio').id, ticked: true });
    expect(getState().undoOffer?.message).toBe('Emptied');
  });

  test('the offer ends when the same item is edited', () => {
    const { getState, itemId } = emptyWater();
    getState().runUpdate(setHeldCount, { itemId, heldCount: 1 });
    expect(getState().undoOffer).toBeNull();
  });

  test('the offer ends when the document is replaced', () => {
    const { getState } = emptyWater();
    getState().replaceData(createSample('empty', NOW));
    expect(getState().undoOffer).toBeNull();
  });

  test('a dismissed offer reverts nothing', () => {
    const { getState } = emptyWater();
    const { storedData } = getState();
    getState().dismissUndoOffer();
    getState().undo();
    expect(getState().storedData).toBe(storedData);
  });

  test('a deferred reminder keeps its day when its item returns after midnight', () => {
    const { getState, clock } = createStore('premium');
    const { reminders } = getState().storedData;
    const expiredItemId = getState().overview.expiryReport.expired[0]?.item.id ?? '';
    getState().runUpdate(deleteItem, expiredItemId, { undoMessage: 'Deleted' });
    expect(getState().storedData.reminders).toHaveLength(reminders.length - 1);
    clock.now = new Date(2027, 0, 11, 0, 1);
    getState().undo();
    expect(getState().storedData.reminders).toEqual(reminders);
  });
});

describe('refreshToday', () => {
  test('stock expires at local midnight', () => {
    const { getState, clock } = createStore('premium');
    const countExpiredAt = (time: Date) => {
      clock.now = time;
      getState().refreshToday();
      return getState().overview.expiryReport.expired.length;
    };
    expect(countExpiredAt(new Date(2027, 0, 22, 23, 59))).toBe(1);
    expect(countExpiredAt(new Date(2027, 0, 23, 0, 0))).toBe(2);
  });

  test('keeps the overview within the same day', () => {
    const { getState, clock } = createStore('family');
    const { overview } = getState();
    clock.now = new Date(2027, 0, 10, 23, 59);
    getState().refreshToday();
    expect(getState().overview).toBe(overview);
  });
});
