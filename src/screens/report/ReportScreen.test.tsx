import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { grantPro, revokePro } from '@dev/testing/billingFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';
import { buildNewsItem } from '@dev/testing/newsFixtures';
import { PENDING_REPORT, READY_REPORT } from '@dev/testing/reportFixtures';

const GENERATE_LABEL = 'Generate situation report';
const SUMMARY_LABEL = 'The port closed (Source 1).';

async function openArticle({ region = 'asia', isPro = true, report = READY_REPORT } = {}) {
  const app = createTestApp();
  if (isPro) grantPro(app);
  app.server.setResponse('GET /news/one', buildNewsItem({ id: 'one', region }));
  app.server.setResponse('POST /reports', PENDING_REPORT);
  app.server.setResponse('GET /reports/report-1', report);
  await app.launchAt('news/one');
  await screen.findByLabelText(GENERATE_LABEL);
  return app;
}

function pressGenerate() {
  fireEvent.press(screen.getByLabelText(GENERATE_LABEL));
}

async function openReadyReport() {
  const app = await openArticle();
  pressGenerate();
  await screen.findByLabelText(SUMMARY_LABEL);
  return app;
}

async function openPendingReport() {
  const app = await openArticle({ report: PENDING_REPORT });
  pressGenerate();
  await waitFor(() => expect(app.server.listRequests('GET /reports/report-1')).toHaveLength(1));
  await screen.findByText(/^Writing your report/);
  app.server.setResponse('GET /reports/report-1', READY_REPORT);
  return app;
}

function listRequestedRegions(app) {
  return app.server.listRequests('POST /reports').map(({ body }) => body.region);
}

test('an article requests one report for its region', async () => {
  expect(listRequestedRegions(await openReadyReport())).toEqual(['asia']);
});

test('an untagged article asks for a region first', async () => {
  const app = await openArticle({ region: null });
  pressGenerate();

  fireEvent.press(await screen.findByLabelText('Africa'));
  pressGenerate();

  await screen.findByLabelText(SUMMARY_LABEL);
  expect(listRequestedRegions(app)).toEqual(['africa']);
});

test('a link cannot start a report', async () => {
  const app = await openArticle();

  await app.launchAt('reports?region=asia');

  await screen.findByText('Choose a region');
  expect(listRequestedRegions(app)).toEqual([]);
});

test('a free user gets the paywall', async () => {
  await openArticle({ isPro: false });

  pressGenerate();

  expect(await screen.findByLabelText(/^Subscribe for/)).toBeOnTheScreen();
});

test('generation is disabled offline', async () => {
  const app = await openArticle();

  await act(async () => app.server.setOnline(false));

  expect(screen.getByLabelText(GENERATE_LABEL)).toBeDisabled();
});

test('a pending report is polled until it is ready', async () => {
  const app = await openPendingReport();

  await act(() => jest.advanceTimersByTimeAsync(7000));

  expect(screen.getByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
  expect(app.server.listRequests('GET /reports/report-1')).toHaveLength(2);
});

test('a report that was left while pending is resumed', async () => {
  const app = await openPendingReport();
  fireEvent.press(screen.getByLabelText('Back'));

  fireEvent.press(await screen.findByLabelText(GENERATE_LABEL));

  await screen.findByLabelText(SUMMARY_LABEL);
  expect(listRequestedRegions(app)).toEqual(['asia']);
});

test('Retry on a failed report requests a new one', async () => {
  const app = await openArticle({ report: { ...PENDING_REPORT, status: 'failed' } });
  pressGenerate();
  await screen.findByText('The report could not be written');
  app.server.setResponse('POST /reports', { ...READY_REPORT, id: 'report-2' });

  fireEvent.press(screen.getByLabelText('Retry'));

  expect(await screen.findByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
});

test.each([
  [429, 'report_limit_reached', 'Daily report limit reached'],
  [429, 'rate_limited', 'Too many requests'],
  [409, 'region_empty', 'No news for this region'],
  [503, 'reports_disabled', 'Reports are switched off'],
])('a %d %s response shows "%s"', async (status, code, expectedTitle) => {
  const app = await openArticle();
  app.server.setResponse('POST /reports', new ErrorResponse(status, code));

  pressGenerate();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a citation leads to the cited article', async () => {
  await openReadyReport();

  fireEvent.press(screen.getByLabelText('Oman is mediating (Source 2).'));
  const sheet = within(await screen.findByLabelText('Cited sources'));
  fireEvent.press(sheet.getByLabelText(/^Source \d/));

  expect(await screen.findByText('Envoys met in Muscat.')).toBeOnTheScreen();
});

test('shared text has the AI label, the body and the numbered sources', async () => {
  const app = await openReadyReport();

  fireEvent.press(screen.getByLabelText('Share report'));

  expect(app.dependencies.sharing.shareText).toHaveBeenCalledWith(`Situation report: Asia
AI-written from 2 items · 9 Jan 2027, 12:00 UTC

${READY_REPORT.body}

Sources
[1] “Port closed”, Sample Wire, 9 Jan 2027, 11:59 UTC
https://news.test/1
[2] “Talks resume”, Sample Wire, 9 Jan 2027, 11:58 UTC
https://news.test/2`);
});

test.each([
  ['offline', (app) => app.server.setOnline(false)],
  ['after Pro ends', revokePro],
])('a saved report is readable %s', async (_condition, applyCondition) => {
  const app = await openReadyReport();
  fireEvent.press(screen.getByLabelText('Save report'));
  await screen.findByLabelText('Remove report from Saved');
  app.server.setResponse('GET /reports/report-1', new ErrorResponse(403, 'pro_required'));
  await act(async () => applyCondition(app));
  await app.launchAt('saved');

  fireEvent.press(await screen.findByText('Situation report: Asia'));

  expect(await screen.findByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
});

test('a link opens a saved report that the server has deleted', async () => {
  const app = await openReadyReport();
  fireEvent.press(screen.getByLabelText('Save report'));
  await screen.findByLabelText('Remove report from Saved');
  app.server.setResponse('GET /reports/report-1', new ErrorResponse(404, 'not_found'));

  await app.launchAt('reports/report-1');

  expect(await screen.findByLabelText(SUMMARY_LABEL)).toBeOnTheScreen();
});
