import fc from 'fast-check';

import { createBottlePack } from '../../dev/samples/data-editor';
import { appDataArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  createFreeHousehold,
  createPremiumHousehold,
  openHousehold,
  TODAY,
  type TestHousehold,
} from '../../test/builders';
import { calculateAutonomyHours, forecastAutonomyDrop, summarizeAutonomy } from './autonomy';
import { addCalendarDays } from './calendar-date';
import { savePet, setPersonCount } from './updates/household';
import { setHidden } from './updates/items';

const getAutonomy = (household: TestHousehold, today = TODAY) =>
  summarizeAutonomy(household.getKit('home', today));

function stockHomeKit(household: TestHousehold, bottleCount: number) {
  household.editItem('home', 'water', { heldCount: bottleCount });
  household.editItem('home', 'food', { heldCount: 100 });
  return household;
}

describe('calculateAutonomyHours', () => {
  const input = {
    heldWaterMl: 9000,
    dailyWaterMl: 9000,
    heldKcal: 99_000,
    dailyKcal: 5500,
    durationDays: 3,
  };

  test('9 L against 9 L a day is 24 h', () => {
    expect(calculateAutonomyHours(input)).toBe(24);
  });

  test('is capped at the duration', () => {
    expect(calculateAutonomyHours({ ...input, heldWaterMl: 90_000 })).toBe(72);
  });

  test.each(['dailyWaterMl', 'dailyKcal'])('is null when %s is 0', (field) => {
    expect(calculateAutonomyHours({ ...input, [field]: 0 })).toBeNull();
  });

  test('matches exact arithmetic', () => {
    const inputArbitrary = fc.record({
      heldWaterMl: fc.nat(2_000_000),
      dailyWaterMl: fc.integer({ min: 3000, max: 750_000 }),
      heldKcal: fc.nat(500_000),
      dailyKcal: fc.integer({ min: 2000, max: 86_000 }),
      durationDays: fc.integer({ min: 1, max: 30 }),
    });
    const divideHours = (held: number, daily: number) =>
      Number((BigInt(held) * 24n) / BigInt(daily));
    fc.assert(
      fc.property(inputArbitrary, (values) => {
        const waterHours = divideHours(values.heldWaterMl, values.dailyWaterMl);
        const foodHours = divideHours(values.heldKcal, values.dailyKcal);
        expect(calculateAutonomyHours(values)).toBe(
          Math.min(waterHours, foodHours, values.durationDays * 24)
        );
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('summarizeAutonomy', () => {
  test('19 L lasts 50 h, and water is marked as the limit', () => {
    const household = stockHomeKit(createFreeHousehold(), 6);
    household.addItem('home', { ...createBottlePack(5), heldCount: 2 });
    expect(getAutonomy(household)).toMatchObject({
      hours: 50,
      food: { hours: 72 },
      limitingSupply: 'water',
    });
  });

  test('food is marked when it runs out first', () => {
    const household = stockHomeKit(createFreeHousehold(), 18);
    household.editItem('home', 'food', { heldCount: 4 });
    expect(getAutonomy(household)).toMatchObject({ hours: 6, limitingSupply: 'food' });
  });

  test('neither is marked when both last the whole duration', () => {
    expect(getAutonomy(stockHomeKit(createFreeHousehold(), 18)).limitingSupply).toBeNull();
  });

  test('27 L lasts 54 h once a baby is added', () => {
    const household = stockHomeKit(createFreeHousehold(), 18);
    household.runUpdate(setPersonCount, { category: 'baby', count: 1 });
    expect(getAutonomy(household).water.hours).toBe(54);
  });

  test('15 × 1.5 L with a 36 kg dog lasts 50 h', () => {
    const household = stockHomeKit(createPremiumHousehold(), 15);
    household.runUpdate(savePet, { id: null, name: 'Bruno', species: 'dog', weightKg: 36 });
    expect(getAutonomy(household).hours).toBe(50);
  });

  test('pet food never feeds people', () => {
    const household = createPremiumHousehold();
    household.runUpdate(savePet, { id: null, name: 'Bruno', species: 'dog', weightKg: 25 });
    household.editItem('home', 'petFood', { heldCount: 5 });
    expect(getAutonomy(household).food.hours).toBe(0);
  });

  test('hidden water leaves the gauge', () => {
    const household = stockHomeKit(createFreeHousehold(), 18);
    household.runUpdate(setHidden, {
      itemIds: [household.getItem('home', 'water').id],
      hidden: true,
    });
    expect(getAutonomy(household).hours).toBe(0);
  });

  test('water that expired yesterday gives 0 h', () => {
    const household = stockHomeKit(createPremiumHousehold(), 18);
    household.editItem('home', 'water', { expiry: '2027-01-09' });
    expect(getAutonomy(household).hours).toBe(0);
  });
});

describe('forecastAutonomyDrop', () => {
  const getDrop = (household: TestHousehold) =>
    forecastAutonomyDrop(household.getKit('home'), TODAY);

  test('72 h now is 40 h from the day after 12 L expire', () => {
    const household = stockHomeKit(createPremiumHousehold(), 10);
    household.addItem('home', { ...createBottlePack(6), heldCount: 2, expiry: '2028-03-02' });
    expect(getDrop(household)).toEqual({ date: '2028-03-03', hours: 40 });
  });

  test('skips a date on which only surplus expires', () => {
    const household = stockHomeKit(createPremiumHousehold(), 18);
    household.addItem('home', { ...createBottlePack(5), expiry: '2027-02-01' });
    household.editItem('home', 'food', { expiry: '2027-09-30' });
    expect(getDrop(household)).toEqual({ date: '2027-10-01', hours: 0 });
  });

  test('is null without dates', () => {
    expect(getDrop(stockHomeKit(createPremiumHousehold(), 18))).toBeNull();
  });

  test('counts water that is filed under another category', () => {
    const household = stockHomeKit(createPremiumHousehold(), 18);
    household.editItem('home', 'water', { category: 'other', expiry: '2027-02-01' });
    expect(getDrop(household)).toEqual({ date: '2027-02-02', hours: 0 });
  });

  test('agrees with the gauge on the forecast day and the day before', () => {
    fc.assert(
      fc.property(appDataArbitrary, fc.nat(400), (data, dayCount) => {
        const household = openHousehold(data);
        household.editItem('home', 'water', {
          heldCount: 50,
          expiry: addCalendarDays(TODAY, dayCount),
        });
        household.editItem('home', 'food', { heldCount: 200 });
        const currentHours = getAutonomy(household).hours;
        const { date, hours } = getDrop(household) ?? { date: '2099-01-01', hours: currentHours };
        expect(getAutonomy(household, date).hours).toBe(hours);
        expect(getAutonomy(household, addCalendarDays(date, -1)).hours).toBe(currentHours);
      }),
      PROPERTY_OPTIONS
    );
  });
});
