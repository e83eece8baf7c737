import { getDistance, getWorldSize, projectPosition } from '@/utils/mercator';
import { buildBase, buildCable, buildQuake } from '@dev/testing/featureFixtures';

import { projectGeometry } from './projectGeometry';
import { buildSceneIndex, computeScene } from './scene';

function computeSceneAt(items, position, zoom, size = { width: 390, height: 844 }) {
  return computeScene(buildSceneIndex(items), { center: projectPosition(position), zoom, ...size });
}

function buildQuakeFeature(name, overrides) {
  return { ...buildQuake(name, overrides), layer: 'quake' };
}

function listMarkerNames({ markers }) {
  return markers.map(({ primaryItem }) => primaryItem.name).sort();
}

test('markers and shapes outside the viewport are culled', () => {
  const items = [
    buildBase('Near', [1, 1]),
    buildBase('Far', [90, 1]),
    buildCable('Far cable', [
      [
        [80, 0],
        [85, 0],
      ],
    ]),
  ];

  const scene = computeSceneAt(items, [0, 0], 5);

  expect([listMarkerNames(scene), scene.shapes]).toEqual([['Near'], []]);
});

test('a viewport across the antimeridian has the markers of both sides', () => {
  const items = [
    buildBase('East', [174, 0]),
    buildBase('West', [-174, 0]),
    buildBase('Greenwich', [0, 0]),
  ];

  expect(listMarkerNames(computeSceneAt(items, [180, 0], 5))).toEqual(['East', 'West']);
});

test.each([
  ['whole', [[170, -170]]],
  [
    'split',
    [
      [170, 180],
      [-180, -170],
    ],
  ],
])('a %s cable from 170°E to 170°W spans 20°', (_name, longitudes) => {
  const cable = buildCable(
    'Pacific',
    longitudes.map((line) => line.map((longitude) => [longitude, 0])),
  );

  expect(projectGeometry(cable.geometry).bounds.width * 360).toBeCloseTo(20);
});

test('2,500 sites in a tablet viewport give fewer than 150 markers and none is dropped', () => {
  const bases = Array.from({ length: 2500 }, (_, index) =>
    buildBase(`Base ${index}`, [(index % 50) / 4, Math.floor(index / 50) / 4]),
  );

  const { markers } = computeSceneAt(bases, [6, 6], 7, { width: 1366, height: 1366 });

  expect(markers.length).toBeLessThan(150);
  expect(markers.flatMap(({ items }) => items)).toHaveLength(2500);
});

test('the strongest quake of a swarm stands for it', () => {
  const quakes = [
    buildQuakeFeature('Aftershock', { magnitude: 3 }),
    buildQuakeFeature('Main shock', { magnitude: 6.8 }),
  ];

  expect(listMarkerNames(computeSceneAt(quakes, [36, 34], 4))).toEqual(['Main shock']);
});

test('a cluster moves off a marker that has an exact position', () => {
  const position = [36.1, 34.2];
  const items = [
    buildQuakeFeature('Quake'),
    buildBase('First', position),
    buildBase('Second', position),
  ];

  const { markers } = computeSceneAt(items, position, 4);

  const offsets = markers.map(({ point }) =>
    Math.round(getDistance(point, projectPosition(position)) * getWorldSize(4)),
  );
  expect(offsets).toEqual([0, 29]);
});
