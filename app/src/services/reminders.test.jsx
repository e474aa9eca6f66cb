import { addDays, toInstant } from '@amberlap/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRelativeSchedule, buildSchedule, getRelativeDate } from '../../../dev/builders.js';
import {
  expectReminderCount,
  expectText,
  listReminders,
  openTab,
  pressRole,
} from '../../test/actions.js';
import {
  enterForeground,
  launchApp,
  MARKUP_TEXT,
  network,
  platform,
  publishAttendedEvent,
  seeder,
  setDeviceTime,
  storeSession,
  synchronizeApp,
} from '../../test/fixture.js';
import { startRuntime, terminateApp } from '../../test/renderApp.jsx';

const expectReminderInstants = expectedInstants =>
  waitFor(() =>
    expect(listReminders().map(({ timestamp }) => timestamp)).toEqual(
      expectedInstants.map(Date.parse),
    ),
  );

async function launchWithReminders(fields) {
  const { event, session } = await publishAttendedEvent(fields);
  await launchApp({ session });
  await expectReminderCount(2);
  return { event, session };
}

test('attending an event 10 days away schedules reminders 7 days and 1 day before', async () => {
  const { firstDate } = await seeder.publishEvent(buildRelativeSchedule(10));
  await launchApp({ session: await seeder.signIn() });
  await pressRole('checkbox', 'Attend: Round 1');
  await expectReminderInstants(
    [-7, -1].map(dayCount => toInstant(addDays(firstDate, dayCount), '09:00', 'Europe/Riga')),
  );
});

test('unattending removes both reminders', async () => {
  await launchWithReminders();
  await pressRole('checkbox', 'Attend: Round 1');
  await expectReminderCount(0);
});

test('a move on 6 June from 12 to 19 June leaves exactly the two new reminders', async () => {
  setDeviceTime('2099-06-06T09:00Z');
  const { event, session } = await publishAttendedEvent(buildSchedule('2099-06-12'));
  await launchApp({ session });
  await expectReminderCount(1);
  await seeder.editEvent(event, buildSchedule('2099-06-19'));
  await enterForeground();
  await expectReminderInstants(['2099-06-12T06:00Z', '2099-06-18T06:00Z']);
});

test('a cancelled event has no reminders, also after an offline launch', async () => {
  const { event } = await launchWithReminders();
  await seeder.cancelEvent(event);
  await enterForeground();
  await expectReminderCount(0);

  network.disconnect();
  await launchApp();
  await synchronizeApp();
  expect(listReminders()).toEqual([]);
});

test('a postponed event has no reminders', async () => {
  await seeder.postponeEvent((await launchWithReminders()).event);
  await synchronizeApp();
  expect(listReminders()).toEqual([]);
});

test('a reinstated event has reminders for its new date', async () => {
  const { event } = await launchWithReminders();
  await seeder.postponeEvent(event);
  await synchronizeApp();
  await seeder.reinstateEvent(event, buildSchedule('2099-06-19'));
  await synchronizeApp();
  await expectReminderInstants(['2099-06-12T06:00Z', '2099-06-18T06:00Z']);
});

test('the reminders of a removed event move to its replacement', async () => {
  const { event } = await launchWithReminders();
  await seeder.removeEvent(event, await seeder.publishEvent(buildSchedule('2099-06-19')));
  await synchronizeApp();
  await expectReminderInstants(['2099-06-12T06:00Z', '2099-06-18T06:00Z']);
});

test('the background task removes the reminders of a cancelled event without a UI', async () => {
  const { event } = await launchWithReminders();
  terminateApp();
  await seeder.cancelEvent(event);
  await startRuntime(platform).synchronizeDevice();
  expect(listReminders()).toEqual([]);
});

test('of 30 events the earliest 48 reminders are scheduled, and later ones follow', async () => {
  const session = await seeder.signIn();
  for (let index = 0; index < 30; index += 1) {
    await seeder.attendEvent(
      session,
      await seeder.publishEvent({
        title: { en: `Day ${index + 1}` },
        ...buildRelativeSchedule(10 + index * 10),
      }),
    );
  }
  await storeSession(session);
  await startRuntime(platform).synchronizeDevice();
  expect([listReminders().length, listReminders().at(-1).title]).toEqual([48, 'Tomorrow: Day 24']);

  setDeviceTime(`${getRelativeDate(21)}T12:00Z`);
  await startRuntime(platform).synchronizeDevice();
  expect([listReminders().length, listReminders().at(-1).title]).toEqual([48, 'Tomorrow: Day 26']);
});

test('a due reminder that the system has not delivered yet is kept', async () => {
  await launchWithReminders();
  setDeviceTime(listReminders()[0].timestamp + 30 * 60_000);
  await synchronizeApp();
  expect(listReminders()).toHaveLength(2);
});

test('reminders are kept while the attendance list is unknown', async () => {
  await launchWithReminders();
  terminateApp();
  await platform.storage.multiRemove(
    (await platform.storage.getAllKeys()).filter(key => !['token', 'user'].includes(key)),
  );
  network.disconnect();
  await startRuntime(platform).synchronizeDevice();
  expect(listReminders()).toHaveLength(2);
});

test('a change of time zone reschedules the reminders', async () => {
  await launchWithReminders(buildSchedule('2099-06-19'));
  platform.device.timeZone = 'Europe/Warsaw';
  await enterForeground();
  await expectReminderInstants(['2099-06-12T07:00Z', '2099-06-18T07:00Z']);
});

test('a change of language rewrites the reminders', async () => {
  await launchWithReminders({ title: { en: MARKUP_TEXT } });
  await openTab('Settings');
  await pressRole('radio', 'Eesti');
  await waitFor(() => expect(listReminders().at(-1).title).toBe(`Homme: ${MARKUP_TEXT}`));
});

test('turning the preference off removes the reminders', async () => {
  await launchWithReminders();
  await openTab('Settings');
  fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false);
  await expectReminderCount(0);
});

test('a pressed reminder opens its event from a cold start', async () => {
  await launchWithReminders();
  terminateApp();
  platform.notifications.pressNotification(listReminders()[0]);
  await launchApp();
  await expectText('1 rider attending');
});

test('attending works when notifications are denied', async () => {
  const event = await seeder.publishEvent();
  platform.notifications.permission.status = 'denied';
  await launchApp({ session: await seeder.signIn() });
  await pressRole('checkbox', 'Attend: Round 1');
  await waitFor(async () => expect((await seeder.getEvent(event.id)).attendeeCount).toBe(1));
});
