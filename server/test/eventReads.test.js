import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildRelativeSchedule, buildSchedule } from '../../dev/builders.js';
import { createClient, guest, seeder } from './support/fixture.js';

const listEventIds = async query =>
  (await guest.get('/events').query(query).expect(200)).body.items.map(event => event.id);

describe('GET /events', () => {
  test('lists live and future events by start', async () => {
    const futureEvent = await seeder.publishEvent(buildRelativeSchedule(5));
    const liveEvent = await seeder.publishEvent(buildRelativeSchedule(-5, 1));
    await seeder.publishEvent(buildRelativeSchedule(-2));
    expect(await listEventIds()).toEqual([liveEvent.id, futureEvent.id]);
  });

  test.each([
    ['2027-06-14T20:59Z', 1],
    ['2027-06-14T21:00Z', 0],
  ])('at %s lists an event of 12–14 June %i times', async (now, expectedCount) => {
    await seeder.publishEvent(buildSchedule('2027-06-12', '2027-06-14'));
    vi.setSystemTime(now);
    onTestFinished(() => vi.useRealTimers());
    expect(await listEventIds()).toHaveLength(expectedCount);
  });

  test('returns summaries, without the information', async () => {
    const event = await seeder.publishEvent({ info: { en: 'Paddock opens at 08:00' } });
    const [summary] = await seeder.listItems(null, '/events');
    expect(event).toMatchObject(summary);
    expect(summary).not.toHaveProperty('info');
  });

  test.each([
    [{ from: '2027-06-14', to: '2027-06-30' }, 1],
    [{ from: '2027-06-01', to: '2027-06-12' }, 1],
    [{ from: '2027-06-13', to: '2027-06-13' }, 1],
    [{ from: '2027-06-15' }, 0],
    [{ to: '2027-06-11' }, 0],
  ])('matches %j against the covered dates 12–14 June', async (range, expectedCount) => {
    await seeder.publishEvent(buildSchedule('2027-06-12', '2027-06-14'));
    expect(await listEventIds(range)).toHaveLength(expectedCount);
  });

  test('must be revalidated by HTTP caches', async () => {
    await guest.get('/events').expect('Cache-Control', 'no-cache');
  });

  test('filters by organizer', async () => {
    const { id: organizerId } = await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
    const event = await seeder.publishEvent({ organizerId });
    await seeder.publishEvent();
    expect(await listEventIds({ organizerId })).toEqual([event.id]);
  });

  test('filters by track', async () => {
    const { id: trackId } = seeder.getTrack('Porsche Ring');
    const event = await seeder.publishEvent({ trackId });
    await seeder.publishEvent();
    expect(await listEventIds({ trackId })).toEqual([event.id]);
  });

  test('pages through events with the same start without gaps or repeats', async () => {
    const events = await Promise.all([1, 2, 3, 4].map(() => seeder.publishEvent()));
    const { body: firstPage } = await guest.get('/events').query({ limit: 2 });
    const { body: lastPage } = await guest
      .get('/events')
      .query({ limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
      events.map(({ id }) => id).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  test.each([
    [{ limit: 501 }, { limit: 'outOfRange' }],
    [{ from: '2027-02-30' }, { from: 'invalid' }],
    [{ from: '2027-06-02', to: '2027-06-01' }, { to: 'endBeforeStart' }],
    [{ cursor: 'x' }, { cursor: 'invalid' }],
  ])('returns 400 for %j', async (query, fieldErrors) => {
    expect(await guest.get('/events').query(query)).toMatchObject({
      status: 400,
      body: { fieldErrors },
    });
  });
});

describe('GET /events/:id', () => {
  test('returns the event with its track, organizer and championships', async () => {
    const championship = await seeder.callApi(seeder.moderator, 'POST /championships', {
      name: 'Amber Cup',
      season: 2027,
    });
    const event = await seeder.publishEvent({
      championshipIds: [championship.id],
      priceAmount: '95,50',
    });
    expect(event).toMatchObject({
      track: { name: 'Biķernieku trase' },
      organizer: { name: 'Daugava Moto Club' },
      championships: [championship],
      priceAmount: 95.5,
      revision: 0,
    });
  });

  test('returns UTC instants and the covered dates in the time zone of the track', async () => {
    const event = await seeder.publishEvent({
      trackId: seeder.getTrack('Tor Poznań').id,
      start: '2027-06-12T10:00:00+02:00',
      end: '2027-06-12T23:30:00+02:00',
    });
    expect(event).toMatchObject({
      start: '2027-06-12T08:00:00.000Z',
      end: '2027-06-12T21:30:00.000Z',
      firstDate: '2027-06-12',
      lastDate: '2027-06-12',
    });
  });

  test('is the same for an attendee and a guest', async () => {
    const event = await seeder.publishEvent();
    await seeder.attendEvent(seeder.moderator, event);
    await createClient(seeder.moderator)
      .get(`/events/${event.id}`)
      .expect(200, await seeder.getEvent(event.id));
  });
});
