import { mergeFirstPage } from './mergeFirstPage';

function buildPage(ids, nextCursor) {
  return { items: ids.map((id) => ({ id })), nextCursor };
}

test('an overlapping first page keeps the older items and their cursor', () => {
  const page = mergeFirstPage(
    buildPage(['a', 'b'], 'after-b'),
    buildPage(['b', 'c', 'd'], 'after-d'),
  );

  expect(page).toEqual(buildPage(['a', 'b', 'c', 'd'], 'after-d'));
});

test('a first page without an overlap replaces the loaded pages', () => {
  const page = mergeFirstPage(buildPage(['a', 'b'], 'after-b'), buildPage(['x', 'y'], 'after-y'));

  expect(page).toEqual(buildPage(['a', 'b'], 'after-b'));
});

test('an item that the server no longer lists is removed', () => {
  const page = mergeFirstPage(
    buildPage(['a', 'c'], 'after-c'),
    buildPage(['a', 'b', 'c'], 'after-c'),
  );

  expect(page).toEqual(buildPage(['a', 'c'], 'after-c'));
});
