import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { AppOptions } from './e2e/support/fixtures';
import { PORTS } from './e2e/support/ports';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// With REUSE_SERVERS=1 the tests run against a running `npm run dev -- --no-ticker`.
const reuseExistingServer = process.env.REUSE_SERVERS === '1';

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

export default defineConfig<AppOptions>({
  forbidOnly: Boolean(process.env.CI),
  // The tests share one server, and some publish items to it.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORTS.app}`,
    viewport: PHONE,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'dark', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'light',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, appearance: 'light' },
    },
    {
      name: 'small',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: SMALL_PHONE, safeArea: { top: 20, bottom: 0 } },
    },
  ],
  webServer: [
    {
      name: 'server',
      cwd: 'server',
      command: `rm -rf var/e2e && exec .venv/bin/python -m dev --port ${PORTS.api} --data-directory var/e2e --no-ticker`,
      url: `http://127.0.0.1:${PORTS.api}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 180_000,
      reuseExistingServer,
    },
    {
      name: 'app',
      command: `npm run export:preview && sirv dev/dist --single --quiet --port ${PORTS.app}`,
      port: PORTS.app,
      timeout: 600_000,
      reuseExistingServer,
    },
  ],
});
