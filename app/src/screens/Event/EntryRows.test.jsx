import { screen } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectReminderCount,
  expectResponse,
  expectText,
  listReminders,
  listTexts,
  pressRole,
} from '../../../test/actions.js';
import {
  launchApp,
  launchSynchronized,
  publishAttendedEvent,
  seeder,
  setDeviceTime,
  synchronizeApp,
} from '../../../test/fixture.js';

const MARK_LABEL = "I've registered: Round 1";
const FIELDS = { ...buildSchedule('2099-05-15'), registrationDeadline: '2099-05-07' };

describe('the entry deadline', () => {
  let event;

  beforeEach(async () => {
    event = await seeder.publishEvent(FIELDS);
  });

  test.each([
    ['2099-04-22', []],
    ['2099-04-23', ['Entries close in 14 days']],
    ['2099-05-07', ['Entries close today']],
    ['2099-05-08', []],
  ])('on %s a row shows %j', async (today, expectedTexts) => {
    setDeviceTime(`${today}T09:00Z`);
    await launchSynchronized();
    expect(listTexts(/^(Round|Entries)/)).toEqual(['Round 1', ...expectedTexts]);
  });

  test('is stated on the page', async () => {
    setDeviceTime('2099-03-01T09:00Z');
    await launchApp({ link: `events/${event.id}` });
    await expectText('Entries close on Thu 7 May');
  });

  test('does not prevent Attend once the page says "Entries closed"', async () => {
    setDeviceTime('2099-05-08T09:00Z');
    await launchApp({ session: await seeder.signIn(), link: `events/${event.id}` });
    await expectText('Entries closed');
    await pressRole('checkbox', 'Attend: Round 1');
    await expectResponse(null, `GET /events/${event.id}`, { attendeeCount: 1 });
  });
});

describe('the registered mark', () => {
  async function openAttendedEvent(fields) {
    const { event, session } = await publishAttendedEvent(fields);
    await launchSynchronized({ session, link: `events/${event.id}` });
    return { event, session };
  }

  test('is not offered without a registration link or a deadline', async () => {
    await openAttendedEvent();
    expect(screen.queryByLabelText(MARK_LABEL)).toBeNull();
  });

  test('is saved to the account', async () => {
    const { session } = await openAttendedEvent({ registrationUrls: ['club.example/entry'] });
    await pressRole('checkbox', MARK_LABEL);
    await expectResponse(session, 'GET /me/attendance', { items: [{ isRegistered: true }] });
  });

  test('arrives from another phone', async () => {
    const { event, session } = await openAttendedEvent(FIELDS);
    await seeder.attendEvent(session, event, { isRegistered: true });
    await synchronizeApp();
    expect(screen.getByLabelText(MARK_LABEL)).toBeChecked();
  });

  test('is preceded by a reminder at 09:00 two days before the deadline', async () => {
    await openAttendedEvent(FIELDS);
    expect(listReminders()[0]).toMatchObject({
      title: 'Entries close in two days: Round 1',
      timestamp: Date.parse('2099-05-05T06:00Z'),
    });
  });

  test('removes the reminder of the deadline', async () => {
    await openAttendedEvent(FIELDS);
    await pressRole('checkbox', MARK_LABEL);
    await expectReminderCount(2);
  });
});
