import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line for each serious or critical violation that axe finds on the open screen. */
export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Frames hold other publishers' pages.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html}`));
}
