import { computeBounds, getWorldSize, projectPosition } from '@/utils/mercator';

import {
  convertCameraToRegion,
  convertRegionToCamera,
  correctMeanLatitude,
  resolveCameraTarget,
} from './viewport';

const VIEWPORT = { center: projectPosition([0, 0]), zoom: 4, width: 400, height: 800 };
const INSETS = { top: 100, bottom: 400 };

function getScreenY(point, { center, zoom }) {
  return VIEWPORT.height / 2 + (point.y - center.y) * getWorldSize(zoom);
}

test('a region survives the conversion to a camera and back', () => {
  const region = { latitude: 48, longitude: 31, latitudeDelta: 40, longitudeDelta: 30 };

  expect(convertCameraToRegion(convertRegionToCamera(region, 390, 200), 390, 200)).toMatchObject({
    latitude: expect.closeTo(48),
    longitude: expect.closeTo(31),
    longitudeDelta: expect.closeTo(30),
  });
});

test('the negative longitudeDelta of Android at the antimeridian gives the right zoom', () => {
  const region = { latitude: 0, longitude: 180, latitudeDelta: 80, longitudeDelta: -315 };

  expect(convertRegionToCamera(region, 512, 0).zoom).toBe(4);
});

test('an Android region from the equator to 70°N is centred on 44.4°N', () => {
  const region = { latitude: 35, longitude: 20, latitudeDelta: 70, longitudeDelta: 60 };

  expect(correctMeanLatitude(region).latitude).toBeCloseTo(44.4, 1);
});

test('a point under the sheet moves to the middle of the uncovered area', () => {
  const point = projectPosition([0, -10]);

  const camera = resolveCameraTarget({ type: 'reveal', point }, VIEWPORT, INSETS);

  expect(getScreenY(point, camera)).toBeCloseTo(250);
});

test('a point above the sheet does not move the camera', () => {
  const point = projectPosition([0, 10]);

  expect(resolveCameraTarget({ type: 'reveal', point }, VIEWPORT, INSETS)).toBeNull();
});

test.each([
  ['a point stops at maxZoom', [10], 5],
  ['a route around half the world stops at the least zoom', [-80, 0, 80], 2],
])('fitting %s', (_name, longitudes, expectedZoom) => {
  const bounds = computeBounds(longitudes.map((longitude) => projectPosition([longitude, 0])));

  expect(resolveCameraTarget({ type: 'fit', bounds, maxZoom: 5 }, VIEWPORT, INSETS).zoom).toBe(
    expectedZoom,
  );
});
