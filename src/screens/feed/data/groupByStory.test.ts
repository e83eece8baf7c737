import { buildNewsItem } from '@dev/testing/newsFixtures';

import { groupByStory } from './groupByStory';

function listRowIds(...items) {
  return groupByStory(items.map((item) => buildNewsItem(item))).map(({ id }) => id);
}

test('the most severe item stands for its story', () => {
  expect(
    listRowIds({ id: 'newer', storyId: 'a' }, { id: 'severe', storyId: 'a', threat: 'high' }),
  ).toEqual(['severe']);
});

test('the newest of equally severe items stands for its story', () => {
  expect(listRowIds({ id: 'newer', storyId: 'a' }, { id: 'older', storyId: 'a' })).toEqual([
    'newer',
  ]);
});

test('rows stay newest first', () => {
  const rowIds = listRowIds(
    { id: 'newest', storyId: 'a' },
    { id: 'middle', storyId: 'b' },
    { id: 'oldest', storyId: 'a', threat: 'critical' },
  );

  expect(rowIds).toEqual(['middle', 'oldest']);
});

test('a row has the highest source count among the items of its story', () => {
  const [row] = groupByStory([
    buildNewsItem({ storyId: 'a', sourceCount: 3 }),
    buildNewsItem({ storyId: 'a', sourceCount: 2, threat: 'high' }),
  ]);

  expect(row.sourceCount).toBe(3);
});
