import type { Locator, Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';
import { expect, test } from './fixtures';
import { SCENARIO_KEY_PREFIX } from '../../dev/scenario/scenarioSetting';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Inactive screens stay mounted, so this leaves their text out. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  const page = 'page' in scope ? scope.page() : scope;
  return scope
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

function getTabBar(page: Page) {
  return page.getByRole('tablist', { name: 'Main' });
}

export async function openTab(page: Page, name: string) {
  await getTabBar(page).getByRole('tab', { name }).tap();
}

/** Sets a scenario setting as the panel would. The app must be open. */
export async function setScenario(page: Page, name: string, value: string) {
  await page.evaluate(
    (setting) => {
      localStorage.setItem(setting.key, setting.value);
      window.dispatchEvent(new StorageEvent('storage'));
    },
    { key: SCENARIO_KEY_PREFIX + name, value },
  );
}

export async function reinstallApp(page: Page) {
  await page.goto('/reinstall');
  await expect(getTabBar(page)).toBeVisible();
}

/** Drags a finger from the centre of `target`. A mouse drag would also press the target. */
export async function swipeElement(target: Locator, distance: { x?: number; y?: number }) {
  const stepCount = 12;
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());

  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width / 2 + ((distance.x ?? 0) * step) / stepCount;
    const y = box.y + box.height / 2 + ((distance.y ?? 0) * step) / stepCount;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  // A later timestamp lifts the finger at rest. Chromium drops the first tap after a fling.
  const timestamp = Date.now() / 1000 + 0.1;
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
}

/** Writes screenshots/<project>/<name>.png once the screen is still, and checks it with axe. */
export async function captureScreen(page: Page, name: string) {
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  const maxAttemptCount = 6;
  let previousImage: Buffer | undefined;

  for (let attempt = 0; attempt < maxAttemptCount; attempt += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) break;
    previousImage = image;
  }
  expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
}
