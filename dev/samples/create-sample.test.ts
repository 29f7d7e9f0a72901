import { summarizeAutonomy } from '@/domain/autonomy';

import { NOW, openHousehold } from '../../test/builders';
import { createSample, createSizedSample } from './create-sample';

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
