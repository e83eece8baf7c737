import { act, fireEvent, screen } from '@testing-library/react-native';

import { grantPro } from '@dev/testing/billingFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { buildNewsItem, buildNewsItems } from '@dev/testing/newsFixtures';
import { buildOverview, buildPair } from '@dev/testing/tensionFixtures';

async function launchAsPro(detail = {}, path = 'tension/IR-IL') {
  const app = createTestApp();
  grantPro(app);
  app.server.setResponse('GET /tension', buildOverview());
  app.server.setResponse('GET /tension/pairs/IR-IL', {
    pair: buildPair(),
    relatedNews: [],
    ...detail,
  });
  await app.launchAt(path);
  return app;
}

test('a link to a pair is locked for a free user', async () => {
  await createTestApp().launchAt('tension/IR-IL');

  expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
});

test('a scaled score says how many points it came from', async () => {
  await launchAsPro({ pair: buildPair({ rawScore: 205, medianScore: 100 }) });

  expect(
    await screen.findByText('205 points in the last 7 days, scaled so that a usual week reads 40.'),
  ).toBeOnTheScreen();
});

test('items that no longer count have their own section', async () => {
  await launchAsPro({ relatedNews: [buildNewsItem({ publishedAt: '2027-01-01T00:00:00Z' })] });

  expect(await screen.findByText('Older than 7 days')).toBeOnTheScreen();
  expect(screen.queryByText('Related news')).toBeNull();
});

test('Show more reveals the eleventh item', async () => {
  await launchAsPro({ relatedNews: [...buildNewsItems(10), buildNewsItem({ title: 'Eleventh' })] });

  fireEvent.press(await screen.findByText('Show more'));

  expect(screen.getByText('Eleventh')).toBeOnTheScreen();
});

test('a pair without news says so', async () => {
  await launchAsPro();

  expect(await screen.findByText(/^No item rated Medium or above/)).toBeOnTheScreen();
});

test('Share sends the score with its time', async () => {
  const app = await launchAsPro();

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(app.dependencies.sharing.shareText).toHaveBeenCalledWith(
    'Iran – Israel tension: 82 of 100. Up 19 in 7 days. Watchfloor, 9 Jan 2027, 11:58 UTC.',
  );
});

test('a pair that was never opened shows its chart offline', async () => {
  const app = await launchAsPro({}, 'tension');
  const row = await screen.findByRole('button', { name: /^Iran/ });
  act(() => app.server.setOnline(false));

  fireEvent.press(row);

  await screen.findByText('No connection');
  expect(screen.getByRole('img', { name: /^Score/ })).toHaveAccessibleName(
    'Score over 30 days. Latest 82. Lowest 63, highest 82 on 9 Jan',
  );
});

test('a link to an unknown pair leads to the list of pairs', async () => {
  await launchAsPro({}, 'tension/US-GB');

  fireEvent.press(await screen.findByRole('button', { name: 'See all pairs' }));

  expect(await screen.findByText('Country pairs')).toBeOnTheScreen();
});
