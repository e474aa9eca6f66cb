import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectResponse,
  expectText,
  fillField,
  listCalls,
  openSetting,
  openTab,
  pressAndConfirm,
  pressButton,
  pressRole,
  selectOption,
  submitForReview,
} from '../../../test/actions.js';
import {
  launchApp,
  launchSynchronized,
  network,
  platform,
  seeder,
  synchronizeApp,
} from '../../../test/fixture.js';

let session;

beforeEach(async () => {
  session = await seeder.signIn();
});

async function openSettings() {
  await launchApp({ session });
  await openTab('Settings');
}

const expectUser = fields => expectResponse(session, 'GET /me', fields);

describe('language', () => {
  test('follows the device until one is picked', async () => {
    await launchSynchronized();
    platform.device.languageCodes = ['et'];
    await launchApp();
    await expectText('Avaleht');
  });

  test('of the account is not changed by opening the app on another phone', async () => {
    await launchSynchronized({ session });
    await seeder.callApi(session, 'PATCH /me', { language: 'lv' });
    await launchSynchronized();
    await expectUser({ language: 'lv' });
  });

  test('renames the notification channels', async () => {
    await openSettings();
    await pressRole('radio', 'Lietuvių');
    await waitFor(() => expect(platform.notifications.channelNames.reminders).toBe('Priminimai'));
  });

  test('that is unchanged does not rename the channels at each synchronization', async () => {
    await launchSynchronized();
    const setChannelNames = jest.spyOn(platform.notifications, 'setChannelNames');
    await synchronizeApp();
    expect(setChannelNames).not.toHaveBeenCalled();
  });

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

  test('again replaces the open application, as the form says', async () => {
    await submitApplication();
    await openSettings();
    await pressButton('Waiting for review');
    await pressRole('radio', 'Organizer');
    await fillField('Name', 'Zemgale Riders');
    await expectText('Submitting again replaces it.');
    expect((await submitForReview()).payload.organizerName).toBe('Zemgale Riders');
  });

  test('can be withdrawn', async () => {
    await submitApplication();
    await openSettings();
    await pressButton('Waiting for review');
    await pressAndConfirm(/^Withdraw/);
    await expectResponse(seeder.moderator, 'GET /review', { items: [] });
  });

  test('with the name of an existing page offers that page', async () => {
    const organizer = await seeder.publishOrganizer();
    await openSettings();
    await pressButton('Apply to contribute');
    await pressRole('radio', 'Organizer');
    await fillField('Name', 'daugava moto-club');
    await pressButton(organizer.name);
    await expectLabel(`Organizer page: ${organizer.name}`);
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

test('About has the version and the credits', async () => {
  await openSettings();
  await pressButton('About and privacy');
  for (const text of [/^Version \d/, /GeoNames/]) await expectText(text);
});

test.each(['About and privacy', 'Sign in'])(
  '"%s" links to the privacy policy, terms and support',
  async name => {
    await launchApp();
    await openSetting(name);
    screen.getAllByRole('link').forEach(link => fireEvent.press(link));
    expect(listCalls('links')).toEqual(
      ['privacy', 'terms', 'support'].map(path => `${platform.apiUrl}/${path}?language=en`),
    );
  },
);
