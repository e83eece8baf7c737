import { act, fireEvent, screen } from '@testing-library/react-native';

import { useWatchlistStore } from '@/stores/watchlistStore';
import { createTestApp } from '@dev/testing/createTestApp';
import { buildNewsItem, buildNewsPage } from '@dev/testing/newsFixtures';

async function launchAndType(text) {
  const app = createTestApp();
  await app.launchAt('watchlist');
  fireEvent.changeText(screen.getByPlaceholderText('Add a country or keyword'), text);
  return app;
}

test('a country is found by another of its names', async () => {
  await launchAndType('turkey');

  expect(screen.getByText('Türkiye')).toBeOnTheScreen();
});

test('part of a former name finds no country', async () => {
  await launchAndType('Sudan');

  expect(screen.queryByText('Mali')).not.toBeOnTheScreen();
});

test('an entry can be removed', async () => {
  await launchAndType('Sudan');
  fireEvent.press(screen.getByText('Sudan'));

  fireEvent.press(screen.getByLabelText('Remove Sudan'));

  expect(screen.getByText('Follow what you cover')).toBeOnTheScreen();
});

test('the Watchlist chip lists the news of a followed keyword', async () => {
  const item = buildNewsItem({ title: 'Aid reaches El Fasher' });
  const app = await launchAndType('El Fasher');
  app.server.setResponse('GET /news', ({ params }) =>
    buildNewsPage(params.keyword?.includes('El Fasher') ? [item] : []),
  );
  fireEvent.press(screen.getByText('Follow “El Fasher”'));
  await app.launchAt('feed');

  fireEvent.press(screen.getByRole('radio', { name: 'Watchlist' }));

  expect(await screen.findByText('Aid reaches El Fasher')).toBeOnTheScreen();
});

test('a 51st entry is refused', async () => {
  await launchAndType('Sudan');
  const keywords = Array.from({ length: 50 }, (_, index) => `keyword ${index}`);
  act(() => useWatchlistStore.setState({ keywords }));

  fireEvent.press(screen.getByText('Sudan'));

  expect(await screen.findByText('Your watchlist is full. It holds 50 entries.')).toBeOnTheScreen();
});
