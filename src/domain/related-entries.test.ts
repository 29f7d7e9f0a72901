import { createBottlePack } from '../../dev/samples/data-editor';
import {
  createFreeHousehold,
  createPremiumHousehold,
  TODAY,
  type TestHousehold,
} from '../../test/builders';
import type { TemplateKey } from './item-templates';
import { listRelatedEntries } from './related-entries';
import { saveTreatment } from './updates/household';

function listRelated(household: TestHousehold, templateKey: TemplateKey) {
  return listRelatedEntries(household.getOverview().kits, [templateKey], TODAY).map(
    ({ kit, locations }) => [kit.type, locations]
  );
}

test('a supply that no kit holds refers to the home kit', () => {
  expect(listRelated(createFreeHousehold(), 'torch')).toEqual([['home', []]]);
});

test('a supply that only the go bag holds refers to the go bag', () => {
  const household = createFreeHousehold();
  household.editItem('go', 'torch', { ticked: true, location: 'Side pocket' });
  expect(listRelated(household, 'torch')).toEqual([['go', ['Side pocket']]]);
});

test('the location of expired stock is omitted', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'water', { heldCount: 6, location: 'Cellar', expiry: '2027-01-01' });
  household.addItem('home', { ...createBottlePack(5), location: 'Kitchen' });
  expect(listRelated(household, 'water')).toEqual([['home', ['Kitchen']]]);
});

test('each treatment is listed once', () => {
  const household = createFreeHousehold();
  household.runUpdate(saveTreatment, { id: null, name: 'Insulin' });
  household.runUpdate(saveTreatment, { id: null, name: 'Inhaler' });
  expect(listRelated(household, 'treatment')).toHaveLength(2);
});

test('a supply that does not apply to the household is omitted', () => {
  expect(listRelated(createFreeHousehold(), 'nappies')).toEqual([]);
});
