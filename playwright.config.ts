import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { PREVIEW_URL, SERVER_URL, TIME_ZONE } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: SERVER_URL,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run --silent e2e:serve',
    // The preview proxies this path, so a 200 means that both servers are ready.
    url: `${PREVIEW_URL}/healthz`,
    reuseExistingServer: !process.env.CI,
    stdout: 'pipe',
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
