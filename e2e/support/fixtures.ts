import { expect, test as base } from '@playwright/test';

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

    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
