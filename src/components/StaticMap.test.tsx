import { fireEvent, render, screen } from '@testing-library/react-native';

import { StaticMap } from './StaticMap';

function renderMap(props) {
  render(<StaticMap height={100} {...props} />);
  fireEvent(screen.getByTestId('static-map'), 'layout', {
    nativeEvent: { layout: { width: 200 } },
  });
}

function queryShape(name) {
  return screen.queryByTestId(`static-map-${name}`, { includeHiddenElements: true });
}

function projectOnMap(props, coordinate) {
  const renderOverlay = jest.fn();
  renderMap({ ...props, children: renderOverlay });
  const [project] = renderOverlay.mock.lastCall;
  const { x, y } = project(coordinate);
  return [Math.round(x), Math.round(y)];
}

test.each(['QA', 'IL', 'SG', 'LB', 'XK', 'TW'])('highlights %s', (countryCode) => {
  renderMap({ countryCode });

  expect(queryShape('highlight')).not.toBeNull();
});

test('shows land without a highlight for an unknown country', () => {
  renderMap({ countryCode: 'ZZ' });

  expect(queryShape('land').props.d).not.toBe('');
  expect(queryShape('highlight')).toBeNull();
});

test('draws only the polygons in view: Mauritius and Réunion', () => {
  renderMap({ countryCode: 'MU' });

  expect(queryShape('land').props.d.match(/M/g)).toHaveLength(2);
});

test('draws no marker without markerColor', () => {
  renderMap({ countryCode: 'YE' });

  expect(queryShape('marker')).toBeNull();
});

test('draws a marker with markerColor', () => {
  renderMap({ countryCode: 'YE', markerColor: '#F87171' });

  expect(queryShape('marker')).not.toBeNull();
});

test('frames France without its overseas territories', () => {
  expect(projectOnMap({ countryCode: 'FR' }, { latitude: 46.9, longitude: 1.7 })).toEqual([
    100, 50,
  ]);
});

test('projects overlay coordinates by the centre and the span', () => {
  const framing = { center: { latitude: 0, longitude: 40 }, longitudeSpan: 20 };

  expect(projectOnMap(framing, { latitude: 2, longitude: 45 })).toEqual([150, 30]);
});

test('draws land beyond the antimeridian', () => {
  renderMap({ countryCode: 'WS', center: { latitude: -15, longitude: 179 }, longitudeSpan: 30 });

  expect(queryShape('highlight')).not.toBeNull();
});
