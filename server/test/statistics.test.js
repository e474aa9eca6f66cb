import { getYear, statisticsSchema } from '@amberlap/shared';
import { expect, test } from 'vitest';
import { buildSchedule, getRelativeDate } from '../../dev/builders.js';
import { seeder } from './support/fixture.js';

const SCHEDULE = buildSchedule('2020-06-12');

const getStatistics = async (season = 2020) =>
  statisticsSchema.parse(await seeder.callApi(null, `GET /stats?season=${season}`));

test('counts the events of the season by type and country', async () => {
  await seeder.publishEvent(SCHEDULE);
  await seeder.publishEvent({ ...SCHEDULE, type: 'training' });
  await seeder.publishEvent({
    ...SCHEDULE,
    type: 'training',
    trackId: seeder.getTrack('KymiRing').id,
  });
  await seeder.publishEvent(buildSchedule('2021-06-12'));
  expect(await getStatistics()).toMatchObject({
    countsByType: { race: 1, training: 2 },
    countsByCountry: [
      { country: 'LV', eventCount: 2 },
      { country: 'FI', eventCount: 1 },
    ],
  });
});

test('does not count cancelled events', async () => {
  await seeder.cancelEvent(await seeder.publishEvent(SCHEDULE));
  expect(await getStatistics()).toMatchObject({ countsByType: { race: 0 }, countsByCountry: [] });
});

test('counts an edited event once, under its new season and type', async () => {
  await seeder.editEvent(await seeder.publishEvent(SCHEDULE), {
    ...buildSchedule('2021-06-12'),
    type: 'training',
  });
  expect((await getStatistics(2020)).countsByType).toEqual({ race: 0, training: 0 });
  expect((await getStatistics(2021)).countsByType).toEqual({ race: 0, training: 1 });
});

test('offers the current season and the season of each first covered date', async () => {
  await seeder.publishEvent(buildSchedule('2020-12-31', '2021-01-01'));
  expect((await getStatistics()).seasons).toEqual([getYear(getRelativeDate(0)), 2020]);
});

test('lists the three fastest riders of each track that has lap times', async () => {
  const track = seeder.getTrack('Porsche Ring');
  for (const timeMs of [84_000, 82_000, 81_000, 83_000]) {
    await seeder.saveLapTime(await seeder.signIn({ displayName: 'Rider' }), track, { timeMs });
  }
  expect((await getStatistics()).leaderboards).toMatchObject([
    {
      track: { id: track.id },
      entries: [{ timeMs: 81_000 }, { timeMs: 82_000 }, { timeMs: 83_000 }],
    },
  ]);
});

test('ranks riders by their current number of personal bests', async () => {
  const tracks = ['Porsche Ring', 'KymiRing'].map(seeder.getTrack);
  const riders = [
    await seeder.signIn({ displayName: 'A' }),
    await seeder.signIn({ displayName: 'B' }),
  ];
  for (const rider of riders) {
    for (const track of [...tracks, ...tracks]) await seeder.saveLapTime(rider, track);
  }
  await seeder.callApi(riders[0], `DELETE /laptimes/${tracks[0].id}`);
  expect((await getStatistics()).topRiders).toMatchObject([
    { displayName: 'B', personalBestCount: 2 },
    { displayName: 'A', personalBestCount: 1 },
  ]);
});
