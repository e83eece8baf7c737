import { fireEvent, screen } from '@testing-library/react-native';

import { buildBase, buildCable, buildCyberActor, buildQuake } from '@dev/testing/featureFixtures';
import { createMapApp, launchMap, tapMap } from '@dev/testing/mapApp';
import { buildNewsItem } from '@dev/testing/newsFixtures';

const BASE = buildBase('Al Udeid', [51.31, 25.12]);
const MALI = { name: 'Mali', latitude: 17, longitude: 30, precision: 'country', country: 'ML' };

async function openMarkerCard(app, label) {
  await launchMap(app);
  fireEvent.press(await screen.findByLabelText(label), { stopPropagation() {} });
}

test('a card has the type, region, fields, coordinates and source', async () => {
  await openMarkerCard(createMapApp([BASE]), 'Air base. Al Udeid');

  expect(await screen.findByText('Air base · Middle East')).toBeOnTheScreen();
  expect(screen.getByText('Why Al Udeid matters.')).toBeOnTheScreen();
  expect(screen.getByText('Qatar')).toBeOnTheScreen();
  expect(screen.getByText('25.12°N 51.31°E')).toBeOnTheScreen();
  expect(screen.getByText('Checked 3 Jan 2027 against Sample Atlas (location)')).toBeOnTheScreen();
});

test('the card of an unchecked feature says so', async () => {
  await openMarkerCard(createMapApp([{ ...BASE, checkedAt: null }]), 'Air base. Al Udeid');

  expect(
    await screen.findByText('Model-compiled, unchecked · Updated 2 Jan 2027'),
  ).toBeOnTheScreen();
});

test('an explosion is not called an earthquake', async () => {
  const app = createMapApp([]);
  app.server.setResponse('GET /quakes', {
    items: [buildQuake('Near coast', { eventType: 'explosion', depthKm: 0 })],
  });

  await openMarkerCard(app, 'Explosion. Near coast');

  expect(await screen.findByText('Explosion · Middle East')).toBeOnTheScreen();
  expect(screen.getByText('0 km')).toBeOnTheScreen();
  expect(screen.queryByText(/earthquake/i)).toBeNull();
});

test('a tap beside a cable shows its vulnerability and the three parts', async () => {
  await launchMap(
    createMapApp([
      buildCable('SEA-ME-WE 4', [
        [
          [40, 20],
          [45, 20],
        ],
      ]),
    ]),
  );
  await screen.findByTestId('SEA-ME-WE 4');

  tapMap([42, 21]);

  expect(await screen.findByLabelText('Vulnerability 72 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Crosses 3 chokepoints')).toBeOnTheScreen();
  expect(screen.getByText('Near 1 conflict zone')).toBeOnTheScreen();
  expect(screen.getByText('Bangladesh has only 2 cables')).toBeOnTheScreen();
});

test('features that share a point are listed, and a row opens its card', async () => {
  await openMarkerCard(
    createMapApp([buildCyberActor('OilRig'), buildCyberActor('APT33')]),
    'Group of 2',
  );
  expect(await screen.findByText('2 at this spot')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('APT33'));

  expect(await screen.findByText('Why APT33 matters.')).toBeOnTheScreen();
  expect(screen.getByText('The pin stands for the country')).toBeOnTheScreen();
});

test('Related news opens the feed filtered to the region', async () => {
  await openMarkerCard(createMapApp([BASE]), 'Air base. Al Udeid');

  fireEvent.press(await screen.findByText('Related news'));

  expect(await screen.findByRole('radio', { name: 'Middle East' })).toBeChecked();
});

test('a breaking story has a marker and a headline that marks a country-level pin', async () => {
  const app = createMapApp([]);
  const story = buildNewsItem({ title: 'Clashes in Mali', threat: 'high', location: MALI });
  app.server.setResponse('GET /stories/breaking', { items: [story], criticalCount: 0 });

  await launchMap(app);

  expect(await screen.findByLabelText('High story. Clashes in Mali')).toBeOnTheScreen();
  expect(screen.getByText(/^Mali · country-level/)).toBeOnTheScreen();
});

test('the newsId parameter shows an old item of level Low', async () => {
  const app = createMapApp([]);
  const item = buildNewsItem({
    title: 'Mali opens a library',
    publishedAt: '2026-11-01T00:00:00Z',
    location: MALI,
  });
  app.server.setResponse(`GET /news/${item.id}`, item);

  await launchMap(app, `map?newsId=${item.id}`);

  expect(await screen.findByLabelText('Low story. Mali opens a library')).toBeOnTheScreen();
});

test('Retry shows the map after the tiles failed', async () => {
  const app = createMapApp([]);
  jest
    .spyOn(app.dependencies.tileStore, 'prepareTiles')
    .mockRejectedValueOnce(new Error('no space left on device'));
  await app.launchAt('map');
  expect(await screen.findByText('Could not prepare the map')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText('Layers')).toBeOnTheScreen();
});
