import { act, screen } from '@testing-library/react-native';

import { ALERT_CONTENT, pressControl } from '@dev/testing/alertFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';
import { buildNewsItem } from '@dev/testing/newsFixtures';

const HISTORY = { alerts: [{ sentAt: '2027-01-09T11:05:00Z', item: buildNewsItem() }] };
const SENT_LABEL = 'Sent 9 Jan 2027, 11:05 UTC';

async function launchHistory(response) {
  const app = createTestApp();
  app.server.setResponse('GET /alerts/history', response);
  await app.launchAt('alerts/history');
  return app;
}

test('the history is readable after an offline restart', async () => {
  const app = await launchHistory(HISTORY);
  await screen.findByText(SENT_LABEL);
  await act(async () => app.server.setOnline(false));
  await app.launchAt('alerts/history');
  expect(await screen.findByText(SENT_LABEL)).toBeOnTheScreen();
});

test('an empty history leads to the alert settings', async () => {
  await launchHistory({ alerts: [] });
  await pressControl('button', 'Alert settings');
  expect(screen.getByRole('switch', { name: /^Push alerts/ })).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const app = await launchHistory(new ErrorResponse(500, 'internal_error'));
  await screen.findByText('Could not load');
  app.server.setResponse('GET /alerts/history', HISTORY);
  await pressControl('button', 'Retry');
  expect(screen.getByText(SENT_LABEL)).toBeOnTheScreen();
});

test('an arriving alert refreshes the history', async () => {
  const app = await launchHistory({ alerts: [] });
  await screen.findByText('No alerts yet');
  app.server.setResponse('GET /alerts/history', HISTORY);
  await act(async () => app.notifications.emitArrival(ALERT_CONTENT));
  expect(await screen.findByText(SENT_LABEL)).toBeOnTheScreen();
});
