import { LANGUAGES } from '@/domain/languages';
import { parseDecimal } from '@/domain/number-input';

import { createBottlePack } from '../../dev/samples/data-editor';
import { createLocalizer } from './localizer';

const litreFormat = createLocalizer('en', 'L').format;
const gallonFormat = createLocalizer('en', 'gal').format;

test('27 L is 7.1 gal', () => {
  expect(gallonFormat.amount(27_000, 'volume')).toBe('7.1 gal');
});

test('the shortfall of 81 × 0.33 L against 27 L rounds up to 0.1 gal', () => {
  expect(gallonFormat.shortfall(27_000 - 81 * 330, 'volume')).toBe('0.1 gal');
});

test('a shortfall of 1 ml never reads as zero litres', () => {
  expect(litreFormat.shortfall(1, 'volume')).toBe('0.01 L');
});

test('81 × 0.33 L does not read as a met target of 7.1 gal', () => {
  expect(gallonFormat.progress(81 * 330, { amount: 27_000, measure: 'volume' })).toBe(
    '7 of 7.1 gal'
  );
});

test('held energy rounds down', () => {
  expect(litreFormat.amount(617_760, 'energy')).toBe('617 kcal');
});

test('a bottle keeps its own unit when the app shows gallons', () => {
  expect(gallonFormat.packSize(createBottlePack(1.5))).toBe('1.5 L');
});

test('a date shows the year', () => {
  expect(litreFormat.date('2028-03-03')).toBe('3 March 2028');
});

test.each(LANGUAGES)('a number prefilled in %s parses back to itself', (language) => {
  expect(parseDecimal(createLocalizer(language, 'L').format.input(1234.375))).toBe(1234.375);
});
