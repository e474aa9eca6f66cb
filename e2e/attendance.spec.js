import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test("a guest's tap leads through the mailed code to My Events", async ({ seeder, openPhone }) => {
  const event = await seeder.publishEvent();
  const phone = await openPhone();

  await phone.pressButton(/^Round 1/);
  await phone.getByRole('checkbox', 'Attend: Round 1').click();
  await phone.signIn('new.rider@example.test');
  await expect(phone.getByText('1 rider attending')).toBeVisible();

  await phone.pressButton('Back');
  await phone.openTab('My Events');
  await expect(phone.getByRole('tab', 'Upcoming · 1')).toBeVisible();
  await expect(phone.getByText(/^Reminder on/)).toBeVisible();
  await expect.poll(() => seeder.getEvent(event.id)).toMatchObject({ attendeeCount: 1 });
});
