import { catalogSchema } from '@amberlap/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildRelativeSchedule, getRelativeDate } from '../../dev/builders.js';
import { guest, seeder, server } from './support/fixture.js';

let event;
let cursor;

const fetchCatalog = async query => (await guest.get('/catalog').query(query).expect(200)).body;

const fetchDelta = () => fetchCatalog({ cursor });

const callAsModerator = (route, body) => seeder.callApi(seeder.moderator, route, body);

beforeEach(async () => {
  event = await seeder.publishEvent();
  ({ cursor } = await fetchCatalog());
});

describe('snapshot', () => {
  test('has exactly the fields that the app reads', async () => {
    const snapshot = await fetchCatalog();
    expect(catalogSchema.parse(snapshot)).toEqual(snapshot);
  });

  test('has the events of past seasons', async () => {
    const pastEvent = await seeder.publishEvent(buildRelativeSchedule(-800));
    expect((await fetchCatalog()).events).toMatchObject([{ id: pastEvent.id }, { id: event.id }]);
  });

  test('answers a malformed cursor', async () => {
    expect((await fetchCatalog({ cursor: 'x' })).isSnapshot).toBe(true);
  });

  test('answers a cursor that a restored database does not have', async () => {
    await server.createBackup();
    await seeder.cancelEvent(event);
    ({ cursor } = await fetchCatalog());
    await server.restoreBackup();
    expect(await fetchDelta()).toMatchObject({
      isSnapshot: true,
      events: [{ status: 'published' }],
    });
  });

  test('is not sent again for its ETag', async () => {
    const { headers } = await guest.get('/catalog');
    await guest.get('/catalog').set('If-None-Match', headers.etag).expect(304);
  });

  test('is the same with and without gzip', async () => {
    const { body } = await guest.get('/catalog').expect('Content-Encoding', 'gzip');
    await guest.get('/catalog').set('Accept-Encoding', 'identity').expect(200, body);
  });
});

describe('delta', () => {
  test('is at most 300 bytes without a change', async () => {
    const { text } = await guest.get('/catalog').query({ cursor }).expect(200);
    expect(text.length).toBeLessThanOrEqual(300);
  });

  test('is empty after attendance', async () => {
    await seeder.attendEvent(seeder.moderator, event);
    expect(await fetchDelta()).toMatchObject({ cursor, events: [] });
  });

  test('has an event that changed twice once, as it is now', async () => {
    await seeder.cancelEvent(await seeder.editEvent(event, { priceAmount: 10 }));
    expect(await fetchDelta()).toMatchObject({
      isSnapshot: false,
      events: [{ status: 'cancelled', priceAmount: 10 }],
      tracks: [],
    });
  });

  test('has the id of a removed event', async () => {
    await seeder.removeEvent(event);
    expect(await fetchDelta()).toMatchObject({ events: [], removedIds: [event.id] });
  });

  const publishResult = () =>
    seeder.publishMedia({ eventId: event.id, kind: 'result', url: 'timing.example' });

  test('has an event whose media was approved', async () => {
    await publishResult();
    expect((await fetchDelta()).events).toMatchObject([{ resultCount: 1 }]);
  });

  test('has an event whose media was removed', async () => {
    const { targetId } = await publishResult();
    ({ cursor } = await fetchCatalog());
    await callAsModerator(`DELETE /media/${targetId}`);
    expect((await fetchDelta()).events).toMatchObject([{ resultCount: 0 }]);
  });

  test('has a renamed track', async () => {
    await callAsModerator(`PUT /tracks/${event.trackId}`, {
      ...seeder.getTrack(event.track.name),
      name: 'BKSB',
    });
    expect((await fetchDelta()).tracks).toMatchObject([{ name: 'BKSB' }]);
  });

  test('has a new championship', async () => {
    const championship = await callAsModerator('POST /championships', {
      name: 'Cup',
      season: 2027,
    });
    expect((await fetchDelta()).championships).toEqual([championship]);
  });

  test('has the page that an application created', async () => {
    const application = { kind: 'organizer', organizerName: 'Žaibo Trasa', reason: 'We race' };
    await seeder.approveSubmission(await callAsModerator('POST /applications', application));
    expect((await fetchDelta()).organizers).toMatchObject([{ name: 'Žaibo Trasa' }]);
  });

  test('misses no event while others are approved concurrently', async () => {
    const receivedIds = new Set();
    async function receiveDelta() {
      const delta = await fetchDelta();
      delta.events.forEach(({ id }) => receivedIds.add(id));
      ({ cursor } = delta);
      return receivedIds.size;
    }
    const publications = Promise.all(Array.from({ length: 20 }, () => seeder.publishEvent()));
    await expect.poll(receiveDelta, { interval: 1 }).toBe(20);
    await publications;
  });
});

describe('GET /attendee-counts', () => {
  beforeEach(() => seeder.attendEvent(seeder.moderator, event));

  test('has only the events with attendees', async () => {
    await seeder.publishEvent();
    await guest.get('/attendee-counts').expect(200, { counts: { [event.id]: 1 } });
  });

  test('omits the events that end before from', async () => {
    await guest
      .get('/attendee-counts')
      .query({ from: getRelativeDate(12) })
      .expect(200, { counts: {} });
  });
});
