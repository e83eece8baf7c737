import type { Page } from '@playwright/test';

import { getButton } from './app';
import { expect } from './fixtures';

export const STREAMS_URL_PATTERN = '**/streams';
export const PLAYLIST_URL_PATTERN = '**/master.m3u8';

export function getStreamTile(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}\\. `));
}

export function getVideo(page: Page) {
  return page.frameLocator('iframe').locator('video');
}

export async function searchStreams(page: Page, query: string) {
  await getButton(page, 'Search streams').tap();
  await page.getByRole('searchbox').fill(query);
}

/** Waits until the video has played for `seconds`. A seek to the live edge does not count. */
export async function waitForPlayback(page: Page, seconds = 0.5) {
  const getPlayedSeconds = () =>
    getVideo(page).evaluate(({ played, currentTime }: HTMLVideoElement) =>
      played.length > 0 ? currentTime - played.start(played.length - 1) : 0,
    );
  await expect.poll(getPlayedSeconds).toBeGreaterThan(seconds);
}
