import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildRelativeSchedule } from '../../dev/builders.js';
import { runTransaction } from '../src/database.js';
import { countRows, createClient, seeder, server } from './support/fixture.js';

let event;
let session;
let rider;

beforeEach(async () => {
  event = await seeder.publishEvent();
  session = await seeder.signIn();
  rider = createClient(session);
});

const getAttendancePath = ({ id }) => `/events/${id}/attendance`;

describe('PUT and DELETE', () => {
  const sendTwice = async method =>
    (await Promise.all([1, 2].map(() => rider[method](getAttendancePath(event))))).map(
      ({ body }) => body,
    );

  test('two concurrent PUTs count the rider once', async () => {
    expect(await sendTwice('put')).toEqual(Array(2).fill({ isAttending: true, attendeeCount: 1 }));
  });

  test('two concurrent DELETEs subtract the rider once', async () => {
    await seeder.attendEvent(session, event);
    expect(await sendTwice('delete')).toEqual(
      Array(2).fill({ isAttending: false, attendeeCount: 0 }),
    );
  });

  test('a live event can be attended', async () => {
    await rider
      .put(getAttendancePath(await seeder.publishEvent(buildRelativeSchedule(-1, 1))))
      .expect(200);
  });

  test('returns 409 when the event is past', async () => {
    await seeder.editEvent(event, buildRelativeSchedule(-1));
    expect(await rider.put(getAttendancePath(event))).toMatchObject({
      status: 409,
      body: { code: 'EVENT_PAST' },
    });
  });

  test('returns 409 when the event is cancelled', async () => {
    await seeder.cancelEvent(event);
    expect(await rider.put(getAttendancePath(event))).toMatchObject({
      status: 409,
      body: { code: 'EVENT_CANCELLED' },
    });
  });

  test('returns 404 when the event is unpublished', async () => {
    const { targetId } = await seeder.submitEvent(seeder.moderator);
    await rider.put(getAttendancePath({ id: targetId })).expect(404);
  });

  test('attendance of a cancelled event can be removed', async () => {
    await seeder.attendEvent(session, event);
    await seeder.cancelEvent(event);
    await rider
      .delete(getAttendancePath(event))
      .expect(200, { isAttending: false, attendeeCount: 0 });
  });
});

describe('the registered mark', () => {
  const listAttendance = () => seeder.listItems(session, '/me/attendance');

  test('can be set on an attended event', async () => {
    await seeder.attendEvent(session, event);
    await seeder.attendEvent(session, event, { isRegistered: true });
    expect(await listAttendance()).toEqual([{ eventId: event.id, isRegistered: true }]);
  });

  test('that is sent twice counts the rider once', async () => {
    await seeder.attendEvent(session, event, { isRegistered: true });
    const result = await seeder.attendEvent(session, event, { isRegistered: true });
    expect(result).toEqual({ isAttending: true, attendeeCount: 1 });
  });

  test('is kept by a PUT that omits it', async () => {
    await seeder.attendEvent(session, event, { isRegistered: true });
    await seeder.attendEvent(session, event);
    expect(await listAttendance()).toMatchObject([{ isRegistered: true }]);
  });

  test("is not set by another rider's mark", async () => {
    await seeder.attendEvent(session, event);
    await seeder.attendEvent(seeder.moderator, event, { isRegistered: true });
    expect(await listAttendance()).toEqual([{ eventId: event.id, isRegistered: false }]);
  });
});

describe('GET /users/:id/attendance', () => {
  const listAttendedEvents = () =>
    seeder.listItems(session, `/users/${session.user.id}/attendance`);

  test('lists the full details of only the own events', async () => {
    await seeder.attendEvent(session, event);
    await seeder.attendEvent(seeder.moderator, await seeder.publishEvent());
    expect(await listAttendedEvents()).toEqual([await seeder.getEvent(event.id)]);
  });

  test('keeps an event that moved and was cancelled', async () => {
    await seeder.attendEvent(session, event);
    await seeder.cancelEvent(await seeder.editEvent(event, buildRelativeSchedule(20)));
    expect(await listAttendedEvents()).toMatchObject([{ id: event.id, status: 'cancelled' }]);
  });

  test('returns 403 for another rider', async () => {
    await createClient(await seeder.signIn())
      .get(`/users/${session.user.id}/attendance`)
      .expect(403);
  });

  test('returns 403 for a moderator', async () => {
    await createClient(seeder.moderator).get(`/users/${session.user.id}/attendance`).expect(403);
  });
});

