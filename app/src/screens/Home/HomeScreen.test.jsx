import { screen } from '@testing-library/react-native';
import { buildRelativeSchedule, buildSchedule } from '../../../../dev/builders.js';
import {
  expectText,
  expectTexts,
  fillField,
  listTexts,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import {
  enterForeground,
  launchApp,
  launchSynchronized,
  MARKUP_TEXT,
  network,
  platform,
  relaunchOffline,
  seeder,
  setDeviceTime,
  synchronizeApp,
} from '../../../test/fixture.js';

const publishAt = (title, trackName, fields) =>
  seeder.publishEvent({ title: { en: title }, trackId: seeder.getTrack(trackName).id, ...fields });

test('a fresh install on a Latvian device lists events in Latvian without any prompt', async () => {
  await seeder.publishEvent({ title: { en: 'Round 1', lv: '1. posms' } });
  platform.device.languageCodes = ['lv'];
  await launchApp();

  await expectText('1. posms');
  expect(screen.getByRole('tab', { name: 'Sākums' })).toBeSelected();
  expect(screen.queryByText(/Pierakst/)).toBeNull();
  expect(platform.notifications.permission.status).toBe('undetermined');
});

test('shows the English title, literally, when the translation is missing', async () => {
  await seeder.publishEvent({ title: { en: MARKUP_TEXT } });
  platform.device.languageCodes = ['et'];
  await launchApp();
  await expectText(MARKUP_TEXT);
});

test('lists live events first, then future ones, without past or cancelled ones', async () => {
  await seeder.publishEvent({ title: { en: 'Event later' }, ...buildRelativeSchedule(40) });
  await seeder.publishEvent({ title: { en: 'Event soon' }, ...buildRelativeSchedule(3) });
  await seeder.publishEvent({ title: { en: 'Event live' }, ...buildRelativeSchedule(-1, 1) });
  await seeder.publishEvent({ title: { en: 'Event past' }, ...buildRelativeSchedule(-3) });
  await seeder.cancelEvent(await seeder.publishEvent({ title: { en: 'Event cancelled' } }));
  await launchApp();

  await expectText(/Live now/);
  expect(listTexts(/^Event /)).toEqual(['Event live', 'Event soon', 'Event later']);
});

test('a live event leaves the list at midnight', async () => {
  await seeder.publishEvent(buildSchedule('2099-06-12', '2099-06-14'));
  setDeviceTime('2099-06-14T20:59Z');
  await launchApp();
  await expectText(/Live now · Day 3 of 3/);

  setDeviceTime('2099-06-14T21:00Z');

  await expectText('No upcoming events');
});

test('shows a newly published event on foreground', async () => {
  await launchApp();
  await expectText('No upcoming events');
  await seeder.publishEvent();
  await enterForeground();
  await expectText('Round 1');
});

describe('filters', () => {
  beforeEach(async () => {
    await publishAt('Estonian race', 'Porsche Ring');
    await publishAt('Latvian training', 'Biķernieku trase', { type: 'training' });
    await publishAt('Polish race', 'Tor Poznań');
  });

  async function launchWithFilters(...names) {
    await launchApp();
    await expectText('Estonian race');
    for (const name of names) await pressRole('checkbox', name);
  }

  test('Estonia and Training list only Estonian training days', async () => {
    await publishAt('Estonian training', 'Porsche Ring', { type: 'training' });
    await launchWithFilters('Estonia', 'Training');
    expect(listTexts(/ (race|training)$/)).toEqual(['Estonian training']);
  });

  test('without a match they show the empty message', async () => {
    await launchWithFilters('Estonia', 'Training');
    await expectText('No upcoming events match these filters.');
  });

  test('a class lists the events that have it', async () => {
    await publishAt('Small race', 'Porsche Ring', { classes: ['pitbike', '600cc'] });
    await launchWithFilters('Pit bike');
    expect(listTexts(/ (race|training)$/)).toEqual(['Small race']);
  });

  test('are still named in one line after a restart', async () => {
    await launchWithFilters('Estonia', 'Races', '600cc');
    await synchronizeApp();
    await launchApp();
    await expectText('Races · Estonia · 600cc');
  });

  test('Clear removes all of them', async () => {
    await launchWithFilters('Estonia', 'Races');
    await pressButton('Clear filters');
    expect(listTexts(/ (race|training)$/)).toHaveLength(3);
  });

  test('Other countries lists the events outside the Baltic states', async () => {
    await launchWithFilters('Other countries');
    expect(listTexts(/ (race|training)$/)).toEqual(['Polish race']);
  });
});

test.each([
  ['95,50', '10:00 · €95.50'],
  ['0', '10:00 · Free'],
  ['', '10:00'],
])('a row shows the price %j as %j', async (priceAmount, expectedText) => {
  await seeder.publishEvent({ priceAmount });
  await launchApp();
  await expectText(expectedText);
});

test('a server error offers a retry and is not shown as offline', async () => {
  await seeder.publishEvent();
  network.replaceResponses(/GET \/catalog/, { status: 500 });
  await launchApp();
  await expectText("Couldn't load this");
  expect(screen.queryByText(/^Offline/)).toBeNull();

  network.restore();
  await pressButton('Try again');

  await expectText('Round 1');
});

test('the Live card has the start time', async () => {
  await seeder.publishEvent(buildSchedule('2099-06-12'));
  setDeviceTime('2099-06-12T05:00Z');
  await launchApp();
  await expectText('12 Jun · 10:00 · Biķernieku trase');
});

test('a postponed event stays listed after its old date', async () => {
  await seeder.postponeEvent(await seeder.publishEvent(buildRelativeSchedule(-3)));
  await launchApp();
  await expectTexts(/^(New date|Round)/, ['New date to be announced', 'Round 1']);
});

test.each([
  ['a title in another language', 'ETAPAS'],
  ['the organizer', 'amk'],
  ['the track', 'ziedas'],
  ['the town', 'kacergine'],
  ['the championship', 'gintaro taure'],
  ['words of several fields', 'nemuno round'],
])('offline, search finds an event by %s', async (description, searchText) => {
  const cup = await seeder.callApi(seeder.moderator, 'POST /championships', {
    name: 'Gintaro taurė',
    season: 2099,
  });
  await seeder.publishEvent();
  await publishAt('Round 2', 'Nemuno žiedas', {
    title: { en: 'Round 2', lt: '2 etapas' },
    organizerId: (await seeder.publishOrganizer({ name: 'A.M.K. Racing' })).id,
    championshipIds: [cup.id],
  });
  await launchSynchronized();
  await relaunchOffline();

  await pressButton('Search');
  await fillField('Event, organizer, track or town', searchText);

  expect(listTexts(/^Round/)).toEqual(['Round 2']);
});
