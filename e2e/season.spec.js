import { expect } from '@playwright/test';
import { buildSchedule } from '../dev/builders.js';
import { test } from './support/fixtures.js';

async function submitForm(phone) {
  await phone.pressButton(/^Submit/);
  await expect(phone.getByRole('button', /^Submit/)).toBeHidden();
}

test('a member enters a series, a moderator approves it, and a guest finds it in the season view', async ({
  seeder,
  openPhone,
}) => {
  const { id: organizerId } = await seeder.publishOrganizer();
  const link = `amberlap://organizers/${organizerId}`;

  const member = await openPhone({
    session: await seeder.signInContributor({ organizerId }),
    link,
  });
  await member.pressButton('Add event');
  await member.fillField('Title (English)', 'Evening session');
  await member.getByRole('radio', 'Training day').click();
  await member.pressButton(/^Track:/);
  await member.getByRole('radio', 'Biķernieku trase').click();
  await member.pickDate(/^Start, Date/, '2099-06-03');
  await member.pickDate(/^Weekly until/, '2099-07-01');
  await member.getByRole('checkbox', 'Wednesday, 24 June').click();
  await member.getByRole('checkbox', '600cc').click();
  await submitForm(member);

  const moderator = await openPhone({ session: seeder.moderator });
  await moderator.openSetting('Review Queue');
  await moderator.pressButton(/^Evening session/);
  await expect(moderator.getByText('4 dates')).toBeVisible();
  await moderator.pressButton('Approve');
  await expect(moderator.getByText('Nothing to review')).toBeVisible();

  const guest = await openPhone({ link });
  await expect(guest.getByText('2099 season · 4 training days')).toBeVisible();
  await guest.openTab('Calendar');
  await guest.getByRole('radio', 'Season').click();
  await guest.pressButton(/^Wednesday, 1 July/);
  await expect(guest.getByText('Wed 1 Jul 2099, 09:00–18:00')).toBeVisible();
});

test('two members change one text of an edited event, and the second one decides', async ({
  seeder,
  openPhone,
}) => {
  const event = await seeder.editEvent(await seeder.publishEvent(), { priceAmount: 60 });

  async function openEditor(info) {
    const session = await seeder.signInContributor({ organizerId: event.organizerId });
    const phone = await openPhone({ session, link: `amberlap://events/${event.id}` });
    await phone.pressButton('Edit event');
    await phone.fillField('Official information (English)', info);
    return phone;
  }

  async function publishForm(phone) {
    await submitForm(phone);
    await seeder.approveSubmission((await seeder.listItems(seeder.moderator, '/review'))[0]);
  }

  const first = await openEditor('Bring tyres.');
  const second = await openEditor('Bring fuel.');
  await first.fillField('Entry price', '70');
  await publishForm(first);

  await second.pressButton('Submit');
  await expect(second.getByText('Published now: Official information (English)')).toBeInViewport();
  await second.fillField('Official information (English)', 'Bring tyres and fuel.');
  await publishForm(second);

  expect(await seeder.getEvent(event.id)).toMatchObject({
    priceAmount: 70,
    info: { en: 'Bring tyres and fuel.' },
  });
});

test('a postponed and reinstated round stays in My Events, with its new date', async ({
  seeder,
  openPhone,
}) => {
  const event = await seeder.publishEvent(buildSchedule('2099-06-13'));
  const riderSession = await seeder.signIn();
  await seeder.attendEvent(riderSession, event);
  const session = await seeder.signInContributor({ organizerId: event.organizerId });
  const member = await openPhone({ session, link: `amberlap://events/${event.id}` });
  const moderator = await openPhone({ session: seeder.moderator });
  const rider = await openPhone({ session: riderSession });

  async function publishChange() {
    await submitForm(member);
    await moderator.openSetting('Review Queue');
    await moderator.pressButton(/^Round 1.*Saved/);
    await moderator.pressButton('Approve');
    await expect(moderator.getByText('Nothing to review')).toBeVisible();
    await Promise.all([member, moderator, rider].map(({ page }) => page.reload()));
    await rider.openTab('My Events');
  }

  await member.pressButton(/^Change status/);
  await member.fillField('Reason', 'Rain');
  await publishChange();
  await expect(rider.getByText('New date to be announced')).toBeVisible();

  await expect(member.getByText('This event is postponed')).toBeVisible();
  await member.pressButton(/^Change status/);
  await member.pickDate(/^Start, Date/, '2099-07-04');
  await publishChange();
  await expect(rider.getByText('Moved from 13 Jun 2099')).toBeVisible();
});