describe('row-level security', () => {
  beforeEach(async () => {
    await seeder.attendEvent(session, event);
    await seeder.attendEvent(seeder.moderator, event);
  });

  const queryAsRider = (userId, text) =>
    runTransaction(server.pool, async client => {
      await client.query('SET LOCAL ROLE amberlap_rider');
      if (userId) await client.query(`SELECT set_config('amberlap.user_id', $1, true)`, [userId]);
      return (await client.query(text)).rows;
    });

  test('hides the rows of other riders from an unfiltered query', async () => {
    expect(await queryAsRider(session.user.id, 'SELECT user_id FROM attendance')).toEqual([
      { user_id: session.user.id },
    ]);
  });

  test('hides the follows of other riders', async () => {
    await seeder.followOrganizer(seeder.moderator, event.organizerId);
    expect(await queryAsRider(session.user.id, 'SELECT FROM organizer_follows')).toEqual([]);
  });

  test('returns no rows without a user', async () => {
    expect(await queryAsRider(null, 'SELECT user_id FROM attendance')).toEqual([]);
  });

  test('leaves the count readable', async () => {
    expect(await queryAsRider(session.user.id, 'SELECT attendee_count FROM events')).toEqual([
      { attendee_count: 2 },
    ]);
  });

  test('denies the users table', async () => {
    await expect(queryAsRider(session.user.id, 'SELECT email FROM users')).rejects.toMatchObject({
      code: '42501',
    });
  });
});

test('the request log has the route pattern and nothing that identifies the rider or event', async () => {
  await seeder.attendEvent(session, event);
  await expect.poll(() => server.logLines.join('')).toContain('/events/:id/attendance');
  for (const secret of [
    event.id,
    session.user.id,
    session.user.email,
    session.token,
    '127.0.0.1',
  ]) {
    expect(server.logLines.join('')).not.toContain(secret);
  }
});

test('concurrent attendance, approvals and account deletions keep every count equal to its rows', async () => {
  const RIDER_COUNT = 24;
  const sessions = await Promise.all(
    Array.from({ length: RIDER_COUNT }, () => seeder.signInContributor()),
  );
  const events = await Promise.all(
    sessions.slice(0, 4).map(author => seeder.publishEvent({}, author)),
  );
  const edits = await Promise.all(
    events.map((ownEvent, index) =>
      seeder.callApi(sessions[index], `PUT /events/${ownEvent.id}`, {
        ...ownEvent,
        ...buildRelativeSchedule(20),
      }),
    ),
  );
  const requestArbitrary = fc.tuple(
    fc.constantFrom('put', 'put', 'delete'),
    fc.constantFrom(...events),
  );
  const batchArbitrary = fc.array(requestArbitrary, { minLength: 4, maxLength: 8 });
  const batchLists = fc.sample(
    fc.array(batchArbitrary, { minLength: 4, maxLength: 8 }),
    RIDER_COUNT,
  );

  async function runRider(riderSession, riderIndex) {
    const client = createClient(riderSession);
    const responses = [];
    for (const [batchIndex, batch] of batchLists[riderIndex].entries()) {
      const requests = batch.map(([method, target]) => client[method](getAttendancePath(target)));
      if (batchIndex === 2 && riderIndex % 2 === 0) requests.splice(2, 0, client.delete('/me'));
      if (batchIndex === 2 && edits[riderIndex]) {
        requests.push(
          createClient(seeder.moderator).post(`/review/${edits[riderIndex].id}/approve`),
        );
      }
      responses.push(...(await Promise.all(requests)));
    }
    return responses.map(response => response.status);
  }

  const statuses = (await Promise.all(sessions.map(runRider))).flat();

  // A deadlock would be a 500.
  expect(statuses.filter(status => status >= 500)).toEqual([]);
  const { rows: miscountedEvents } = await server.pool.query(
    'SELECT id FROM events WHERE attendee_count <> (SELECT count(*) FROM attendance WHERE event_id = id)',
  );
  expect(miscountedEvents).toEqual([]);
  expect(await countRows('attendance')).toBeGreaterThan(0);
});
