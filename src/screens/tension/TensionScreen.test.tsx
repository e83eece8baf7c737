import { act, fireEvent, screen } from '@testing-library/react-native';

import { grantPro } from '@dev/testing/billingFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';
import { buildActivity, buildOverview, buildPair, buildTier } from '@dev/testing/tensionFixtures';

async function launchAsPro(response = buildOverview()) {
  const app = createTestApp();
  grantPro(app);
  app.server.setResponse('GET /tension', response);
  await app.launchAt('tension');
  return app;
}

test('a free user sees Upgrade, and no scores are requested', async () => {
  const app = createTestApp();

  await app.launchAt('tension');

  expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(app.server.listRequests('GET /tension')).toEqual([]);
});

test.each([
  [3, 'Raised from 3 · 5 h ago'],
  [5, 'Lowered from 5 · 5 h ago'],
  [null, 'First set 5 h ago'],
])('tier 4 after level %s reads "%s"', async (previousLevel, expectedText) => {
  await launchAsPro(buildOverview({ tier: buildTier({ previousLevel }) }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['no_pair', 40, 'No pair has reached 40, where tier 2 starts.'],
  ['top_pair', 80, 'Iran – Israel is at 82. Tier 4 starts at 80.'],
  ['severe_pairs', 80, '2 pairs are at 80 or more: Iran – Israel, China – Taiwan.'],
  ['critical_stories', 80, '3 Critical stories in 24 hours. The pairs alone give tier 4, Severe.'],
])('the tier explains the rule %s', async (rule, scoreThreshold, expectedText) => {
  const reason = { rule, scoreThreshold, pairLevel: 4, criticalStoryCount: 3 };
  const pairs = [
    buildPair(),
    buildPair({ pairId: 'CN-TW', name: 'China – Taiwan', score: 80 }),
    buildPair({ pairId: 'IN-PK', name: 'India – Pakistan', score: 79 }),
  ];

  await launchAsPro(buildOverview({ tier: buildTier({ reason }), pairs }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('each row states its score and the direction of its trend', async () => {
  const pairs = [19, -6, 0, null].map((trend) => buildPair({ pairId: `${trend}`, trend }));
  await launchAsPro(buildOverview({ pairs }));

  const rows = await screen.findAllByRole('button', { name: /^Iran/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Iran – Israel. Score 82 of 100. Up 19 in 7 days',
    'Iran – Israel. Score 82 of 100. Down 6 in 7 days',
    'Iran – Israel. Score 82 of 100. No change in 7 days',
    'Iran – Israel. Score 82 of 100. No 7-day trend yet',
  ]);
});

test('the activity summary names anomalies and gaps', async () => {
  await launchAsPro(buildOverview({ activity: buildActivity([20, null, 70, 30], 56.4) }));

  expect(await screen.findByRole('img', { name: /^Defence/ })).toHaveAccessibleName(
    'Defence HQ activity over 30 days. Latest 30. Lowest 20, highest 70 on 8 Jan. ' +
      'Unusual on 8 Jan. 1 day without data',
  );
});

test('the first week is marked as calibrating', async () => {
  const pairs = [buildPair({ medianScore: null })];

  await launchAsPro(buildOverview({ pairs, activity: buildActivity([null, 4], null) }));

  expect(await screen.findAllByText(/^Calibrating/)).toHaveLength(2);
});

test('the method sheet explains the scores', async () => {
  await launchAsPro();

  fireEvent.press(await screen.findByRole('button', { name: 'How it is scored' }));

  expect(await screen.findByText('A pair is at 80 or more')).toBeOnTheScreen();
});

test('a live update replaces the scores', async () => {
  const app = await launchAsPro();
  await screen.findByText('82');

  app.server.setResponse('GET /tension', buildOverview({ pairs: [buildPair({ score: 87 })] }));
  act(() => app.server.announceChange('tension'));

  expect(await screen.findByText('87')).toBeOnTheScreen();
});

test('an offline start shows the cached scores', async () => {
  const app = await launchAsPro();
  await screen.findByText('82');
  act(() => app.server.setOnline(false));

  await app.launchAt('tension');

  expect(await screen.findByText('82')).toBeOnTheScreen();
});

test.each([
  ['internal_error', 'Could not load'],
  ['tension_not_ready', 'No scores yet'],
])('Retry recovers from %s', async (code, title) => {
  const app = await launchAsPro(new ErrorResponse(503, code));
  await screen.findByText(title);
  app.server.setResponse('GET /tension', buildOverview());

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('82')).toBeOnTheScreen();
});
