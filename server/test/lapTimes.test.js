import { trackDetailSchema } from '@amberlap/shared';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { buildLapTimeInput, getRelativeDate } from '../../dev/builders.js';
import { createClient, seeder } from './support/fixture.js';

let track;
let riderA;
let riderB;

beforeEach(async () => {
  track = seeder.getTrack('Nemuno žiedas');
  riderA = await seeder.signIn({ displayName: 'A' });
  riderB = await seeder.signIn({ displayName: 'B' });
  await seeder.saveLapTime(riderA, track, { timeMs: 92_450 });
});

async function readLeaderboard() {
  const { leaderboard } = trackDetailSchema.parse(
    await seeder.callApi(null, `GET /tracks/${track.id}`),
  );
  return leaderboard.map(({ rank, displayName, timeMs }) => `${rank} ${displayName} ${timeMs}`);
}

const putLapTime = (session, fields) =>
  createClient(session).put(`/laptimes/${track.id}`).send(buildLapTimeInput(fields));

test('ranks by ascending time', async () => {
  await seeder.saveLapTime(riderB, track, { timeMs: 90_000 });
  expect(await readLeaderboard()).toEqual(['1 B 90000', '2 A 92450']);
});

test('saving again replaces the entry', async () => {
  await seeder.saveLapTime(riderA, track, { timeMs: 91_900 });
  expect(await readLeaderboard()).toEqual(['1 A 91900']);
});

test('a tie goes to the rider who saved that time first', async () => {
  await seeder.saveLapTime(riderB, track, { timeMs: 90_000 });
  await seeder.saveLapTime(riderA, track, { timeMs: 90_000 });
  expect(await readLeaderboard()).toEqual(['1 B 90000', '2 A 90000']);
});

test('editing only the bike keeps the rank of a tied rider', async () => {
  await seeder.saveLapTime(riderB, track, { timeMs: 92_450 });
  await seeder.saveLapTime(riderA, track, { timeMs: 92_450, bike: 'Honda CBR600RR' });
  expect(await readLeaderboard()).toEqual(['1 A 92450', '2 B 92450']);
});

test('renaming updates the leaderboard', async () => {
  await seeder.callApi(riderA, 'PATCH /me', { displayName: 'Renamed' });
  expect(await readLeaderboard()).toEqual(['1 Renamed 92450']);
});

test('a rider deletes only their own entry', async () => {
  await seeder.saveLapTime(riderB, track);
  await createClient(riderB).delete(`/laptimes/${track.id}`).expect(204);
  expect(await readLeaderboard()).toEqual(['1 A 92450']);
});

test('a moderator removes the entry of a rider', async () => {
  await createClient(seeder.moderator)
    .delete(`/laptimes/${track.id}/${riderA.user.id}`)
    .expect(204);
  expect(await readLeaderboard()).toEqual([]);
});

test.each(['Europe/Riga', 'America/New_York'])(
  'setOn is unchanged on a server in %s',
  async timeZone => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    const setOn = getRelativeDate(-30);
    await seeder.saveLapTime(riderA, track, { setOn });
    expect(await seeder.listItems(riderA, '/me/laptimes')).toMatchObject([
      { trackId: track.id, setOn },
    ]);
  },
);

test.each([
  [{ timeMs: 29_999 }, { timeMs: 'lapTimeRange' }],
  [{ timeMs: 600_001 }, { timeMs: 'lapTimeRange' }],
  [{ setOn: '2999-01-01' }, { setOn: 'futureDate' }],
  [{ bike: ' ' }, { bike: 'required' }],
])('returns 400 for %j', async (fields, fieldErrors) => {
  expect(await putLapTime(riderA, fields)).toMatchObject({ status: 400, body: { fieldErrors } });
});

test('requires a display name', async () => {
  const { body } = await putLapTime(await seeder.signIn()).expect(400);
  expect(body.fieldErrors).toEqual({ displayName: 'required' });
});
