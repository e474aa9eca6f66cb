import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.js';

const viewport = { width: 390, height: 844 };

export default defineConfig(baseConfig, {
  testMatch: 'capture.js',
  timeout: 1_200_000,
  workers: 3,
  projects: [
    { name: 'light', use: { viewport } },
    { name: 'dark', use: { viewport, colorScheme: 'dark' } },
    { name: 'lt-320', use: { viewport: { width: 320, height: 640 }, locale: 'lt-LT' } },
  ],
});
