import { waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import phone from '../../../../dev/testing/release1/phone.json';
import {
  expectLabel,
  expectText,
  expectTexts,
  listCalendarEntries,
  listReminders,
  openTab,
  pressButton,
} from '../../../test/actions.js';
import { launchSynchronized, platform, relaunchOffline, seeder } from '../../../test/fixture.js';
import { startRuntime } from '../../../test/renderApp.jsx';

const { token, user } = JSON.parse(phone.storage.session);

beforeEach(() => {
  const { storage, notifications, calendar } = platform;
  Object.assign(storage.values, phone.storage);
  notifications.permission.status = 'granted';
  calendar.permission.status = 'granted';
  phone.reminders.forEach(reminder => notifications.scheduled.set(reminder.id, reminder));
  Object.entries(phone.calendarEntries).forEach(([id, entry]) => calendar.entries.set(id, entry));
});

describe('offline after the upgrade from 1.0.0', () => {
  beforeEach(() => relaunchOffline());

  test('the rider is signed in, in the chosen language', async () => {
    await openTab('Nustatymai');
    await expectText(user.email);
  });

  test('My Events has the upcoming events', async () => {
    await openTab('Mano');
    await expectTexts(/etapas$/, ['1 etapas', '2 etapas', '3 etapas', '4 etapas']);
  });

  test('My Events has the past events', async () => {
    await openTab('Mano');
    await openTab(/ · 1$/);
    await expectTexts(/etapas$/, ['0 etapas']);
  });

  test('an event leads to the contacts of its organizer', async () => {
    await pressButton(/^1 etapas/);
    await pressButton('Daugava Moto Club');
    await expectLabel('Telefonas');
  });

  test('the reminders are unchanged', () => {
    expect(listReminders()).toEqual(phone.reminders);
  });

  test('the calendar entries are unchanged', () => {
    expect(listCalendarEntries()).toEqual(Object.values(phone.calendarEntries));
  });

  test('a second launch has the same events', async () => {
    await relaunchOffline();
    await openTab('Mano');
    await expectText(/ · 4$/);
  });

  test('the token is left under one key', () => {
    const { values } = platform.storage;
    expect(Object.keys(values).filter(key => values[key].includes(token))).toEqual(['token']);
  });
});

test('a calendar entry from 1.0.0 follows a later move', async () => {
  const schedule = buildSchedule('2099-05-16');
  await seeder.publishEvent({ targetId: phone.reminders[0].eventId, ...schedule });
  await launchSynchronized();
  expect(platform.calendar.entries.get('entry-1')).toMatchObject(schedule);
});

test('an interrupted migration is completed at the next launch', async () => {
  const { setItem } = platform.storage;
  platform.storage.setItem = (key, value) =>
    key === 'events:7' ? new Promise(() => {}) : setItem(key, value);
  startRuntime(platform);
  await waitFor(() => expect(platform.storage.values).toHaveProperty(['events:6']));
  platform.storage.setItem = setItem;

  await relaunchOffline();

  await openTab('Mano');
  await expectText(/ · 4$/);
});
