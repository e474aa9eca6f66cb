import { screen } from '@testing-library/react-native';
import { buildRelativeSchedule, buildSchedule } from '../../../dev/builders.js';
import {
  expectReminderCount,
  expectText,
  expectTexts,
  openTab,
  pressButton,
} from '../../test/actions.js';
import {
  launchApp,
  launchSynchronized,
  network,
  publishAttendedEvent,
  seeder,
  setDeviceTime,
} from '../../test/fixture.js';

describe('after an attended event is cancelled while Home is open', () => {
  beforeEach(async () => {
    const { event, session } = await publishAttendedEvent(buildSchedule('2099-06-18'));
    setDeviceTime('2099-06-01T09:00Z');
    await launchSynchronized({ session });
    await seeder.cancelEvent(event);
    await pressButton(/^Round 1/);
    await expectText('This event is cancelled');
    await pressButton('Back');
  });

  test('opening it removes it from Home', () => {
    expect(screen.queryByText('Round 1')).toBeNull();
  });

  test('opening it marks its day in Calendar', async () => {
    await openTab('Calendar');
    expect(screen.getByLabelText('Thursday, 18 June, Cancelled')).toBeOnTheScreen();
  });

  test('opening it marks it in My Events', async () => {
    await openTab('My Events');
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('opening it removes its reminders', () => expectReminderCount(0));
});

test("a guest's open Home drops a cancelled event within 60 s", async () => {
  const event = await seeder.publishEvent();
  await launchSynchronized();
  await seeder.cancelEvent(event);

  // The app checks the time every 5 s.
  setDeviceTime(Date.now() + 54_000);

  await expectText('No upcoming events');
});

test('opening an event that has been removed shows "Not found"', async () => {
  const event = await seeder.publishEvent();
  await launchSynchronized();
  await seeder.removeEvent(event);
  await pressButton(/^Round 1/);
  await expectText('Not found');
});

describe('with a later server', () => {
  beforeEach(async () => {
    await seeder.publishEvent();
    await seeder.publishEvent({ title: { en: 'Round 2' }, ...buildRelativeSchedule(11) });
  });

  const editSecondRound = changes =>
    network.editResponses(/^GET \/catalog$/, ({ events }) =>
      Object.assign(
        events.find(({ title }) => title.en === 'Round 2'),
        changes,
      ),
    );

  test.each([
    ['class', { classes: ['600cc', 'sidecar'] }],
    ['type', { type: 'hillClimb' }],
    ['language', { title: { en: 'Round 2', fi: 'Osakilpailu 2' } }],
    ['field', { weather: 'rain' }],
  ])('an event with an unknown %s is listed', async (description, changes) => {
    editSecondRound(changes);
    await launchApp();
    await expectTexts(/^Round/, ['Round 1', 'Round 2']);
  });

  test('an event with an unknown status is dropped and logged, and the others are listed', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    editSecondRound({ status: 'provisional' });
    await launchApp();
    await expectTexts(/^Round/, ['Round 1']);
    expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('dropped record'));
  });

  test('a user with an unknown preference is still updated', async () => {
    const session = await seeder.signIn();
    await seeder.callApi(session, 'PATCH /me', { displayName: 'Rider 46' });
    network.editResponses(/^GET \/me$/, user => (user.notifyPrefs.weather = 'daily'));
    await launchApp({ session });
    await openTab('Settings');
    await expectText('Rider 46');
  });
});
