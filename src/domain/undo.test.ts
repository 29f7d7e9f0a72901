import fc from 'fast-check';

import { createSample } from '../../dev/samples/create-sample';
import { appDataArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { NOW, openHousehold, requireValue, type TestHousehold } from '../../test/builders';
import { createShoppingList } from './shopping-list';
import { canRevertChange, diffData, revertChange } from './undo';
import { removeTreatment } from './updates/household';
import { deleteItem, setHeldCount, setHidden } from './updates/items';
import { deletePlanEntry } from './updates/plan';
import { markLineBought } from './updates/shopping';

const openSample = () => openHousehold(createSample('premium', NOW));

function recordChange(household: TestHousehold, runChange: () => void) {
  const dataBefore = household.getData();
  runChange();
  return diffData(dataBefore, household.getData());
}

test('a deleted item returns with its reminder on the original day', () => {
  const household = openSample();
  const { id } = household.addItem('home', { name: 'Flares', expiry: '2027-01-20' });
  const dataBefore = household.getData();
  const change = recordChange(household, () => household.runUpdate(deleteItem, id));
  const nextWeek = { now: new Date(2027, 0, 17), createId: () => 'unused' };
  expect(revertChange(household.getData(), change, nextWeek)).toEqual(dataBefore);
});

test('a deleted plan entry returns at its index', () => {
  const household = openSample();
  const { planEntries } = household.getData();
  const change = recordChange(household, () =>
    household.runUpdate(deletePlanEntry, requireValue(planEntries[2]).id)
  );
  household.runUpdate(revertChange, change);
  expect(household.getData().planEntries).toEqual(planEntries);
});

test('a later edit of another item is kept', () => {
  const household = openSample();
  const itemId = household.getItem('home', 'water').id;
  const change = recordChange(household, () =>
    household.runUpdate(setHeldCount, { itemId, heldCount: 0 })
  );
  household.editItem('home', 'radio', { ticked: true });
  expect(canRevertChange(household.getData(), change)).toBe(true);
  household.runUpdate(revertChange, change);
  expect([
    household.getItem('home', 'water').heldCount,
    household.getItem('home', 'radio').ticked,
  ]).toEqual([6, true]);
});

test('a change cannot be reverted after the same item was edited', () => {
  const household = openSample();
  const itemId = household.getItem('home', 'water').id;
  const change = recordChange(household, () =>
    household.runUpdate(setHeldCount, { itemId, heldCount: 0 })
  );
  household.runUpdate(setHeldCount, { itemId, heldCount: 2 });
  expect(canRevertChange(household.getData(), change)).toBe(false);
});

test('a deleted sub-item cannot return after its parent was removed', () => {
  const household = openSample();
  const { id } = household.addItem('home', { heldCount: 2 }, 'treatment');
  const change = recordChange(household, () => household.runUpdate(deleteItem, id));
  household.runUpdate(
    removeTreatment,
    requireValue(household.getItem('home', 'treatment').sourceId)
  );
  expect(canRevertChange(household.getData(), change)).toBe(false);
});

test('reverting a purchase, a hide or a delete restores the exact document', () => {
  fc.assert(
    fc.property(appDataArbitrary, fc.constantFrom('buy', 'hide', 'delete'), (data, action) => {
      const household = openHousehold(data);
      const { kits, data: visibleData } = household.getOverview();
      const itemId = requireValue(visibleData.items.at(-1)).id;
      const change = recordChange(household, () => {
        if (action === 'buy')
          household.runUpdate(markLineBought, requireValue(createShoppingList(kits)[0]));
        else if (action === 'hide')
          household.runUpdate(setHidden, { itemIds: [itemId], hidden: true });
        else household.runUpdate(deleteItem, itemId);
      });
      household.runUpdate(revertChange, change);
      expect(household.getData()).toEqual(data);
    }),
    PROPERTY_OPTIONS
  );
});
