import { createBottlePack } from '../../dev/samples/data-editor';
import {
  createFreeHousehold,
  createPremiumHousehold,
  type TestHousehold,
} from '../../test/builders';
import { groupStockByLocation, listUsedLocations } from './locations';

function listGroups(household: TestHousehold) {
  return groupStockByLocation(household.getOverview().kits).map(({ location, stock }) => [
    location,
    stock.map(({ entry }) => entry.item.templateKey),
  ]);
}

test('used locations are distinct ignoring case, most used first', () => {
  const household = createFreeHousehold();
  household.editItem('home', 'water', { location: 'Cellar' });
  household.editItem('home', 'torch', { location: 'Hall' });
  household.editItem('home', 'radio', { location: 'hall' });
  expect(listUsedLocations(household.getData().items)).toEqual(['Hall', 'Cellar']);
});

describe('groupStockByLocation', () => {
  test('puts essentials first, among locations and within each', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'waterCanister', { ticked: true, location: 'Shed' });
    household.editItem('home', 'tinOpener', { ticked: true, location: 'Hall' });
    household.editItem('home', 'torch', { ticked: true, location: 'hall' });
    expect(listGroups(household)).toEqual([
      ['Hall', ['torch', 'tinOpener']],
      ['Shed', ['waterCanister']],
    ]);
  });

  test('lists a supply in each of its locations', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'water', { heldCount: 6, location: 'Cellar' });
    household.addItem('home', { ...createBottlePack(5), location: 'Cellar' });
    household.addItem('home', { ...createBottlePack(5), location: 'Kitchen' });
    expect(listGroups(household)).toEqual([
      ['Cellar', ['water', 'water']],
      ['Kitchen', ['water']],
    ]);
  });

  test('keeps expired stock', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'water', { heldCount: 6, location: 'Cellar', expiry: '2027-01-09' });
    expect(listGroups(household)).toEqual([['Cellar', ['water']]]);
  });

  test.each([
    ['not held', { heldCount: 0, location: 'Cellar' }],

    ['without a location', { heldCount: 6 }],
  ])('omits stock that is %s', (_description, fields) => {
    const household = createPremiumHousehold();
    household.editItem('home', 'water', fields);
    expect(listGroups(household)).toEqual([]);
  });
});
