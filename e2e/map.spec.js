import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test('the map shows loaded tiles and the marker with the network blocked', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.pressButton('Tracks');
  await expect(phone.getByText('Biķernieku trase')).toBeVisible();

  // The preview's own scripts stand for the bundle that is installed on a phone.
  const bundleUrl = new URL('/_expo/static/js/', page.url()).href;
  const blockedUrls = [];
  await page.route(
    url => !url.href.startsWith(bundleUrl),
    route => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  await phone.pressButton(/^Biķernieku trase/);

  const map = page.getByTitle('Map: Biķernieku trase').contentFrame();
  await expect(map.locator('.track-marker')).toBeVisible();
  const listTileWidths = () =>
    map
      .locator('img.leaflet-tile-loaded')
      .evaluateAll(tiles => tiles.map(tile => tile.naturalWidth));
  await expect.poll(listTileWidths).toContain(512);
  expect(blockedUrls.filter(url => !url.startsWith(server.apiUrl))).toEqual([]);
});

test('the marker is centred after the map loaded without a size', async ({ openPhone }) => {
  const phone = await openPhone();
  const hidingStyle = await phone.page.addStyleTag({ content: 'iframe { display: none }' });
  await phone.pressButton('Tracks');
  await phone.pressButton(/^Biķernieku trase/);
  const frame = phone.page.getByTitle('Map: Biķernieku trase');
  const marker = frame.contentFrame().locator('.track-marker');
  await expect(marker).toBeAttached();

  await hidingStyle.evaluate(element => element.remove());

  const findCentreX = locator => locator.boundingBox().then(({ x, width }) => x + width / 2);
  await expect(marker).toBeVisible();
  await expect.poll(() => findCentreX(marker)).toBeCloseTo(await findCentreX(frame), -1);
});
