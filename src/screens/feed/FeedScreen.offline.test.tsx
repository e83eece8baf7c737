import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '@dev/testing/createTestApp';
import { buildNewsItem, buildNewsItems, buildNewsPage } from '@dev/testing/newsFixtures';

async function createAppWithCache(items) {
  const app = createTestApp();
  app.server.setResponse('GET /news', ({ params }) =>
    buildNewsPage(items.slice(0, params.limit ?? 50)),
  );
  await app.launchAt('feed');
  await screen.findByText(items[0].title);
  return app;
}

async function restartOffline(items) {
  const app = await createAppWithCache(items);
  act(() => app.server.setOnline(false));
  await app.launchAt('feed');
  return app;
}

test('the banner shows while offline', async () => {
  await restartOffline([buildNewsItem()]);

  expect(await screen.findByText('Offline — showing cached data')).toBeOnTheScreen();
});

test('an offline start lists the last 300 items', async () => {
  await restartOffline(buildNewsItems(320));

  expect(screen.getByTestId('feed-list').props.data).toHaveLength(300);
});

test('the cached feed renders before any response arrives', async () => {
  const app = await createAppWithCache([buildNewsItem({ title: 'Port closed' })]);
  app.server.setResponse('GET /news', () => new Promise(() => {}));

  await app.launchAt('feed');

  expect(screen.getByText('Port closed')).toBeOnTheScreen();
});

test('an item that arrived live is in the cache', async () => {
  const liveItem = buildNewsItem({ title: 'Arrived live' });
  const app = await createAppWithCache([buildNewsItem()]);
  app.server.setResponse('GET /news', buildNewsPage([liveItem]));
  act(() => app.server.announceChange('news'));
  await screen.findByText('Arrived live');

  act(() => app.server.setOnline(false));
  await app.launchAt('feed');

  expect(screen.getByText('Arrived live')).toBeOnTheScreen();
});

test('an item that arrives live evicts the oldest of 300 cached items', async () => {
  const liveItem = buildNewsItem({ title: 'Arrived live' });
  const app = await createAppWithCache(buildNewsItems(300));
  app.server.setResponse('GET /news', buildNewsPage([liveItem]));
  act(() => app.server.announceChange('news'));
  await screen.findByText('Arrived live');

  act(() => app.server.setOnline(false));
  await app.launchAt('feed');

  expect(screen.getByTestId('feed-list').props.data).toHaveLength(300);
});

test('an offline search looks through the cache', async () => {
  await restartOffline([
    buildNewsItem({ title: 'Aid reaches El Fasher' }),
    buildNewsItem({ title: 'Port closed' }),
  ]);

  fireEvent.press(screen.getByLabelText('Search news'));
  fireEvent.changeText(screen.getByPlaceholderText('Search news'), 'el fash');

  await waitFor(() => expect(screen.queryByText('Port closed')).not.toBeOnTheScreen());
  expect(screen.getByText('Aid reaches El Fasher')).toBeOnTheScreen();
});

test('the feed catches up when the connection returns', async () => {
  const app = await restartOffline([buildNewsItem()]);
  app.server.setResponse('GET /news', buildNewsPage([buildNewsItem({ title: 'Missed item' })]));

  act(() => app.server.setOnline(true));

  expect(await screen.findByText('Missed item')).toBeOnTheScreen();
});

test('a first launch without a connection says so', async () => {
  const app = createTestApp();
  app.server.setOnline(false);

  await app.launchAt('feed');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a divider separates new items from those of the last visit', async () => {
  const newItem = buildNewsItem({ title: 'Item from today' });
  const seenItem = buildNewsItem({ title: 'Item from yesterday' });
  const app = await createAppWithCache([seenItem]);
  app.server.setResponse('GET /news', buildNewsPage([newItem, seenItem]));

  await app.launchAt('feed');
  await screen.findByText('Item from today');

  expect(screen.getAllByText(/^(Item from|Earlier)/).map((text) => text.props.children)).toEqual([
    'Item from today',
    'Earlier than your last visit',
    'Item from yesterday',
  ]);
});
