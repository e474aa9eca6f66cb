import { waitFor } from '@testing-library/react-native';
import {
  completeSignIn,
  expectReminderCount,
  expectText,
  listReminders,
  openSetting,
  openTab,
  pressButton,
} from '../../test/actions.js';
import {
  enterForeground,
  launchApp,
  network,
  platform,
  publishAttendedEvent,
  seeder,
  synchronizeApp,
} from '../../test/fixture.js';

let session;

beforeEach(async () => {
  ({ session } = await publishAttendedEvent());
  await launchApp({ session });
  await expectReminderCount(2);
});

async function expectNothingOfRider() {
  await synchronizeApp();
  const storedText = JSON.stringify(platform.storage.values);
  for (const value of [session.token, session.user.id, session.user.email])
    expect(storedText).not.toContain(value);
  expect(listReminders()).toEqual([]);
}

async function expireSession() {
  await seeder.callApi(session, 'DELETE /auth/session');
  await enterForeground();
  await expectText('Your session has ended. Sign in again.');
}

test('after sign-out, the next rider finds nothing of the previous one', async () => {
  await openSetting('Sign out');
  await pressButton('Sign in');
  await completeSignIn('next.rider@example.test');
  await openTab('My Events');
  await expectText('Tap Attend on any event.');
  await expectNothingOfRider();
});

test('sign-out ends the session on the server', async () => {
  await openSetting('Sign out');
  await waitFor(() => expect(seeder.callApi(session, 'GET /me')).rejects.toThrow('401'));
});

test('sign-out works offline', async () => {
  network.disconnect();
  await openSetting('Sign out');
  await expectNothingOfRider();
});

test('responses that arrive after sign-out are discarded', async () => {
  const releaseResponses = network.holdResponses(/^GET \/(me|users)/);
  network.requests.length = 0;
  await enterForeground();
  await waitFor(() =>
    expect(network.requests).toContainEqual(expect.stringMatching(/^GET \/users/)),
  );
  await openSetting('Sign out');
  releaseResponses();
  await pressButton('Sign in');
  await completeSignIn('next.rider@example.test');
  await expectNothingOfRider();
});

test('deleting the account clears the device after a confirmation', async () => {
  await openSetting('Delete account');
  await pressButton('Delete');
  await expectText('Your account is deleted');
  await expectNothingOfRider();
});

test('an expired session signs the user out but keeps the reminders', async () => {
  await expireSession();
  await launchApp();
  await synchronizeApp();
  await openTab('My Events');
  await expectText('Sign in');
  expect(listReminders()).toHaveLength(2);
});

test("another account's sign-in clears the reminders of an expired session at once", async () => {
  await expireSession();
  network.holdResponses(/^GET \/users/);
  await openSetting('Sign in');
  await completeSignIn('next.rider@example.test');
  await expectReminderCount(0);
});
