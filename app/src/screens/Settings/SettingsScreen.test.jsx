import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fillField,
  listCalls,
  openTab,
  pressButton,
  pressRole,
  selectOption,
  submitForReview,
} from '../../../test/actions.js';
import { launchApp, network, platform, seeder, synchronizeApp } from '../../../test/fixture.js';

let session;

beforeEach(async () => {
  session = await seeder.signIn();
});

async function openSettings() {
  await launchApp({ session });
  await openTab('Settings');
}

const expectUser = fields =>
  waitFor(async () => expect(await seeder.callApi(session, 'GET /me')).toMatchObject(fields));

describe('language', () => {
  test('outlasts a restart, whatever the language of the device', async () => {
    await openSettings();
    await pressRole('radio', 'Eesti');
    await synchronizeApp();
    await launchApp();
    await expectText('Avaleht');
  });

  test('is saved to the account', async () => {
    await openSettings();
    await pressRole('radio', 'Eesti');
    await expectUser({ language: 'et' });
  });

  test('is sent again after reconnecting', async () => {
    await openSettings();
    network.disconnect();
    await pressRole('radio', 'Eesti');
    await expectText(/^Ühendus puudub/);
    network.restore();
    await expectUser({ language: 'et' });
  });
});

describe('notifications', () => {
  test.each([
    ['Reminders', 'reminders'],
    ['New events', 'newEvents'],
    ['Event changes', 'changes'],
    ['New media', 'media'],
  ])('the %s toggle is saved to the account', async (label, name) => {
    await openSettings();
    fireEvent(screen.getByLabelText(label), 'valueChange', false);
    await expectUser({ notifyPrefs: { [name]: false } });
  });

  test('a toggle changes at once and rolls back if the save fails', async () => {
    await openSettings();
    network.replaceResponses(/^PATCH/, { status: 500 });
    fireEvent(screen.getByLabelText('New media'), 'valueChange', false);
    expect(screen.getByLabelText('New media')).toHaveProp('value', false);
    await expectText("Couldn't save, try again");
    expect(screen.getByLabelText('New media')).toHaveProp('value', true);
  });

  test('a denied permission is explained, with a link to the system settings', async () => {
    platform.notifications.permission.status = 'denied';
    await openSettings();
    await pressButton('Notifications are blocked');
    expect(listCalls('notifications')).toEqual(['open system settings']);
  });

  test('a failed registration is explained and can be retried', async () => {
    platform.pushGateway.isRefusing = true;
    await openSettings();
    await expectText("Couldn't register for updates");
    platform.pushGateway.isRefusing = false;
    await pressButton("Couldn't register for updates");
    await expectNoText("Couldn't register for updates");
  });
});

describe('applying to contribute', () => {
  const submitApplication = () =>
    seeder.callApi(session, 'POST /applications', { kind: 'team', reason: 'We race' });

  test('for an existing page shows the pending status', async () => {
    const organizer = await seeder.publishOrganizer();
    await openSettings();
    await pressButton('Apply to contribute');
    await pressRole('radio', 'Organizer');
    await selectOption('Organizer page', organizer.name);
    await fillField('Reason', 'I am the secretary');
    expect((await submitForReview()).payload).toMatchObject({
      kind: 'organizer',
      organizerId: organizer.id,
    });
    await expectText('Waiting for review');
  });

  test('shows the reason for a rejection', async () => {
    await seeder.rejectSubmission(await submitApplication(), 'Tell us more');
    await openSettings();
    await expectText('Tell us more');
  });

  test('offers the Contributor Hub on the next visit after approval', async () => {
    const application = await submitApplication();
    await openSettings();
    await expectText('Waiting for review');
    await openTab('Home');
    await seeder.approveSubmission(application);
    await openTab('Settings');
    await expectText('Contributor Hub');
  });
});

test('About has the version, the stored data and the credits', async () => {
  await openSettings();
  await pressButton('About and privacy');
  for (const text of [/^Version \d/, 'What we store', /GeoNames/]) await expectText(text);
});
