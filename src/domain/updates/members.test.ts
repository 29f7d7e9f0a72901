import { buyPremium } from '../../../dev/samples/premium-sample';
import {
  createFreeHousehold,
  createPremiumHousehold,
  openHousehold,
  removePremium,
  requireValue,
  type TestHousehold,
} from '../../../test/builders';
import { listSurplusCategories, numberMembers } from '../people';
import { setPersonCount } from './household';
import { countAllMembers, removeMember, saveMember } from './members';
import { grantPremium } from './purchase';

const getFirstAdult = (household: TestHousehold) => requireValue(household.getData().members[0]);

describe('buying premium', () => {
  test('creates one unnamed member per counted person', () => {
    expect(numberMembers(createPremiumHousehold().getData().members)).toMatchObject([
      { category: 'adult', ordinal: 1, name: '' },
      { category: 'adult', ordinal: 2, name: '' },
      { category: 'child', ordinal: 1, name: '' },
    ]);
  });

  test('changes no target', () => {
    const household = createFreeHousehold();
    const listTargets = () => household.getKit('home').entries.map(({ target }) => target);
    const freeTargets = listTargets();
    buyPremium(household);
    expect(listTargets()).toEqual(freeTargets);
  });

  test('a second grant changes nothing', () => {
    const household = createPremiumHousehold();
    const data = household.getData();
    household.runUpdate(grantPremium, {
      productId: 'premium',
      transactionId: 'second',
      restoredAt: null,
    });
    expect(household.getData()).toBe(data);
  });
});

describe('member edits', () => {
  test('a new member raises the count', () => {
    const household = createPremiumHousehold();
    household.runUpdate(saveMember, {
      id: null,
      name: 'Leo',
      category: 'baby',
      specialNeeds: [],
      healthNote: '',
    });
    expect(household.getData().household.babies).toBe(1);
  });

  test('a changed category moves the count', () => {
    const household = createPremiumHousehold();
    household.runUpdate(saveMember, { ...getFirstAdult(household), category: 'child' });
    expect(household.getData().household).toMatchObject({ adults: 1, children: 2 });
  });

  test('the last adult cannot be removed', () => {
    const household = createPremiumHousehold();
    household.runUpdate(removeMember, getFirstAdult(household).id);
    household.runUpdate(removeMember, getFirstAdult(household).id);
    expect(household.getData()).toMatchObject({
      household: { adults: 1 },
      members: [{ category: 'adult' }, {}],
    });
  });

  test('the last adult cannot become a child', () => {
    const household = createPremiumHousehold();
    household.runUpdate(removeMember, getFirstAdult(household).id);
    household.runUpdate(saveMember, { ...getFirstAdult(household), category: 'child' });
    expect(getFirstAdult(household).category).toBe('adult');
  });
});

describe('restoring after the counts changed without premium', () => {
  function restoreWithAdults(count: number) {
    const household = openHousehold(removePremium(createPremiumHousehold().getData()));
    household.runUpdate(setPersonCount, { category: 'adult', count });
    buyPremium(household);
    return household;
  }

  test('an increase adds members', () => {
    expect(restoreWithAdults(4).getData().members).toHaveLength(5);
  });

  test('a decrease keeps every member and asks who left', () => {
    const data = restoreWithAdults(1).getData();
    expect([data.members.length, data.household.adults, listSurplusCategories(data)]).toEqual([
      3,
      1,
      ['adult'],
    ]);
  });

  test('removing the member who left keeps the lower count', () => {
    const household = restoreWithAdults(1);
    household.runUpdate(removeMember, getFirstAdult(household).id);
    expect([
      household.getData().household.adults,
      listSurplusCategories(household.getData()),
    ]).toEqual([1, []]);
  });

  test('answering that nobody left counts everyone again', () => {
    const household = restoreWithAdults(1);
    household.runUpdate(countAllMembers, undefined);
    expect(household.getData().household.adults).toBe(2);
  });
});
