import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRelativeSchedule } from '../../../dev/builders.js';
import {
  completeSignIn,
  expectReminderCount,
  expectRequest,
  expectResponse,
  expectText,
  fillField,
  listCalls,
  openSetting,
  openTab,
  pressButton,
  pressRole,
  requestSignInCode,
} from '../../test/actions.js';
import {
  enterForeground,
  launchApp,
  launchSynchronized,
  network,
  platform,
  publishAttendedEvent,
  seeder,
  synchronizeApp,
} from '../../test/fixture.js';
import { terminateApp } from '../../test/renderApp.jsx';
import * as dateColumnModule from '../components/events/DateColumn.jsx';
import { LOCK_DURATION_MS } from '../data/slices/footerLock.js';

const ATTENDANCE_WRITE = /^(PUT|DELETE) .*\/attendance/;

const getAttendButton = () => screen.getByRole('checkbox', { name: 'Attend: Round 1' });

const pressAttend = () => pressRole('checkbox', 'Attend: Round 1');

const expectServerCount = (event, attendeeCount) =>
  expectResponse(null, `GET /events/${event.id}`, { attendeeCount });

async function launchAsRider(fields) {
  const event = await seeder.publishEvent(fields);
  await launchSynchronized({ session: await seeder.signIn() });
  return event;
}

describe('while the response is withheld', () => {
  let releaseResponses;

  beforeEach(() => {
    releaseResponses = network.holdResponses(ATTENDANCE_WRITE);
  });

  test('a tap checks the button', async () => {
    await launchAsRider();
    await pressAttend();
    expect(getAttendButton()).toBeChecked();
  });

  test('a tap updates the count', async () => {
    await launchAsRider();
    await pressAttend();
    expect(screen.getByText('10:00 · 1 rider')).toBeOnTheScreen();
  });

  test('a tap gives haptic feedback', async () => {
    await launchAsRider();
    await pressAttend();
    expect(listCalls('haptics')).toHaveLength(1);
  });

  test('a tap adds the event to My Events', async () => {
    await launchAsRider();
    await pressAttend();
    await openTab('My Events');
    expect(screen.getByText('Upcoming · 1')).toBeOnTheScreen();
  });

  test('a tap renders no other row', async () => {
    await seeder.publishEvent({ title: { en: 'Round 2' }, ...buildRelativeSchedule(11) });
    // Every render of a row renders its DateColumn.
    const dateColumnSpy = jest.spyOn(dateColumnModule, 'DateColumn');
    const event = await launchAsRider();
    dateColumnSpy.mockClear();

    await pressAttend();

    expect(dateColumnSpy.mock.calls.map(([props]) => props.date)).toEqual([event.firstDate]);
  });

  test('five taps end attending, with a count of 1 and two reminders', async () => {
    const event = await launchAsRider();
    for (let tapCount = 0; tapCount < 5; tapCount += 1) await pressAttend();
    releaseResponses();
    await expectReminderCount(2);
    await expectServerCount(event, 1);
    expect(screen.getByText('10:00 · 1 rider')).toBeOnTheScreen();
  });

  test('two taps end not attending', async () => {
    const event = await launchAsRider();
    await pressAttend();
    await expectServerCount(event, 1);
    await pressAttend();
    releaseResponses();
    await expectServerCount(event, 0);
    expect(getAttendButton()).not.toBeChecked();
  });
});

test('a list that was requested before the tap does not undo it', async () => {
  await launchAsRider();
  const releaseLists = network.holdResponses(/^GET \/(me\/attendance|attendee-counts)/);
  network.requests.length = 0;
  platform.lifecycle.enterForeground();
  await expectRequest(/^GET \/me\/attendance/);
  await network.waitForServer();
  await pressAttend();
  await waitFor(() => expect(platform.storage.values.attendeeCounts).toMatch(/:1/));

  network.hangRequests(/^GET/);
  network.requests.length = 0;
  releaseLists();
  await expectRequest(/^GET \/me\/attendance/);

  expect(getAttendButton()).toBeChecked();
});

test('a tap takes one request and three storage writes', async () => {
  await launchAsRider();
  await synchronizeApp();
  const setItem = jest.spyOn(platform.storage, 'setItem');
  network.requests.length = 0;

  await pressAttend();
  await waitFor(() => expect(platform.storage.values.attendeeCounts).toMatch(/:1/));

  expect([network.requests.length, setItem.mock.calls.length]).toEqual([1, 3]);
});

