import { fireEvent, screen } from '@testing-library/react-native';
import { expectNoText, expectText, openSetting, openTab, pressButton } from '../../test/actions.js';
import {
  enterForeground,
  launchApp,
  network,
  platform,
  publishAttendedEvent,
  seeder,
  setDeviceTime,
  synchronizeApp,
} from '../../test/fixture.js';
import { terminateApp } from '../../test/renderApp.jsx';

async function launchOnline(options) {
  await launchApp(options);
  await expectText('Round 1');
  await synchronizeApp();
}

async function relaunchOffline(options) {
  network.disconnect();
  await launchApp(options);
  await expectText(/^Offline/);
}

test('offline, Home shows the cached events with the banner, and Attend is disabled', async () => {
  await seeder.publishEvent();
  await launchOnline({ session: await seeder.signIn() });
  await relaunchOffline();

  const attendButton = screen.getByRole('checkbox', { name: 'Attend: Round 1' });
  fireEvent.press(attendButton);

  await expectText("You're offline. Reconnect to make changes.");
  expect(attendButton).toBeDisabled();
  expect(attendButton).not.toBeChecked();
});

test('the cached list shows before any response', async () => {
  await seeder.publishEvent();
  await launchOnline();
  network.holdResponses(/./);
  await launchApp();
  expect(screen.getByText('Round 1')).toBeOnTheScreen();
});

test('the banner gives the age of the data', async () => {
  await seeder.publishEvent();
  await launchOnline();
  terminateApp();
  setDeviceTime(Date.now() + 2 * 60 * 60_000);
  await relaunchOffline();
  await expectText('Offline · updated 2 hours ago');
});

test('an event that was only seen in a list opens offline', async () => {
  await seeder.publishEvent({ priceAmount: 165 });
  await launchOnline();
  await relaunchOffline();
  await pressButton(/^Round 1/);
  await expectText('€165');
});

test('an attended event opens offline from My Events with its full page', async () => {
  const { session } = await publishAttendedEvent({ info: { en: 'Paddock opens at 08:00' } });
  await launchOnline({ session });
  await relaunchOffline();
  await openTab('My Events');
  await pressButton(/^Round 1/);
  await expectText('Paddock opens at 08:00');
});

test('a cached page does not hide a cancellation that the attendance list has', async () => {
  const { event, session } = await publishAttendedEvent();
  const link = `events/${event.id}`;
  await launchOnline({ session, link });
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
  await launchOnline();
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
  ['truncated', text => text.slice(0, -9)],
  ['of another shape', text => text.replace('"classes":["600cc"]', '"classes":7')],
])('a cache entry that is %s is a cache miss', async (description, corruptText) => {
  await seeder.publishEvent();
  await launchOnline();
  const { values } = platform.storage;
  const key = Object.keys(values).find(name => name.includes('getEvents'));
  values[key] = corruptText(values[key]);
  await relaunchOffline();
  await expectText("You're offline");
});
