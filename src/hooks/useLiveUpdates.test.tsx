import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createTestApp } from '@dev/testing/createTestApp';
import { buildNewsItem, buildNewsPage } from '@dev/testing/newsFixtures';
import { setAppState } from '@dev/testing/setAppState';

const NEWS_PAGE = buildNewsPage([buildNewsItem({ title: 'Port closed' })]);

function openBlockedSocket(_url, listeners) {
  const timer = setTimeout(listeners.onClose);
  return () => clearTimeout(timer);
}

test('a request that timed out is repeated after 10 seconds while the socket stays open', async () => {
  const app = createTestApp();
  app.server.setResponse('GET /news', buildNewsPage([]));
  await app.launchAt('feed');
  await screen.findByText('No news yet');
  app.server.setResponse('GET /news', async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
  });
  act(() => app.server.announceChange('news'));
  await screen.findByText('Offline — showing cached data');
  app.server.setResponse('GET /news', NEWS_PAGE);

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(await screen.findByText('Port closed')).toBeOnTheScreen();
});

test.each([false, true])(
  'the feed refreshes on return from the background (isSocketBlocked=%s)',
  async (isSocketBlocked) => {
    const app = createTestApp();
    if (isSocketBlocked) app.server.openSocket = openBlockedSocket;
    app.server.setResponse('GET /news', buildNewsPage([]));
    await app.launchAt('feed');
    await screen.findByText('No news yet');
    await setAppState('background');
    app.server.setResponse('GET /news', NEWS_PAGE);

    await setAppState('active');

    expect(await screen.findByText('Port closed')).toBeOnTheScreen();
  },
);

test('no request is sent in the background', async () => {
  const app = createTestApp();
  app.server.setResponse('GET /news', NEWS_PAGE);
  await app.launchAt('feed');
  await screen.findByText('Port closed');
  await setAppState('background');
  const requestCount = app.server.requests.length;

  await act(() => jest.advanceTimersByTimeAsync(20 * 60_000));

  expect(app.server.requests.slice(requestCount)).toEqual([]);
});
