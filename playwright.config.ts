import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PREVIEW_URL, PREVIEW_WEB_SERVER } from './e2e/support/preview';

export default defineConfig({
  outputDir: 'output/test-results',
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...BROWSER_OPTIONS, baseURL: PREVIEW_URL },
  webServer: PREVIEW_WEB_SERVER,
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: '*.capture.ts' },
    { name: 'bench', testDir: 'bench/browser', testMatch: '*.ts' },
  ],
});
