import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  listTexts,
  openSetting,
  openTab,
  pressButton,
} from '../../test/actions.js';
import {
  enterForeground,
  launchApp,
  launchSynchronized,
  network,
  publishAttendedEvent,
  relaunchOffline,
  seeder,
  setDeviceTime,
  synchronizeApp,
} from '../../test/fixture.js';

test('offline, Home shows the cached events with the banner, and Attend is disabled', async () => {
  await seeder.publishEvent();
  await launchSynchronized({ session: await seeder.signIn() });
  await relaunchOffline();

  await expectText('Offline');
  const attendButton = screen.getByRole('checkbox', { name: 'Attend: Round 1' });
  fireEvent.press(attendButton);

  await expectText("You're offline. Reconnect to make changes.");
  expect(attendButton).toBeDisabled();
  expect(attendButton).not.toBeChecked();
});

test('the cached list shows before any response', async () => {
  await seeder.publishEvent();
  await launchSynchronized();
  network.holdResponses(/./);
  await launchApp();
  expect(screen.getByText('Round 1')).toBeOnTheScreen();
});

test('the banner gives the age of the last successful synchronization', async () => {
  await launchSynchronized();
  network.replaceResponses(/^GET \/catalog/, { status: 500 });
  setDeviceTime(Date.now() + 14 * 60_000);
  await synchronizeApp();

  setDeviceTime(Date.now() + 14 * 60_000);
  await relaunchOffline();

  await expectText('Offline · updated 28 minutes ago');
});

describe('offline after seeing only Home', () => {
  beforeEach(async () => {
    const contacts = [{ role: 'timing', phone: '+371 21 234 567' }];
    const { id: organizerId } = await seeder.publishOrganizer({ contacts });
    await seeder.publishEvent({ organizerId, info: { en: 'Paddock opens at 08:00' } });
    await launchSynchronized();
    await relaunchOffline();
    await pressButton(/^Round 1/);
  });

  test('an event has its official information', () => expectText('Paddock opens at 08:00'));

  test('an event says that its media is missing', () =>
    expectText("Photos, results and videos couldn't be loaded"));

  test('its organizer has the contacts', async () => {
    await pressButton('Daugava Moto Club');
    await openTab('Contacts');
    await expectText('+371 21 234 567');
  });

  test('its track has the map', async () => {
    await pressButton('Biķernieku trase');
    await expectLabel('Map: Biķernieku trase');
  });
});

test('My Events lists the attended events offline', async () => {
  await launchSynchronized(await publishAttendedEvent());
  await relaunchOffline();
  await openTab('My Events');
  await expectText('Round 1');
});

test('a page that was opened before a cancellation shows the cancellation offline', async () => {
  const { event, session } = await publishAttendedEvent();
  const link = `events/${event.id}`;
  await launchSynchronized({ session, link });
  await seeder.cancelEvent(event, 'Flooded paddock');
  await synchronizeApp();
  await relaunchOffline({ link });
  await expectText('Flooded paddock');
});

test('the app reconnects and loads by itself', async () => {
  await seeder.publishEvent();
  await relaunchOffline();
  network.restore();
  await expectText('Round 1');
  await expectNoText(/^Offline/);
});

test.each([
  ['a 503 response', () => network.replaceResponses(/./, { status: 503 })],
  [
    "a captive portal's HTML",
    () =>
      network.replaceResponses(/./, {
        status: 200,
        contentType: 'text/html',
        body: '<h1>Log in</h1>',
      }),
  ],
  ['the 10 s timeout', () => network.holdResponses(/./)],
])('%s shows the banner and keeps the cached list', async (description, breakNetwork) => {
  await seeder.publishEvent();
  await launchSynchronized();
  breakNetwork();
  await enterForeground();
  await expectText(/^Offline/);
  expect(screen.getByText('Round 1')).toBeOnTheScreen();
});

test("a captive portal's HTML is not taken for a successful write", async () => {
  await launchApp({ session: await seeder.signIn() });
  network.replaceResponses(/^DELETE/, {
    status: 200,
    contentType: 'text/html',
    body: '<h1>Log in</h1>',
  });
  await openSetting('Delete account');
  await pressButton('Delete');
  await expectText("Couldn't save, try again");
});

test.each([
  ['500', { status: 500 }],
  ['429', { status: 429 }],
  ['an HTML 403', { status: 403, contentType: 'text/html', body: '<h1>Blocked</h1>' }],
])('after %s, the stored events stay with a notice', async (description, response) => {
  await seeder.publishEvent();
  await launchSynchronized();
  network.replaceResponses(/^GET \/catalog/, response);
  await synchronizeApp();
  expect(listTexts(/^(Couldn't|Round)/)).toEqual(["Couldn't update", 'Round 1']);
});

test('the notice ends with the next successful synchronization', async () => {
  await launchSynchronized();
  network.replaceResponses(/./, { status: 500 });
  await synchronizeApp();
  network.restore();
  await synchronizeApp();
  expect(screen.queryByText("Couldn't update")).toBeNull();
});
