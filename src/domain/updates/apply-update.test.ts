import { createSample } from '../../../dev/samples/create-sample';
import {
  createPremiumHousehold,
  NOW,
  openHousehold,
  requireValue,
  type TestHousehold,
} from '../../../test/builders';
import { savePet, saveTreatment } from './household';
import { saveMember } from './members';
import { addPhoto } from './photos';
import { savePlanEntry } from './plan';

const BABY = { id: null, name: '', category: 'baby' as const, specialNeeds: [], healthNote: '' };
const CONTACT = {
  id: null,
  kind: 'contact' as const,
  utilityKind: null,
  label: 'A',
  value: '1',
  detail: '',
};

const LIMIT_CASES: [string, number, (household: TestHousehold, index: number) => void][] = [
  ['treatments', 20, (household) => household.runUpdate(saveTreatment, { id: null, name: 'A' })],
  [
    'pets',
    20,
    (household) =>
      household.runUpdate(savePet, { id: null, name: 'A', species: 'cat', weightKg: 4 }),
  ],
  ['peoplePerCategory', 20, (household) => household.runUpdate(saveMember, BABY)],
  ['planEntries', 60, (household) => household.runUpdate(savePlanEntry, CONTACT)],
  [
    'photos',
    50,
    (household, index) =>
      household.runUpdate(addPhoto, { id: `p${index}`, fileUri: `photos/p${index}.jpg` }),
  ],
  [
    'specialNeeds',
    5,
    (household, index) => {
      const member = requireValue(household.getData().members[0]);
      household.runUpdate(saveMember, {
        ...member,
        specialNeeds: [...member.specialNeeds, `Need ${index}`],
      });
    },
  ],
];

test.each(LIMIT_CASES)(
  'the %s limit accepts %i and refuses one more',
  (limit, maxCount, addRecord) => {
    const household = createPremiumHousehold();
    for (let index = 0; index < maxCount; index++) addRecord(household, index);
    expect(() => addRecord(household, maxCount)).toThrow(`Exceeded limit "${limit}"`);
  }
);

describe('with 600 items', () => {
  const data = createSample('large', NOW);

  test('another item is refused', () => {
    expect(() => openHousehold(data).addItem('home', { name: 'Rope' })).toThrow(
      'Exceeded limit "items"'
    );
  });

  test('a treatment is refused, since it would generate items', () => {
    const addTreatment = () =>
      openHousehold(data).runUpdate(saveTreatment, { id: null, name: 'A' });
    expect(addTreatment).toThrow('Exceeded limit "items"');
  });
});
