import { act, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildSchedule } from '../../../../dev/builders.js';
import { expectText, openTab, pressButton, pressRole } from '../../../test/actions.js';
import { launchApp, network, seeder, setDeviceTime } from '../../../test/fixture.js';
import { lightColors } from '../../theme/colors.js';

async function openCalendar(today = '2027-06-01') {
  setDeviceTime(`${today}T09:00Z`);
  await launchApp();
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
  await pressButton('Saturday, 12 June');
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

test('offline, an uncached future month comes from the upcoming list', async () => {
  await seeder.publishEvent(buildSchedule('2099-07-04'));
  setDeviceTime('2099-06-01T09:00Z');
  await launchApp();
  await expectText('Round 1');
  network.disconnect();
  await openTab('Calendar');
  await pressButton('Next month');
  await expectDottedDays('race', [4]);
});
