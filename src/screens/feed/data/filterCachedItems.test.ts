import { buildNewsItem } from '@dev/testing/newsFixtures';

import { filterCachedItems } from './filterCachedItems';

const ITEMS = [
  buildNewsItem({
    id: 'sudan',
    title: 'Aid reaches El-Fasher',
    region: 'africa',
    countries: ['SD'],
  }),
  buildNewsItem({ id: 'vote', title: 'Côte d’Ivoire votes', region: 'africa', threat: 'medium' }),
  buildNewsItem({ id: 'untagged', title: 'Oil rises', summary: 'Tankers wait.', region: null }),
];

test.each([
  ['no filter keeps untagged items', {}, ['sudan', 'vote', 'untagged']],
  ['a region leaves untagged items out', { region: 'africa' }, ['sudan', 'vote']],
  ['a threat level selects that level', { threat: ['medium'] }, ['vote']],
  ['search ignores accents and letter case', { q: 'COTE' }, ['vote']],
  ['search reads the summary', { q: 'tankers' }, ['untagged']],
  ['search treats quotes as plain text', { q: '"el fasher' }, ['sudan']],
  ['a watchlist matches any entry', { country: ['SD'], keyword: ['oil'] }, ['sudan', 'untagged']],
  ['a watchlist keyword matches whole words', { keyword: ['fash'] }, []],
  ['filters combine', { region: 'africa', q: 'oil' }, []],
])('%s', (_name, filter, expectedIds) => {
  expect(filterCachedItems(ITEMS, filter).map(({ id }) => id)).toEqual(expectedIds);
});
