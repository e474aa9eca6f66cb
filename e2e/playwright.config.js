import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: fileURLToPath(new URL('support/buildPreview.js', import.meta.url)),
  outputDir: fileURLToPath(new URL('../test-results', import.meta.url)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1200, height: 900 },
    locale: 'en-GB',
    timezoneId: 'Europe/Riga',
    actionTimeout: 20_000,
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
  },
});
