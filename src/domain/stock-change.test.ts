import { createPremiumHousehold } from '../../test/builders';
import { isStockOnlyChange } from './stock-change';
import { setDuration } from './updates/household';

function classifyChange(applyChange) {
  const household = createPremiumHousehold();
  const previousData = household.getData();
  applyChange(household);
  return isStockOnlyChange(previousData, household.getData());
}

test.each([
  [{ heldCount: 4 }, true],
  [{ ticked: true }, true],
  [{ name: 'Head torch' }, false],
  [{ expiry: '2028-01-01' }, false],
])('editing %j is stock-only: %s', (changes, isExpected) => {
  expect(classifyChange((household) => household.editItem('home', 'torch', changes))).toBe(
    isExpected
  );
});

test('adding an item is not stock-only', () => {
  expect(classifyChange((household) => household.addItem('home', { name: 'Rope' }))).toBe(false);
});

test('a household change is not stock-only', () => {
  expect(classifyChange((household) => household.runUpdate(setDuration, 7))).toBe(false);
});
