import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';
import { subscribeToPro } from './billing';

export function getTierCard(page: Page) {
  return page.getByRole('group', { name: /^Global alert tier/ });
}

export function getScoreChart(page: Page) {
  return page.getByRole('img', { name: /^Score over 30 days/ });
}

export async function openTensionAsPro(page: Page) {
  await subscribeToPro(page);
  await openTab(page, 'Tension');
}

export async function openPair(page: Page, name: string) {
  await getButton(page, new RegExp(`^${name}\\. Score`)).tap();
}
