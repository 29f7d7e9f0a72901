import { defineConfig } from '@playwright/test';

import { VIEWPORT } from './e2e/support/display-options';
import { findChromium } from './scripts/find-chromium';

const SERVER_PORT = 8099;
const previewUrl = process.env.PREVIEW_URL;

// Playwright empties its output directory, so concurrent runs need one each. Workers inherit the id.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  workers: previewUrl ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${SERVER_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dist-web --single --quiet --port ${SERVER_PORT}`,
        port: SERVER_PORT,
        timeout: 900_000,
      },
});
