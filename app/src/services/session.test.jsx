import { waitFor } from '@testing-library/react-native';
import {
  completeSignIn,
  expectReminderCount,
  expectRequest,
  expectText,
  listReminders,
  openSetting,
  openTab,
  pressButton,
  signOut,
} from '../../test/actions.js';
import {
  enterForeground,
  launchApp,
  network,
  platform,
  publishAttendedEvent,
  relaunchOffline,
  seeder,
  synchronizeApp,
} from '../../test/fixture.js';

let session;

beforeEach(async () => {
  ({ session } = await publishAttendedEvent());
  await launchApp({ session });
  await expectReminderCount(2);
});

async function expectPrivateDataCleared() {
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
  await signOut();
  await pressButton('Sign in');
  await completeSignIn('next.rider@example.test');
  await openTab('My Events');
  await expectText('Tap Attend on any event.');
  await expectPrivateDataCleared();
});

test('sign-out ends the session on the server', async () => {
  await signOut();
  await waitFor(() => expect(seeder.callApi(session, 'GET /me')).rejects.toThrow('401'));
});

test('offline, sign-out first warns that signing in needs a connection', async () => {
  await relaunchOffline();
  await openSetting('Sign out');
  await expectText(/you can't sign in again without a connection/);
});

test('sign-out works offline', async () => {
  network.disconnect();
  await signOut();
  await expectPrivateDataCleared();
});

test('responses that arrive after sign-out are discarded', async () => {
  const releaseResponses = network.holdResponses(/^GET \/me/);
  network.requests.length = 0;
  platform.lifecycle.enterForeground();
  await expectRequest(/^GET \/me\/attendance/);
  await signOut();
  releaseResponses();
  await pressButton('Sign in');
  await completeSignIn('next.rider@example.test');
  await expectPrivateDataCleared();
});

test('deleting the account clears the device after a confirmation', async () => {
  await openSetting('Delete account');
  await pressButton('Delete');
  await expectText('Your account is deleted');
  await expectPrivateDataCleared();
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
  network.holdResponses(/^GET \/me/);
  await openSetting('Sign in');
  await completeSignIn('next.rider@example.test');
  await expectReminderCount(0);
});

test('after the account is deleted elsewhere, the phone offers to remove its reminders and data', async () => {
  await seeder.callApi(session, 'DELETE /me');
  await synchronizeApp();
  await openSetting('Remove reminders and data');
  await expectPrivateDataCleared();
});

test('after the response to Delete account is lost, the phone offers the same', async () => {
  network.loseResponses(/^DELETE/);
  await openSetting('Delete account');
  await pressButton('Delete');
  await pressButton('Remove reminders and data');
  await expectPrivateDataCleared();
});
