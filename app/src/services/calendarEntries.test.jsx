import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRelativeSchedule } from '../../../dev/builders.js';
import {
  completeSignIn,
  expectReminderCount,
  expectText,
  listCalendarEntries,
  listCalls,
  openTab,
  pressButton,
  pressRole,
  signOut,
} from '../../test/actions.js';
import {
  launchApp,
  launchSynchronized,
  platform,
  publishAttendedEvent,
  seeder,
  synchronizeApp,
} from '../../test/fixture.js';

async function addEvent({ event, session }) {
  await launchApp({ session, link: `events/${event.id}` });
  await pressButton('Add to calendar');
  await expectText(/calendar/i);
  return event;
}

async function addAttendedEvent() {
  const event = await addEvent(await publishAttendedEvent());
  await synchronizeApp();
  return event;
}

test('a guest adds an entry with the title, times and track of the event', async () => {
  const { start, end } = await addEvent({ event: await seeder.publishEvent() });
  expect(listCalendarEntries()).toMatchObject([
    {
      title: 'Round 1',
      start,
      end,
      timeZone: 'Europe/Riga',
      location: 'Biķernieku trase, Rīga, LV',
    },
  ]);
});

test('adding again after a restart updates the same entry', async () => {
  const event = await addEvent({ event: await seeder.publishEvent() });
  await seeder.editEvent(event, { title: { en: 'Renamed' } });
  await launchApp({ link: `events/${event.id}` });
  await expectText('Renamed');
  await pressButton('Add to calendar');
  await waitFor(() => expect(listCalendarEntries()).toMatchObject([{ title: 'Renamed' }]));
});

test('adding again after sign-out updates the same entry', async () => {
  const event = await addAttendedEvent();
  await pressButton('Back');
  await signOut();
  await synchronizeApp();
  await addEvent({ event });
  expect(listCalendarEntries()).toHaveLength(1);
});

test('two events at the same time get an entry each', async () => {
  await addEvent({ event: await seeder.publishEvent() });
  await addEvent({ event: await seeder.publishEvent() });
  expect(listCalendarEntries()).toHaveLength(2);
});

test('a double tap creates one entry', async () => {
  await launchApp({ link: `events/${(await seeder.publishEvent()).id}` });
  const button = await screen.findByLabelText('Add to calendar');
  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(listCalls('calendar')).toHaveLength(2));
  expect(listCalendarEntries()).toHaveLength(1);
});

test('a denied permission shows a toast', async () => {
  platform.calendar.permission.promptAnswer = 'denied';
  await addEvent({ event: await seeder.publishEvent() });
  await expectText(/^Calendar access is off/);
});

test('a phone without a writable calendar shows a toast', async () => {
  platform.calendar.isWritable = false;
  await addEvent({ event: await seeder.publishEvent() });
  await expectText(/^This phone has no calendar/);
});

test('the entry of an attended event follows a move', async () => {
  const schedule = buildRelativeSchedule(20);
  await seeder.editEvent(await addAttendedEvent(), schedule);
  await synchronizeApp();
  expect(listCalendarEntries()).toMatchObject([schedule]);
});

test('the entry of an attended event is marked when the event is cancelled', async () => {
  await seeder.cancelEvent(await addAttendedEvent(), 'Flooded paddock');
  await synchronizeApp();
  expect(listCalendarEntries()).toMatchObject([
    { title: 'Cancelled: Round 1', notes: expect.stringContaining('Flooded paddock') },
  ]);
});

test('an entry that the user deleted is not recreated by a move', async () => {
  const event = await addAttendedEvent();
  platform.calendar.entries.clear();
  await seeder.editEvent(event, buildRelativeSchedule(20));
  await synchronizeApp();
  expect(listCalendarEntries()).toEqual([]);
});

test('unattending leaves the entry', async () => {
  await addAttendedEvent();
  await pressRole('checkbox', 'Attend: Round 1');
  await expectReminderCount(0);
  expect(listCalendarEntries()).toMatchObject([{ title: 'Round 1' }]);
});

describe("a guest's entry", () => {
  const schedule = buildRelativeSchedule(20);

  const renameTrack = ({ track }) =>
    seeder.callApi(seeder.moderator, `PUT /tracks/${track.id}`, {
      ...seeder.getTrack(track.name),
      name: 'Riga Ring',
    });

  test.each([
    ['a move', event => seeder.editEvent(event, schedule), [schedule]],
    ['a postponement', event => seeder.postponeEvent(event), [{ title: 'Postponed: Round 1' }]],
    ['a removal', event => seeder.removeEvent(event), []],
    ['a renamed track', renameTrack, [{ location: 'Riga Ring, Rīga, LV' }]],
  ])('follows %s', async (description, changeEvent, expectedEntries) => {
    await changeEvent(await addEvent({ event: await seeder.publishEvent() }));
    await synchronizeApp();
    expect(listCalendarEntries()).toMatchObject(expectedEntries);
  });
});

describe('"Keep my calendar updated"', () => {
  let event;
  let session;

  const toggleAutomaticEntries = () => pressRole('switch', 'Keep my calendar updated');
  const expectTitles = titles =>
    waitFor(() => expect(listCalendarEntries().map(({ title }) => title)).toEqual(titles));

  beforeEach(async () => {
    ({ event, session } = await publishAttendedEvent());
    await seeder.publishEvent({ title: { en: 'Round 2' }, ...buildRelativeSchedule(20) });
    await launchSynchronized({ session });
    await openTab('My Events');
    await toggleAutomaticEntries();
    await expectText('Your calendar now follows My Events');
  });

  test('adds the events that are already attended', () => expectTitles(['Round 1']));

  test('adds an event that is attended later', async () => {
    await openTab('Home');
    await pressRole('checkbox', 'Attend: Round 2');
    await expectTitles(['Round 1', 'Round 2']);
  });

  test('removes the entry that it added when the event is un-attended', async () => {
    await pressRole('checkbox', 'Attend: Round 1');
    await expectTitles([]);
  });

  test('keeps an entry that the rider added when the event is un-attended', async () => {
    await openTab('Home');
    await pressButton(/^Round 2/);
    await pressButton('Add to calendar');
    await expectText('Saved to your calendar');
    await pressRole('checkbox', 'Attend: Round 2');
    await synchronizeApp();
    await pressRole('checkbox', 'Attend: Round 2');
    await synchronizeApp();
    await expectTitles(['Round 1', 'Round 2']);
  });

  test('does not recreate an entry that the rider deleted', async () => {
    platform.calendar.entries.clear();
    await seeder.editEvent(event, buildRelativeSchedule(30));
    await synchronizeApp();
    await launchSynchronized();
    await expectTitles([]);
  });

  test('adds nothing once it is off', async () => {
    await toggleAutomaticEntries();
    await openTab('Home');
    await pressRole('checkbox', 'Attend: Round 2');
    await synchronizeApp();
    await expectTitles(['Round 1']);
  });

  test('leaves entries that still follow a move after sign-out', async () => {
    const schedule = buildRelativeSchedule(30);
    await signOut();
    await seeder.editEvent(event, schedule);
    await synchronizeApp();
    expect(listCalendarEntries()).toMatchObject([schedule]);
  });

  test('makes no duplicate after signing out and in', async () => {
    await signOut();
    await pressButton('Sign in');
    await completeSignIn(session.user.email);
    await openTab('My Events');
    await toggleAutomaticEntries();
    await synchronizeApp();
    await expectTitles(['Round 1']);
  });
});
