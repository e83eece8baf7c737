import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { UPSTREAM_URL } from './ports';

/** Adds an item to a sample feed. The real worker then fetches, classifies and announces it. */
export async function publishItem(
  page: Page,
  item: { title: string; summary?: string; source?: string },
) {
  await expect(await page.request.post(`${UPSTREAM_URL}/scenario/items`, { data: item })).toBeOK();
}

/** A card's label starts with its threat level. */
export function getNewsCards(page: Page) {
  return page.getByRole('button', { name: /^(Critical|High|Medium|Low)\. / });
}
