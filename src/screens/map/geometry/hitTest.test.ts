import { projectPosition } from '@/utils/mercator';
import {
  buildBase,
  buildCable,
  buildConflict,
  buildCyberActor,
} from '@dev/testing/featureFixtures';

import { resolveTap } from './hitTest';
import { buildSceneIndex, computeScene } from './scene';

// At this zoom, one degree at the equator is 11.4 points.
const ZOOM = 4;

function tapAt(features, position) {
  const center = projectPosition(position);
  const scene = computeScene(buildSceneIndex(features), {
    center,
    zoom: ZOOM,
    width: 4096,
    height: 844,
  });
  return resolveTap(scene, center, ZOOM);
}

function listTappedNames(features, position) {
  return tapAt(features, position).items.map(({ name }) => name);
}

function buildParallel(name, latitude, west = 10, east = 20) {
  return buildCable(name, [[west, east].map((longitude) => [longitude, latitude])]);
}

function buildSquare(radius) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [15 + x * radius, y * radius]);
}

test('a tap 17 points from a line hits it', () => {
  expect(listTappedNames([buildParallel('Cable', 0)], [15, 1.5])).toEqual(['Cable']);
});

test('a tap 28 points from a line misses it', () => {
  expect(listTappedNames([buildParallel('Cable', 0)], [15, 2.5])).toEqual([]);
});

test('adjacent lines are listed nearest first, without a clearly further one', () => {
  const cables = [
    buildParallel('Far', 1.5),
    buildParallel('Adjacent', 0.3),
    buildParallel('Nearest', 0),
  ];

  expect(listTappedNames(cables, [15, 0])).toEqual(['Nearest', 'Adjacent']);
});

test.each([
  [0, []],
  [179, ['Pacific']],
  [-179, ['Pacific']],
])(
  'a tap at longitude %d, with a cable from 170°E to 170°W, hits %j',
  (longitude, expectedNames) => {
    expect(listTappedNames([buildParallel('Pacific', 0, 170, -170)], [longitude, 0])).toEqual(
      expectedNames,
    );
  },
);

test.each([
  ['inside', 19, ['Zone']],
  ['in a hole of', 15, []],
  ['outside', 25, []],
])('a tap %s an area', (_name, longitude, expectedNames) => {
  const zone = buildConflict('Zone', [buildSquare(5), buildSquare(2)]);

  expect(listTappedNames([zone], [longitude, 0])).toEqual(expectedNames);
});

test('a line over an area lists both', () => {
  const features = [buildConflict('Zone', [buildSquare(5)]), buildParallel('Cable', 0)];

  expect(listTappedNames(features, [15, 0])).toEqual(['Cable', 'Zone']);
});

test('a marker takes precedence over the line under it', () => {
  expect(
    listTappedNames([buildParallel('Cable', 0), buildBase('Base', [15, 0])], [15.5, 0]),
  ).toEqual(['Base']);
});

test('features that share one point are all listed', () => {
  expect(listTappedNames([buildCyberActor('OilRig'), buildCyberActor('APT33')], [51, 35])).toEqual([
    'OilRig',
    'APT33',
  ]);
});

test('a cluster that can split gives the zoom at which it does', () => {
  const bases = [buildBase('West', [14, 0]), buildBase('East', [16, 0])];

  expect(tapAt(bases, [15, 0])).toMatchObject({ type: 'cluster', expansionZoom: 5.4 });
});
