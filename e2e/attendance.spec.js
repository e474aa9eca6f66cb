import { expect } from '@playwright/test';
import { buildRelativeSchedule } from '../dev/builders.js';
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

async function publishRounds(seeder, roundCount) {
  const events = [];
  for (let round = 1; round <= roundCount; round += 1) {
    const fields = { title: { en: `Round ${round}` }, registrationUrls: ['club.example/entry'] };
    events.push(await seeder.publishEvent({ ...fields, ...buildRelativeSchedule(10 + round) }));
  }
  return events;
}

test('un-attending in My Events moves no other row', async ({ seeder, openPhone }) => {
  const session = await seeder.signIn();
  for (const event of await publishRounds(seeder, 3)) await seeder.attendEvent(session, event);
  const phone = await openPhone({ session });
  await phone.openTab('My Events');
  await expect(phone.getByRole('tab', 'Upcoming · 3')).toBeVisible();
  const buttons = [1, 2, 3].map(round => phone.getByRole('checkbox', `Attend: Round ${round}`));
  const listBoxes = () => Promise.all(buttons.map(button => button.boundingBox()));
  const initialBoxes = await listBoxes();

  await buttons[0].click();
  await buttons[1].click();

  await expect(phone.getByRole('tab', 'Upcoming · 1')).toBeVisible();
  expect(await listBoxes()).toEqual(initialBoxes);
});

test('the toast ends before the column of Attend buttons', async ({ seeder, openPhone }) => {
  await publishRounds(seeder, 1);
  const phone = await openPhone({ session: await seeder.signIn() });
  const attendButton = phone.getByRole('checkbox', 'Attend: Round 1');

  await attendButton.click();

  const toastBox = await phone.getByRole('status').boundingBox();
  expect(toastBox.x + toastBox.width).toBeLessThan((await attendButton.boundingBox()).x);
});

test('a double tap on a tick in My Events changes nothing', async ({ seeder, openPhone }) => {
  const session = await seeder.signIn();
  for (const event of await publishRounds(seeder, 3))
    await seeder.attendEvent(session, event, { isRegistered: true });
  const phone = await openPhone({ session });
  await phone.openTab('My Events');
  const mark = phone.getByRole('checkbox', "I've registered: Round 2");
  await expect(mark).toBeChecked();

  await phone.getByRole('checkbox', 'Attend: Round 2').dblclick({ delay: 75 });

  await expect(phone.getByText('Added to My Events')).toBeVisible();
  await expect(phone.getByRole('tab', 'Upcoming · 3')).toBeVisible();
  await expect(mark).toBeChecked();
});
