import { trackExtrasSchema } from '@amberlap/shared';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildLapTimeInput, getRelativeDate } from '../../dev/builders.js';
import { createClient, expectError, requestApproval, seeder, server } from './support/fixture.js';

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
  const { leaderboard } = trackExtrasSchema.parse(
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

describe('with 600 faster riders', () => {
  beforeEach(async () => {
    await server.pool.query(
      `WITH riders AS (
         INSERT INTO users (email, display_name) SELECT n || '@example.test', n FROM generate_series(1, 600) n
         RETURNING id
       )
       INSERT INTO lap_times (user_id, track_id, time_ms, bike, class, set_on)
       SELECT id, $1, 80000, 'Yamaha R6', '600cc', '2026-06-01' FROM riders`,
      [track.id],
    );
  });

  test('the leaderboard has the first 500', async () => {
    expect(await readLeaderboard()).toHaveLength(500);
  });

  test('the own lap time has its rank', async () => {
    expect(await seeder.listItems(riderA, '/me/laptimes')).toMatchObject([{ rank: 601 }]);
  });
});

describe('a suspended user', () => {
  const sendSuspension = (method, { user } = riderA) =>
    createClient(seeder.moderator)[method](`/users/${user.id}/suspension`);

  beforeEach(async () => {
    await sendSuspension('put').expect(204);
  });

  test('leaves the leaderboard, and the next rider takes the rank', async () => {
    await seeder.saveLapTime(riderB, track, { timeMs: 99_000 });
    expect(await readLeaderboard()).toEqual(['1 B 99000']);
  });

  test('leaves the statistics', async () => {
    expect(await seeder.callApi(null, 'GET /stats')).toMatchObject({
      leaderboards: [],
      topRiders: [],
    });
  });

  test('cannot save a lap time', async () => {
    expectError(await putLapTime(riderA), 403, { code: 'USER_SUSPENDED' });
  });

  test('cannot apply to contribute', async () => {
    await createClient(riderA)
      .post('/applications')
      .send({ kind: 'rider', reason: 'I race' })
      .expect(403);
  });

  test('cannot have an earlier submission approved', async () => {
    const contributor = await seeder.signInContributor();
    const submission = await seeder.submitEvent(contributor);
    await sendSuspension('put', contributor);
    await requestApproval(submission).expect(403);
  });

  test('is listed once after a second request', async () => {
    await sendSuspension('put').expect(204);
    expect(await seeder.listItems(seeder.moderator, '/suspensions')).toMatchObject([
      { id: riderA.user.id },
    ]);
  });

  test('has their lap time back when the suspension is lifted', async () => {
    await sendSuspension('delete').expect(204);
    expect(await readLeaderboard()).toEqual(['1 A 92450']);
  });

  test('cannot be a moderator', async () => {
    await sendSuspension('put', seeder.moderator).expect(403);
  });
});

test('requires a display name', async () => {
  const { body } = await putLapTime(await seeder.signIn()).expect(400);
  expect(body.fieldErrors).toEqual({ displayName: 'required' });
});
