import { expect } from '@playwright/test';
import { renderDemoPhoto } from '../dev/demo/images.js';
import { test } from './support/fixtures.js';

test('a new user gets an organizer page and edits it, and a guest sees the result', async ({
  seeder,
  openPhone,
}) => {
  const applicant = await openPhone();
  const moderator = await openPhone({ session: seeder.moderator });

  async function approveSubmission(expectedText) {
    await moderator.openSetting('Review Queue');
    await moderator.pressButton(/^Žaibo Trasa/);
    await expect(moderator.getByText(expectedText)).toBeVisible();
    await moderator.pressButton('Approve');
    await expect(moderator.getByText('Nothing to review')).toBeVisible();
    await moderator.pressButton('Back');
  }

  await applicant.openTab('Settings');
  await applicant.pressButton('Sign in');
  await applicant.signIn('club@example.test');
  await applicant.pressButton(/^Apply to contribute/);
  await applicant.getByRole('radio', 'Organizer').click();
  await applicant.fillField('Name', 'Žaibo Trasa');
  await applicant.fillField('Reason', 'We run track days');
  await applicant.pressButton('Submit');
  await expect(applicant.getByText('Waiting for review')).toBeVisible();
  await approveSubmission('We run track days');

  await applicant.page.reload();
  await applicant.pressButton('Organizers');
  await applicant.pressButton(/^Žaibo Trasa/);
  await applicant.pressButton('Edit');
  const fileChooser = applicant.page.waitForEvent('filechooser');
  await applicant.pressButton('Choose logo');
  await (
    await fileChooser
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: await renderDemoPhoto(0) });
  await expect(applicant.getByRole('button', 'Remove logo')).toBeVisible();
  await applicant.fillField('Phone', '+370 (612) 34-567');
  await applicant.pressButton('Add link');
  await applicant.fillField('Link 1', 'instagram.com/zaibo');
  await applicant.pressButton('Preview');
  await applicant.pressButton('Submit');
  await expect(applicant.getByRole('tab', 'Contacts')).toBeVisible();
  await approveSubmission('Now: +370 612 34567');

  const guest = await openPhone();
  await guest.pressButton('Organizers');
  await guest.pressButton(/^Žaibo Trasa/);
  await guest.openTab('Contacts');
  await expect(guest.getByText('+370 612 34567')).toBeVisible();
  await expect(guest.getByText('@zaibo')).toBeVisible();
  await expect(guest.page.locator('main img:visible')).toHaveJSProperty('naturalHeight', 512);
});

test('a second person joins a page that was edited before', async ({ seeder, openPhone }) => {
  const organizer = await seeder.editOrganizer(await seeder.publishOrganizer(), { country: 'LV' });
  const link = `amberlap://organizers/${organizer.id}`;
  await seeder.signInContributor({ organizerId: organizer.id, email: 'first@club.example' });

  const applicant = await openPhone({ link });
  await applicant.openTab('Contacts');
  await applicant.pressButton(/^Do you run this page/);
  await applicant.signIn('second@club.example');
  await applicant.fillField('Reason', 'I am the secretary');
  await applicant.pressButton('Submit');
  await expect(applicant.getByText('Sent for review')).toBeVisible();

  const moderator = await openPhone({ session: seeder.moderator });
  await moderator.openSetting('Review Queue');
  await moderator.pressButton(/^Daugava Moto Club/);
  await moderator.pressButton('Approve');
  await expect(moderator.getByText('Nothing to review')).toBeVisible();

  await applicant.page.reload();
  await applicant.pressButton('Managers');
  await expect(applicant.getByRole('button', 'Remove: first@club.example')).toBeVisible();
});
