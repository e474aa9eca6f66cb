import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectText,
  expectTexts,
  listCalls,
  listTexts,
  pressButton,
} from '../../../test/actions.js';
import { launchApp, platform, seeder, setDeviceTime } from '../../../test/fixture.js';

const openEvent = ({ id }, session) => launchApp({ link: `events/${id}`, session });

test('shows the fields of the event', async () => {
  const championship = await seeder.callApi(seeder.moderator, 'POST /championships', {
    name: 'Amber Cup',
    season: 2099,
  });
  await openEvent(
    await seeder.publishEvent({
      ...buildSchedule('2099-06-12', '2099-06-14'),
      championshipIds: [championship.id],
      classes: ['pitbike'],
      priceAmount: 165,
      info: { en: 'Paddock opens at 08:00' },
      registrationUrls: ['club.example/entry'],
    }),
  );

  const expectedTexts = [
    'Paddock opens at 08:00',
    'Round 1',
    'Race · Amber Cup 2099',
    'Pit bike',
    'Fri 12 Jun 2099, 10:00 – Sun 14 Jun 2099, 18:00',
    'Rīga, Latvia · 3,662 m',
    'Daugava Moto Club',
    'Register · €165',
    '0 riders attending',
    'Names stay private',
  ];
  for (const text of expectedTexts) await expectText(text);
});

test('shows track time with its offset when the device has another', async () => {
  const trackId = seeder.getTrack('Tor Poznań').id;
  await openEvent(
    await seeder.publishEvent({
      trackId,
      start: '2027-06-12T08:00:00Z',
      end: '2027-06-12T21:30:00Z',
    }),
  );
  await expectText(/10:00–23:30$/);
  await expectText(/Track time, UTC\+2$/);
});

test('a cancelled event shows its reason and cannot be attended', async () => {
  await openEvent(await seeder.cancelEvent(await seeder.publishEvent(), 'Flooded paddock'));
  await expectText('Flooded paddock');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test.each([
  ['Round 1', event => event],
  ['Cancelled: Round 1', event => seeder.cancelEvent(event)],
  ['Postponed: Round 1', event => seeder.postponeEvent(event)],
])('Share sends "%s" with the date, track and link', async (expectedTitle, changeEvent) => {
  const event = await changeEvent(await seeder.publishEvent(buildSchedule('2099-06-12')));
  await openEvent(event);
  await pressButton('Share');
  expect(listCalls('share')).toEqual([
    `${expectedTitle}\n12 Jun 2099 · Biķernieku trase\n${platform.apiUrl}/share/events/${event.id}`,
  ]);
});

describe('the badge of a changed event', () => {
  async function expectBadges(changes, expectedTexts) {
    let event = await seeder.publishEvent(buildSchedule('2098-01-18', '2098-01-19'));
    for (const change of changes) event = await seeder.editEvent(event, change);
    setDeviceTime('2098-01-02T09:00Z');
    await openEvent(event);
    await expectTexts(/^(Moved|Was)/, expectedTexts);
  }

  test('keeps the old date after a later change of time', () =>
    expectBadges(
      [buildSchedule('2098-01-20'), { start: '2098-01-20T07:30:00Z' }],
      ['Moved from 18 Jan'],
    ));

  test('gives the old dates after a day is cut', () =>
    expectBadges([buildSchedule('2098-01-18')], ['Was 18–19 Jan']));

  test('has the year after a move by a year', () =>
    expectBadges([buildSchedule('2099-01-18', '2099-01-19')], ['Moved from 18 Jan 2098']));

  test('names only the track after a change of time zone with the same local times', () => {
    const schedule = { start: '2098-01-18T10:00:00+01:00', end: '2098-01-19T18:00:00+01:00' };
    return expectBadges(
      [{ ...schedule, trackId: seeder.getTrack('Tor Poznań').id }],
      ['Moved from Biķernieku trase'],
    );
  });
});

test.each([
  ['2099-06-11', ['The gate opens at 07:00']],
  ['2099-06-12', ['The gate opens at 07:00', 'Call the organizer']],
  ['2099-06-13', []],
])('on %s, an event of 12 June shows %j', async (today, expectedTexts) => {
  const { id: organizerId } = await seeder.publishOrganizer({ phone: '+371 21 234 567' });
  const event = await seeder.publishEvent({ organizerId, ...buildSchedule('2099-06-12') });
  setDeviceTime(`${today}T09:00Z`);
  await openEvent(await seeder.editEvent(event, { changeNote: 'The gate opens at 07:00' }));
  await expectText('Names stay private');
  expect(listTexts(/^(The gate|Call)/)).toEqual(expectedTexts);
});

test('only the links, addresses and numbers in the information can be tapped', async () => {
  const info = {
    en: 'See https://club.example/rules, <b>info@club.example</b> or +371 21 234 567. Laps: 20 30 40 50',
  };
  await openEvent(await seeder.publishEvent({ info }));
  (await screen.findAllByRole('link')).forEach(link => fireEvent.press(link));
  expect(listCalls('links')).toEqual([
    'https://club.example/rules',
    'mailto:info@club.example',
    'tel:+37121234567',
  ]);
});

test('Report prepares an email to the support address with the link', async () => {
  const event = await seeder.publishEvent();
  const { supportEmail } = await seeder.callApi(null, 'GET /operator');
  await openEvent(event);
  await pressButton('Report');
  await waitFor(() =>
    expect(listCalls('links')[0]).toMatch(new RegExp(`^mailto:${supportEmail}\\?.*${event.id}`)),
  );
});
