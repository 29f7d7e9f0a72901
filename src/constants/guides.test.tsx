import { savePet, setPersonCount } from '@/domain/updates/household';
import { saveMember } from '@/domain/updates/members';

import { createSample } from '../../dev/samples/create-sample';
import { buyPremium } from '../../dev/samples/premium-sample';
import { NOW, openHousehold, requireValue } from '../../test/builders';
import { GENERAL_GUIDES, HAZARD_GUIDES } from './guides';

test('every related item exists in the home kit or the go bag', () => {
  const household = openHousehold(createSample('family', NOW));
  household.runUpdate(setPersonCount, { category: 'baby', count: 1 });
  buyPremium(household);
  household.runUpdate(savePet, { id: null, name: 'Mia', species: 'cat', weightKg: 4 });
  household.runUpdate(saveMember, {
    ...requireValue(household.getData().members[0]),
    specialNeeds: ['Cane'],
  });
  const entries = [...household.getKit('home').entries, ...household.getKit('go').entries];
  const relatedKeys = [...HAZARD_GUIDES, ...GENERAL_GUIDES].flatMap((guide) => guide.relatedKeys);
  expect(entries.map(({ item }) => item.templateKey)).toEqual(expect.arrayContaining(relatedKeys));
});
