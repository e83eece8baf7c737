import { getButton, getVisibleText } from '../support/app';
import {
  getStreamTile,
  getVideo,
  PLAYLIST_URL_PATTERN,
  searchStreams,
  STREAMS_URL_PATTERN,
  waitForPlayback,
} from '../support/broadcast';
import { expect, test } from '../support/fixtures';
import { API_URL } from '../support/ports';

const SAMPLE_LOOP_SECONDS = 8;

test('a channel plays, mutes, and stops when the player is closed', async ({ page }) => {
  await page.goto('/broadcast');
  await expect(getVisibleText(page, '44 of 47 channels live')).toBeVisible();

  await getStreamTile(page, 'DW English').tap();
  await waitForPlayback(page, SAMPLE_LOOP_SECONDS);
  await expect(getVisibleText(page, /^Live$/)).toBeVisible();

  await getButton(page, 'Mute').tap();
  await expect(getVideo(page)).toHaveJSProperty('muted', true);

  await getButton(page, 'Close player').tap();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a webcam whose playlist fails is unavailable, and plays after Retry', async ({ page }) => {
  await page.route(PLAYLIST_URL_PATTERN, (route) => route.fulfill({ status: 404 }));
  await page.goto('/broadcast');
  await searchStreams(page, 'estonia');
  await page.getByRole('tab', { name: 'Webcams · 1' }).tap();

  await getStreamTile(page, 'Tallinn').tap();
  await expect(getVisibleText(page, 'Stream unavailable')).toBeVisible();

  await page.unroute(PLAYLIST_URL_PATTERN);
  await getButton(page, 'Retry').tap();
  await waitForPlayback(page);
});

test('markup in the name and URL of a stream stays text', async ({ page }) => {
  const markup = `'"></video></script><img src=x onerror="throw Error('injected')">`;
  const [stream] = (await (await page.request.get(`${API_URL}/streams`)).json()).items;
  const hlsUrl = `${stream.hlsUrl}?${markup}`;
  await page.route(STREAMS_URL_PATTERN, (route) =>
    route.fulfill({ json: { items: [{ ...stream, name: markup, hlsUrl }] } }),
  );
  await page.goto('/broadcast');

  await getVisibleText(page, markup).tap();

  await expect(getVideo(page)).toHaveAttribute('src', hlsUrl);
  await expect(page.frameLocator('iframe').locator('img')).toHaveCount(0);
});

test('the page accepts a message on document, where Android dispatches it', async ({ page }) => {
  await page.goto('/broadcast');
  await getStreamTile(page, 'DW English').tap();
  await waitForPlayback(page);

  await getVideo(page).evaluate((video: HTMLVideoElement) => {
    const data = JSON.stringify({ url: video.src, isMuted: true });
    document.dispatchEvent(new MessageEvent('message', { data }));
  });

  await expect(getVideo(page)).toHaveJSProperty('muted', true);
});
