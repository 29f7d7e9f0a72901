import { createSample } from '../../dev/samples/create-sample';
import { createPresetPack } from '../../dev/samples/data-editor';
import { NOW, openHousehold, removePremium } from '../../test/builders';
import { applyEntitlement } from './entitlement';
import { setDuration } from './updates/household';
import { setTicked } from './updates/items';
import { grantPremium } from './updates/purchase';

function createPremiumData() {
  const household = openHousehold(createSample('premium', NOW));
  household.runUpdate(setDuration, 14);
  household.addItem('home', createPresetPack('wetPetFood'), 'petFood');
  return household.getData();
}

const premiumData = createPremiumData();
const freeData = applyEntitlement(removePremium(premiumData));

test('with premium the stored data is returned as it is', () => {
  expect(applyEntitlement(premiumData)).toBe(premiumData);
});

describe('without premium', () => {
  test('only the home kit and the go bag remain', () => {
    expect(freeData.kits.map(({ type }) => type)).toEqual(['home', 'go']);
    expect(new Set(freeData.items.map(({ kitId }) => kitId)).size).toBe(2);
  });

  test('targets use the stored counts, 3 days and no pets', () => {
    const household = openHousehold(removePremium(premiumData));
    expect(household.getEntry('home', 'water').target?.amount).toBe(27_000);
  });

  test('members, pets, the plan, photos and reminders are omitted', () => {
    expect(freeData).toMatchObject({
      members: [],
      pets: [],
      planEntries: [],
      docPhotos: [],
      reminders: [],
    });
  });

  test('no item has a date or a note', () => {
    expect(freeData.items.filter(({ expiry, note }) => expiry !== null || note !== '')).toEqual([]);
  });

  test('special needs and pet food are omitted, with their sub-items', () => {
    const keys = freeData.items.flatMap(({ templateKey, presetKey }) => [templateKey, presetKey]);
    expect(keys.filter((key) => /pet|specialNeed/i.test(key ?? ''))).toEqual([]);
  });

  test('an update keeps the identity of every other item', () => {
    const household = openHousehold(removePremium(premiumData));
    const previousItems = new Set(household.getOverview().data.items);
    household.runUpdate(setTicked, { itemId: household.getItem('home', 'radio').id, ticked: true });
    expect(
      household.getOverview().data.items.filter((item) => !previousItems.has(item))
    ).toHaveLength(1);
  });

  test('premium data survives edits and returns on Restore', () => {
    const household = openHousehold(removePremium(premiumData));
    household.editItem('home', 'water', { heldCount: 6 });
    household.runUpdate(grantPremium, {
      productId: 'premium',
      transactionId: 'sample',
      restoredAt: null,
    });
    expect(household.getOverview().data).toEqual(premiumData);
  });
});
