import { act, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectLabel,
  expectText,
  listTexts,
  openTab,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import {
  launchSynchronized,
  network,
  publishAttendedEvent,
  relaunchOffline,
  seeder,
  setDeviceTime,
  storeSession,
} from '../../../test/fixture.js';
import { lightColors } from '../../theme/colors.js';

async function openCalendar(today = '2027-06-01') {
  setDeviceTime(`${today}T09:00Z`);
  await launchSynchronized();
  await openTab('Calendar');
}

/** Lists the day numbers that have a dot in the colour of `type`. */
function listDottedDays(type) {
  const hasDot = cell =>
    cell.findAll(node => node.props.style?.backgroundColor === lightColors[type]).length > 0;
  return screen
    .getAllByLabelText(/^\w+day, \d/)
    .filter(hasDot)
    .map(cell => Number(within(cell).getByText(/\d/).children[0]));
}

const expectDottedDays = (type, expectedDays) =>
  waitFor(() => expect(listDottedDays(type)).toEqual(expectedDays));

test('a race from 12 to 14 June has red dots on days 12, 13 and 14', async () => {
  await seeder.publishEvent(buildSchedule('2027-06-12', '2027-06-14'));
  await openCalendar();
  await expectDottedDays('race', [12, 13, 14]);
});

test('a day names its event types for screen readers', async () => {
  await seeder.publishEvent(buildSchedule('2027-06-12'));
  await seeder.publishEvent({ ...buildSchedule('2027-06-12'), type: 'training' });
  await openCalendar();
  expect(await screen.findByLabelText('Saturday, 12 June, Race, Training day')).toBeOnTheScreen();
});

test('an event across the end of DST has dots in both months', async () => {
  await seeder.publishEvent(buildSchedule('2027-10-30', '2027-11-01'));
  await openCalendar('2027-10-01');
  await expectDottedDays('race', [30, 31]);
  await pressButton('Next month');
  await expectDottedDays('race', [1]);
});

test('a cancelled event is in the list of its day but has no dot', async () => {
  await seeder.cancelEvent(await seeder.publishEvent(buildSchedule('2027-06-12')));
  await openCalendar();
  await pressButton('Saturday, 12 June, Cancelled');
  expect(await screen.findByText('Round 1')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(listDottedDays('race')).toEqual([]);
});

test('a filter that was set on Home also applies to the dots', async () => {
  await seeder.publishEvent(buildSchedule('2027-06-12'));
  await seeder.publishEvent({ ...buildSchedule('2027-06-16'), type: 'training' });
  await openCalendar();
  await openTab('Home');
  await pressRole('checkbox', 'Training');
  await openTab('Calendar');
  await expectDottedDays('training', [16]);
  expect(listDottedDays('race')).toEqual([]);
});

test('a swipe to the right shows the previous month', async () => {
  await openCalendar();
  await expectText('June 2027');
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 120 }]));
  await expectText('May 2027');
});

test('Today selects the current date again', async () => {
  await openCalendar();
  await pressButton('Next month');
  await pressButton('Today');
  expect(screen.getByLabelText('Tuesday, 1 June, Today')).toBeSelected();
});

test.each([
  ['Lietuvių', 'Kalendorius', '2027 m. birželis'],
  ['Latviešu', 'Kalendārs', '2027. gada jūnijs'],
  ['Eesti', 'Kalender', 'juuni 2027'],
])(
  'the open month is renamed after a switch to %s',
  async (languageName, tabName, expectedTitle) => {
    await openCalendar();
    await openTab('Settings');
    await pressRole('radio', languageName);
    await openTab(tabName);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('offline, a month that was viewed before a cancellation shows the cancellation', async () => {
  const event = await seeder.publishEvent(buildSchedule('2099-02-14'));
  await openCalendar('2099-01-10');
  await pressButton('Next month');
  await seeder.cancelEvent(event);
  await launchSynchronized();

  await relaunchOffline();
  await openTab('Calendar');
  await pressButton('Next month');

  await expectLabel('Saturday, 14 February, Cancelled');
});

test('offline, a past day of this month has its race', async () => {
  await seeder.publishEvent(buildSchedule('2020-06-06'));
  await launchSynchronized();
  network.disconnect();
  await openCalendar('2020-06-20');
  await pressButton(/^Saturday, 6 June/);
  await expectText('Round 1');
});

test('a month that a filter empties says so', async () => {
  await seeder.publishEvent(buildSchedule('2027-06-12'));
  await openCalendar();
  await pressRole('checkbox', 'Pit bike');
  await expectText('No events this month match your filters');
});

test('an empty month offers the next one that has events', async () => {
  await seeder.publishEvent(buildSchedule('2027-09-04'));
  await openCalendar();
  await pressButton('Next events: September 2027');
  await expectText('Round 1');
});

describe('the season view', () => {
  const AMBER = { backgroundColor: lightColors.accent };

  beforeEach(async () => {
    const { session } = await publishAttendedEvent(buildSchedule('2099-05-09', '2099-05-10'));
    await seeder.publishEvent({ title: { en: 'Round 2' }, ...buildSchedule('2099-08-15') });
    await seeder.publishEvent({
      title: { en: 'Practice' },
      type: 'training',
      ...buildSchedule('2099-08-15'),
    });
    await storeSession(session);
    await openCalendar('2099-05-01');
    await pressRole('radio', 'Season');
  });

  test('has a row per month and a pill per date', () => {
    expect(listTexts(/^(May|Aug|[\d–]+)$/)).toEqual(['May', '9–10', 'Aug', '15']);
  });

  test('opens the event of a pill', async () => {
    await pressButton(/Round 1$/);
    await expectText('1 rider attending');
  });

  test('opens the day of a pill that has several events', async () => {
    await pressButton(/^Saturday, 15 August/);
    expect(listTexts(/^(August|Round|Practice)/).sort()).toEqual([
      'August 2099',
      'Practice',
      'Round 2',
    ]);
  });

  test.each(['Season', 'Month'])('an attended date is amber in the %s view', async viewName => {
    await pressRole('radio', viewName);
    expect(screen.getByLabelText(/^Saturday, 9 May.*Attending/)).toHaveStyle(AMBER);
  });

  test('applies the filters', async () => {
    await pressRole('checkbox', 'Training');
    expect(listTexts(/^(May|Aug)$/)).toEqual(['Aug']);
  });
});
