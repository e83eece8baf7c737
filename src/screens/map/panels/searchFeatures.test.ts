import { buildBase, buildCyberActor } from '@dev/testing/featureFixtures';

import { buildSearchIndex, searchFeatures } from './searchFeatures';

const FEATURES = [
  buildBase('İncirlik Air Base', [35, 37]),
  buildCyberActor('APT10'),
  buildCyberActor('Comment Crew', ['APT1']),
  buildCyberActor('APT28', ['Fancy Bear', 'Forest Blizzard']),
];

test.each([
  ['ignores accents and letter case', 'INCIR', ['İncirlik Air Base']],
  ['matches an alias', 'fancy bear', ['APT28']],
  ['does not combine the words of two aliases', 'fancy blizzard', []],
  ['ranks a whole word above a prefix', 'apt1', ['Comment Crew', 'APT10']],
  ['finds nothing for punctuation alone', '(*', []],
])('search %s', (_name, query, expectedNames) => {
  expect(searchFeatures(buildSearchIndex(FEATURES), query).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
