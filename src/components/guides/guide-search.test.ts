import { searchGuides } from './guide-search';

const GUIDES = [
  {
    title: 'Inondation',
    summary: 'Montez à l’étage',
    steps: ['Coupez l’électricité.', 'Écoutez la radio.'],
    warnings: ['Ne buvez pas cette eau.'],
    sections: [],
  },
  {
    title: 'Eau',
    summary: 'La rendre potable',
    steps: [],
    warnings: [],
    sections: [{ heading: 'Ébullition', points: ['Faites bouillir 1 minute.'] }],
  },
];

const search = (query: string) =>
  searchGuides(GUIDES, query).map(({ guide, excerpt }) => [guide.title, excerpt]);

test('ignores case, accents and surrounding spaces, and returns the matching passage', () => {
  expect(search('  ELECTRICITE ')).toEqual([['Inondation', 'Coupez l’électricité.']]);
});

test('lists a title match before a text match', () => {
  expect(search('eau')).toEqual([
    ['Eau', 'La rendre potable'],
    ['Inondation', 'Ne buvez pas cette eau.'],
  ]);
});

test('requires every word, in any order and in any passage', () => {
  expect(search('bouillir eau')).toEqual([['Eau', 'Faites bouillir 1 minute.']]);
});

test.each(['volcan', '.*', '('])('%j matches nothing', (query) => {
  expect(search(query)).toEqual([]);
});
