import { expect, test as base } from '@playwright/test';

// Chromium logs the requests that a test makes fail, and Reanimated notes Reduce Motion.
const EXPECTED_MESSAGE =
  /^(Failed to load resource|WebSocket connection to|\[Reanimated] Reduced motion)/;

export interface AppOptions {
  appearance: 'dark' | 'light';
  safeArea: { top: number; bottom: number };
}

export const test = base.extend<AppOptions>({
  appearance: ['dark', { option: true }],
  safeArea: [{ top: 47, bottom: 24 }, { option: true }],

  async page({ page, appearance, safeArea }, runTest) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });
    await page.addInitScript((value) => {
      if (window === window.top && location.protocol === 'http:') {
        localStorage.setItem('scenario.initialAppearance', value);
      }
    }, appearance);

    const loggedProblems: string[] = [];
    page.on('pageerror', (error) => loggedProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !EXPECTED_MESSAGE.test(message.text())) loggedProblems.push(message.text());
    });
    await runTest(page);
    expect(loggedProblems).toEqual([]);
  },
});

export { expect };
