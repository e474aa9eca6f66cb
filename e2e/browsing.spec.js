import { expect } from '@playwright/test';
import { renderDemoPhoto } from '../dev/demo/images.js';
import { insertDemoData } from '../dev/demo/insertDemoData.js';
import { test } from './support/fixtures.js';

test('a guest finds an Estonian race in the demo data and shares it', async ({
  seeder,
  openPhone,
}) => {
  await insertDemoData(seeder);
  const phone = await openPhone();
  await expect(phone.getByText(/Live now/)).toBeVisible();

  await phone.getByRole('checkbox', 'Estonia').click();
  await phone.getByRole('checkbox', 'Races').click();
  await expect(phone.getByText('Evening track session')).toBeHidden();
  await phone.pressButton(/^Amber Cup, round 3/);
  await expect(phone.getByText(/Transponders can be rented/)).toBeVisible();
  await phone.pressButton('Share');

  const sharedText = await phone.page
    .getByRole('region', { name: 'Stand-in calls' })
    .getByText('/share/events/')
    .textContent();
  await phone.page.goto(/http\S+/.exec(sharedText)[0]);
  await expect(phone.page.getByRole('heading', { name: 'Amber Cup, round 3' })).toBeVisible();
});

test('dragging the month grid to the left shows the next month', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab('Calendar');
  const monthHeading = phone.getByRole('heading', /\d{4}$/);
  await phone.pressButton('Next month');
  const nextMonth = await monthHeading.textContent();
  await phone.pressButton('Today');

  const { x, y } = await monthHeading.boundingBox();
  await phone.page.mouse.move(x + 300, y + 150);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 100, y + 150, { steps: 10 });
  await phone.page.mouse.up();

  await expect(monthHeading).toHaveText(nextMonth);
});

test('a double tap enlarges a results sheet', async ({ seeder, openPhone }) => {
  const { id: eventId } = await seeder.publishEvent();
  await seeder.publishMedia({ eventId, kind: 'result', file: await renderDemoPhoto(0) });
  const phone = await openPhone({ link: `amberlap://events/${eventId}` });
  await phone.pressButton('Results 1');
  const image = phone.getByRole('img', 'Image 1');
  const { x, y, width, height } = await image.boundingBox();

  await phone.page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 30 });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
});
