import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRelativeSchedule } from '../../../dev/builders.js';
import {
  expectReminderCount,
  expectText,
  listCalls,
  openSetting,
  openTab,
  pressButton,
  pressRole,
} from '../../test/actions.js';
import {
  launchApp,
  platform,
  publishAttendedEvent,
  seeder,
  synchronizeApp,
} from '../../test/fixture.js';

const listEntries = () => [...platform.calendar.entries.values()];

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
  expect(listEntries()).toMatchObject([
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
  await waitFor(() => expect(listEntries()).toMatchObject([{ title: 'Renamed' }]));
});

test('adding again after sign-out updates the same entry', async () => {
  const event = await addAttendedEvent();
  await pressButton('Back');
  await openSetting('Sign out');
  await expectText('Sign in');
  await synchronizeApp();
  await addEvent({ event });
  expect(listEntries()).toHaveLength(1);
});

test('two events at the same time get an entry each', async () => {
  await addEvent({ event: await seeder.publishEvent() });
  await addEvent({ event: await seeder.publishEvent() });
  expect(listEntries()).toHaveLength(2);
});

test('a double tap creates one entry', async () => {
  await launchApp({ link: `events/${(await seeder.publishEvent()).id}` });
  const button = await screen.findByLabelText('Add to calendar');
  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(listCalls('calendar')).toHaveLength(2));
  expect(listEntries()).toHaveLength(1);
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
  expect(listEntries()).toMatchObject([schedule]);
});

test('the entry of an attended event is marked when the event is cancelled', async () => {
  await seeder.cancelEvent(await addAttendedEvent(), 'Flooded paddock');
  await synchronizeApp();
  expect(listEntries()).toMatchObject([
    { title: 'Cancelled: Round 1', notes: expect.stringContaining('Flooded paddock') },
  ]);
});

test('an entry that the user deleted is not recreated by a move', async () => {
  const event = await addAttendedEvent();
  platform.calendar.entries.clear();
  await seeder.editEvent(event, buildRelativeSchedule(20));
  await synchronizeApp();
  expect(listEntries()).toEqual([]);
});

test('unattending leaves the entry', async () => {
  await addAttendedEvent();
  await pressRole('checkbox', 'Attend: Round 1');
  await expectReminderCount(0);
  expect(listEntries()).toMatchObject([{ title: 'Round 1' }]);
});

test('My Events adds all upcoming events except cancelled ones', async () => {
  const { session } = await publishAttendedEvent();
  const laterEvent = await seeder.publishEvent({
    title: { en: 'Round 2' },
    ...buildRelativeSchedule(20),
  });
  const cancelledEvent = await seeder.publishEvent({ title: { en: 'Round 3' } });
  await seeder.attendEvent(session, laterEvent);
  await seeder.attendEvent(session, cancelledEvent);
  await seeder.cancelEvent(cancelledEvent);
  await launchApp({ session });
  await openTab('My Events');
  await pressButton('Add all to calendar');
  await expectText('2 events saved to your calendar');
  expect(listEntries()).toMatchObject([{ title: 'Round 1' }, { title: 'Round 2' }]);
});
