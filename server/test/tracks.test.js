import { trackSchema } from '@amberlap/shared';
import { expect, test } from 'vitest';
import { createClient, seeder } from './support/fixture.js';

const NEW_TRACK = {
  name: 'Smiltenes kartodroms',
  country: 'LV',
  town: 'Smiltene',
  lat: 57.42,
  lng: 25.92,
  lengthM: 1100,
  timeZone: 'Europe/Riga',
};

test('a new database has the 11 initial tracks', async () => {
  expect(
    trackSchema
      .strict()
      .array()
      .parse(await seeder.listItems(null, '/tracks')),
  ).toHaveLength(11);
});

test('an added track is public at once', async () => {
  const track = await seeder.callApi(seeder.moderator, 'POST /tracks', NEW_TRACK);
  expect(await seeder.listItems(null, '/tracks')).toContainEqual({
    ...NEW_TRACK,
    id: track.id,
    website: null,
  });
});

test('returns 400 for an unknown time zone', async () => {
  const response = await createClient(seeder.moderator)
    .post('/tracks')
    .send({ ...NEW_TRACK, timeZone: 'Europe/Smiltene' });
  expect(response).toMatchObject({ status: 400, body: { fieldErrors: { timeZone: 'invalid' } } });
});

test('changing the time zone recomputes the covered dates of its events', async () => {
  const track = seeder.getTrack('Tor Poznań');
  const event = await seeder.publishEvent({
    trackId: track.id,
    start: '2027-06-12T08:00:00Z',
    end: '2027-06-12T21:30:00Z',
  });
  await seeder.callApi(seeder.moderator, `PUT /tracks/${track.id}`, {
    ...track,
    timeZone: 'Europe/Riga',
  });
  expect((await seeder.getEvent(event.id)).lastDate).toBe('2027-06-13');
});

test('a championship name can be used once per season', async () => {
  const postChampionship = season =>
    createClient(seeder.moderator).post('/championships').send({ name: 'Amber Cup', season });
  await postChampionship(2027).expect(201);
  await postChampionship(2028).expect(201);
  expect((await postChampionship(2027)).body.fieldErrors).toEqual({ name: 'duplicate' });
});
