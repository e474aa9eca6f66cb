import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import express from 'express';
import { createSeeder } from '../../dev/seeder.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { PREVIEW_DIRECTORY } from './buildPreview.js';
import { createPhone } from './phone.js';

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  // eslint-disable-next-line no-empty-pattern
  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  seeder: async ({ server }, provide) => provide(await createSeeder(server.apiUrl)),

  /** `openPhone({ session, link })` starts the preview with its own storage. */
  async openPhone({ browser, server }, provide) {
    const previewServer = express().use(express.static(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
    await once(previewServer, 'listening');
    const origin = `http://127.0.0.1:${previewServer.address().port}`;
    const pageErrors = [];

    await provide(async ({ session, link = '' } = {}) => {
      const localStorage = Object.entries(session ?? {}).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      const storageState = { cookies: [], origins: [{ origin, localStorage }] };
      const page = await browser.newPage({ storageState });
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(`${origin}/?${new URLSearchParams({ apiUrl: server.apiUrl, link })}`);
      return createPhone(page);
    });

    await Promise.all(browser.contexts().map(context => context.close()));
    previewServer.close();
    expect(pageErrors).toEqual([]);
  },
});
