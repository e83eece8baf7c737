import { geoContains, geoDistance } from 'd3-geo';

import { loadBorders } from './borders';
import { loadCountries } from './geography';

const EARTH_RADIUS_KM = 6371;
const countries = loadCountries();
const borders = loadBorders();

function listBorderStylesNear(position) {
  const isNear = (vertex) => geoDistance(vertex, position) * EARTH_RADIUS_KM < 60;
  return Object.keys(borders).filter((style) => borders[style].coordinates.flat().some(isNear));
}

test.each([
  ['Crimea', 'UA', [34.1, 44.95]],
  ['Northern Cyprus', 'CY', [33.5, 35.25]],
  ['Somaliland', 'SO', [44.06, 9.56]],
  ['Abkhazia', 'GE', [41.2, 43.1]],
  ['Laayoune', 'EH', [-13.2, 27.1]],
])('%s is in %s', (_name, expectedCode, position) => {
  const matches = countries.filter(({ geometry }) => geoContains(geometry, position));

  expect(matches.map(({ code }) => code)).toEqual([expectedCode]);
});

test.each([
  ['the Isthmus of Perekop', [], [33.7, 46.15]],
  ['the Line of Control', ['disputed'], [74, 34.2]],
  ['India and Pakistan in Punjab', ['recognised'], [74.55, 31.2]],
  ['Morocco and Western Sahara', ['disputed'], [-13.1, 27.66]],
  ['the two Koreas', ['disputed'], [127.3, 38.3]],
])('the border styles at %s are %j', (_name, expectedStyles, position) => {
  expect(listBorderStylesNear(position)).toEqual(expectedStyles);
});
