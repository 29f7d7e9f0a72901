import { createShoppingList } from '@/domain/shopping-list';
import { saveTreatment } from '@/domain/updates/household';
import { createLocalizer } from '@/i18n/localizer';

import { createPresetPack } from '../../../dev/samples/data-editor';
import { createHouseholdWithTenLitres } from '../../../test/builders';
import { formatShoppingText } from './shopping-labels';

const household = createHouseholdWithTenLitres();
household.editItem('home', 'food', { ...createPresetPack('nuts'), heldCount: 14 });
household.runUpdate(saveTreatment, { id: null, name: '<Insulin> & pens' });
const textLines = formatShoppingText(
  createShoppingList(household.getOverview().kits),
  createLocalizer('en', 'L')
).split('\n');

test('the shared text starts with its title, then water and food in whole packs', () => {
  expect(textLines.slice(0, 4)).toEqual([
    'Shopping list',
    '',
    '- Drinking water: 30 × 1.5 L (Home kit: 12 × 1.5 L · Go bag: 18 × 1.5 L)',
    '- No-cook food: 14 × 200 g (Nuts · 1,214 kcal each · Go bag)',
  ]);
});

test('a tick item has its count and its kits', () => {
  expect(textLines).toContain('- Torch: 2 (Home kit · Go bag)');
});

test('a treatment is counted in days, under its name as typed', () => {
  expect(textLines).toContain('- <Insulin> & pens: 6 days (Home kit: 3 days · Go bag: 3 days)');
});
