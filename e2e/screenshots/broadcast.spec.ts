import { captureScreen, getButton, getVisibleText, setScenario } from '../support/app';
import {
  getStreamTile,
  getVideo,
  PLAYLIST_URL_PATTERN,
  searchStreams,
  STREAMS_URL_PATTERN,
  waitForPlayback,
} from '../support/broadcast';
import { expect, test } from '../support/fixtures';

test('broadcast grid', async ({ page }) => {
  await page.route(STREAMS_URL_PATTERN, async (route) => {
    await captureScreen(page, 'broadcast-loading');
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  await page.goto('/broadcast');
  await expect(getVisibleText(page, 'Could not load')).toBeVisible();
  await captureScreen(page, 'broadcast-error');

  await page.route(STREAMS_URL_PATTERN, (route) => route.fulfill({ json: { items: [] } }));
  await getButton(page, 'Retry').tap();
  await expect(getVisibleText(page, 'No channels yet')).toBeVisible();
  await captureScreen(page, 'broadcast-empty');

  await page.unroute(STREAMS_URL_PATTERN);
  await getButton(page, 'Check again').tap();
  await expect(getStreamTile(page, 'DW English')).toBeVisible();
  await captureScreen(page, 'broadcast-channels');

  await page.getByRole('tab', { name: 'Webcams' }).tap();
  await captureScreen(page, 'broadcast-webcams');

  await searchStreams(page, 'india');
  await captureScreen(page, 'broadcast-no-match');
  await page.getByRole('tab', { name: 'Channels' }).tap();
  await captureScreen(page, 'broadcast-search');
  await getButton(page, 'Cancel').tap();

  await setScenario(page, 'connection', 'offline');
  await captureScreen(page, 'broadcast-offline');
});

test('player', async ({ page, viewport }) => {
  await page.goto('/broadcast');
  await getStreamTile(page, 'Al Jazeera English').tap();
  await waitForPlayback(page);
  await captureScreen(page, 'player-playing');

  await getVideo(page).evaluate((video: HTMLVideoElement) => video.pause());
  await expect(getButton(page, 'Play')).toBeVisible();
  await captureScreen(page, 'player-paused');

  await page.route(PLAYLIST_URL_PATTERN, () => {});
  await getButton(page, 'Next channel').tap();
  await captureScreen(page, 'player-buffering');

  await page.route(PLAYLIST_URL_PATTERN, (route) => route.fulfill({ status: 404 }));
  await getButton(page, 'Close player').tap();
  await page.getByRole('tab', { name: 'Webcams' }).tap();
  await getStreamTile(page, 'Tallinn').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'player-unavailable');

  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0 } });
  await captureScreen(page, 'player-landscape-unavailable');

  await page.unroute(PLAYLIST_URL_PATTERN);
  await getButton(page, 'Retry').tap();
  await waitForPlayback(page);
  await captureScreen(page, 'player-landscape');

  await setScenario(page, 'connection', 'offline');
  await captureScreen(page, 'player-offline');
});
