import fc from 'fast-check';

import { summarizeAutonomy } from '@/domain/autonomy';
import { appDataSchema } from '@/domain/schema';

import { appDataArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { NOW, openHousehold } from '../../test/builders';
import { createSample, createSizedSample, SAMPLE_NAMES } from './create-sample';

test.each(SAMPLE_NAMES)('the %s sample is valid under the schema', (name) => {
  const sample = createSample(name, NOW);
  expect(appDataSchema.parse(sample)).toEqual(sample);
});

test('a sample is the same on every call', () => {
  expect(createSample('premium', NOW)).toEqual(createSample('premium', NOW));
});

test('the family sample has 50 h of water and 72 h of food', () => {
  const homeKit = openHousehold(createSample('family', NOW)).getKit('home');
  expect(summarizeAutonomy(homeKit)).toMatchObject({ water: { hours: 50 }, food: { hours: 72 } });
});

test('the premium sample has one expired and two expiring items', () => {
  const { expired, expiring } = openHousehold(createSample('premium', NOW)).getOverview()
    .expiryReport;
  expect([expired.length, expiring.length]).toEqual([1, 2]);
});

test.each([60, 200, 600])('a sized sample holds exactly %i items', (itemCount) => {
  expect(createSizedSample(itemCount, NOW).items).toHaveLength(itemCount);
});

test('every generated document is valid under the schema', () => {
  fc.assert(
    fc.property(appDataArbitrary, (data) => {
      expect(appDataSchema.parse(data)).toEqual(data);
    }),
    PROPERTY_OPTIONS
  );
});