test('a tap whose response is lost is counted once', async () => {
  await launchAsRider();
  network.loseResponses(ATTENDANCE_WRITE);
  await pressAttend();
  await expectText('Offline');
  network.restore();
  await synchronizeApp();
  expect(screen.getByText('10:00 · 1 rider')).toBeOnTheScreen();
});

describe('a tap that hangs until the app is closed', () => {
  let event;

  beforeEach(async () => {
    event = await launchAsRider();
    network.hangRequests(/./);
    await pressAttend();
    await expectRequest(ATTENDANCE_WRITE);
    terminateApp();
    network.restore();
  });

  test('is sent at the next launch', async () => {
    await launchApp();
    await expectServerCount(event, 1);
  });

  test('is reported with the name of the event if the server then refuses it', async () => {
    await seeder.cancelEvent(event);
    await launchApp();
    await expectText('Round 1: This event has been cancelled or postponed');
  });

  test('is not sent for another account', async () => {
    await launchSynchronized({ session: await seeder.signIn() });
    await expectServerCount(event, 0);
  });
});

test('a later refresh shows the riders who joined after the tap', async () => {
  const event = await launchAsRider();
  await pressAttend();
  await expectReminderCount(2);
  await seeder.attendEvent(seeder.moderator, event);
  await enterForeground();
  await expectText('10:00 · 2 riders');
});

test('a failed request rolls back with a message', async () => {
  await launchAsRider();
  network.replaceResponses(ATTENDANCE_WRITE, { status: 500 });
  await pressAttend();
  await expectText("Round 1: Couldn't save, try again");
  expect(getAttendButton()).not.toBeChecked();
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('says so when the event was cancelled after the list was loaded', async () => {
  await seeder.cancelEvent(await launchAsRider());
  await pressAttend();
  await expectText('Round 1: This event has been cancelled or postponed');
});

test('Undo restores a removed attendance', async () => {
  const event = await launchAsRider();
  await pressAttend();
  await expectServerCount(event, 1);
  await pressAttend();
  await expectServerCount(event, 0);
  await pressButton('Undo');
  await expectServerCount(event, 1);
});

test('the confirmation says that no place is reserved and offers the registration link', async () => {
  await launchAsRider({ registrationUrls: ['club.example/entry'] });
  await pressAttend();
  await expectText(/doesn't reserve a place/);
  await pressButton('Register');
  expect(listCalls('links')).toEqual(['https://club.example/entry']);
});

test.each([
  ['Remove', 0],
  ['Cancel', 1],
])('removing a cancelled event asks first: %s leaves %i riders', async (answer, count) => {
  const { event, session } = await publishAttendedEvent();
  await seeder.cancelEvent(event);
  await launchApp({ session, link: `events/${event.id}` });
  await pressButton('Remove from My Events: Round 1');
  await expectText('Remove from My Events?');
  await pressButton(answer);
  await synchronizeApp();
  await expectServerCount(event, count);
});

describe("a guest's tap", () => {
  async function tapAsGuest(event) {
    await launchApp({ link: `events/${event.id}` });
    await expectText('Names stay private');
    await pressAttend();
    await expectText('Sign In');
  }

  test('is completed after sign-in, on the same Event screen', async () => {
    const event = await seeder.publishEvent();
    await tapAsGuest(event);
    await completeSignIn();
    await expectText('1 rider attending');
    expect(getAttendButton()).toBeChecked();
    await expectServerCount(event, 1);
  });

  test('is not undone by a late tap where the Sign in button was', async () => {
    await tapAsGuest(await seeder.publishEvent());
    const code = await requestSignInCode('rider@example.test');
    // The footer's lock must not expire, however slow this machine is.
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (callback, delayMs) =>
      delayMs !== LOCK_DURATION_MS && setTimeout(callback, delayMs);
    await fillField('Code', code);
    await expectText('1 rider attending').finally(() => (globalThis.setTimeout = setTimeout));

    fireEvent.press(getAttendButton());

    expect(getAttendButton()).toBeChecked();
  });

  test('leaves the count unchanged if the account already attends', async () => {
    const { event, session } = await publishAttendedEvent();
    await tapAsGuest(event);
    await completeSignIn(session.user.email);
    await synchronizeApp();
    await expectText('1 rider attending');
    expect(getAttendButton()).toBeChecked();
  });

  test('is discarded when Sign In is closed', async () => {
    await tapAsGuest(await seeder.publishEvent());
    await pressButton('Back');
    await pressButton('Back');
    await openSetting('Sign in');
    await completeSignIn();
    await synchronizeApp();
    expect(network.requests).not.toContainEqual(expect.stringMatching(ATTENDANCE_WRITE));
  });
});
