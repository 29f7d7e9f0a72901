import { createLocalizer } from './localizer';

test('plural rules come from the polyfill, as on Hermes', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
});

test.each([
  ['pl', 1, '1 osoba'],
  ['pl', 2, '2 osoby'],
  ['pl', 5, '5 osób'],
  ['pl', 22, '22 osoby'],
  ['uk', 21, '21 особа'],
  ['sl', 2, '2 osebi'],
])('%s with %i people reads "%s"', (language, count, expectedText) => {
  expect(createLocalizer(language, 'L').t('people.personCount', { count })).toBe(expectedText);
});

test('European Portuguese treats 0 as plural', () => {
  expect(createLocalizer('pt-PT', 'L').t('units.days', { count: 0 })).toBe('0 dias');
});

test.each([
  ['ga', '3 Márta 2028'],
  ['pl', '3 marca 2028'],
  ['hu', '2028. március 3.'],
])('a date in %s reads "%s"', (language, expectedText) => {
  expect(createLocalizer(language, 'L').format.date('2028-03-03')).toBe(expectedText);
});

test('numbers use the separators of the language', () => {
  expect(createLocalizer('de', 'L').format.number(16_500.5)).toBe('16.500,5');
});

test.each(['{{count}}', '$t(common.save)', '$& <b>"Jo"</b>'])(
  'the typed name %s stays as typed',
  (name) => {
    expect(createLocalizer('en', 'L').t('common.deleted', { name })).toBe(`Deleted: ${name}`);
  }
);

test('only the active language and English are evaluated', () => {
  const evaluateUnusedFile = jest.fn(() => ({}));
  jest.isolateModules(() => {
    jest.doMock('./locales/fr/app.json', evaluateUnusedFile);
    jest.doMock('./locales/de/guides.json', evaluateUnusedFile);
    require('./localizer').createLocalizer('de', 'L');
  });
  expect(evaluateUnusedFile).not.toHaveBeenCalled();
});
