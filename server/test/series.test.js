import { getLocalTime } from '@amberlap/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/builders.js';
import { listPushMessages, seeder, signInWithPush } from './support/fixture.js';

// DST ends between the second and the third date.
const DATES = ['2099-10-14', '2099-10-21', '2099-10-28', '2099-11-04'];

let device;
let submitter;
let events;

async function listSeries() {
  const summaries = await seeder.listItems(null, '/events');
  return Promise.all(summaries.map(({ id }) => seeder.getEvent(id)));
}

const listValues = async readValue => (await listSeries()).map(readValue);

const formatTimes = ({ start, end, track }) =>
  [start, end].map(instant => getLocalTime(instant, track.timeZone)).join('–');

beforeEach(async () => {
  device = await signInWithPush();
  submitter = await seeder.signInContributor();
  const fields = { priceAmount: 60, registrationDeadline: '2099-10-12', additionalDates: DATES };
  await seeder.publishEvent({ ...buildSchedule(DATES[0]), ...fields }, submitter);
  events = await listSeries();
});

describe('approval', () => {
  test('creates one event per date', () => {
    expect(events.map(event => event.firstDate)).toEqual(DATES);
  });

  test('keeps the local times across the end of DST', () => {
    expect(events.map(formatTimes)).toEqual(Array(4).fill('10:00–18:00'));
  });

  test('keeps the distance to the deadline', () => {
    expect(events.at(-1).registrationDeadline).toBe('2099-11-02');
  });

  test('sends one push message', async () => {
    expect(await listPushMessages(device)).toMatchObject([
      { eventId: events[0].id, body: '4 dates, 14 Oct 2099 – 4 Nov 2099 · Biķernieku trase' },
    ]);
  });
});

describe('an edit of the second date that also applies to the later ones', () => {
  const submitSeriesEdit = changes =>
    seeder.callApi(submitter, `PUT /events/${events[1].id}`, {
      ...events[1],
      ...changes,
      shouldApplyToSeries: true,
    });

  const editSeries = async changes => seeder.approveSubmission(await submitSeriesEdit(changes));

  const listPrices = () => listValues(event => event.priceAmount);

  test('leaves the earlier date', async () => {
    await editSeries({ priceAmount: 70 });
    expect(await listPrices()).toEqual([60, 70, 70, 70]);
  });

  test('keeps a value that one date has of its own', async () => {
    await seeder.editEvent(events[2], { priceAmount: 0 });
    await editSeries({ priceAmount: 70 });
    expect(await listPrices()).toEqual([60, 70, 0, 70]);
  });

  test('skips a cancelled date', async () => {
    await seeder.cancelEvent(events[2]);
    await editSeries({ priceAmount: 70 });
    expect(await listPrices()).toEqual([60, 70, 60, 70]);
  });

  test('skips a date that its author may not edit', async () => {
    const { id: organizerId } = await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
    await seeder.editEvent(events[2], { organizerId });
    submitter = await seeder.signInContributor({ organizerId: events[1].organizerId });
    await editSeries({ priceAmount: 70 });
    expect(await listPrices()).toEqual([60, 70, 60, 70]);
  });

  test('moves only its own date', async () => {
    await editSeries(buildSchedule('2099-10-22'));
    expect(await listValues(event => event.firstDate)).toEqual(DATES.with(1, '2099-10-22'));
  });

  test('changes the start time of a date that has its own duration', async () => {
    await seeder.editEvent(events[3], { end: '2099-11-04T14:00:00+02:00' });
    await editSeries({ start: '2099-10-21T11:00:00+03:00', end: '2099-10-21T19:00:00+03:00' });
    expect(await listValues(formatTimes)).toEqual([
      '10:00–18:00',
      '11:00–19:00',
      '11:00–19:00',
      '11:00–15:00',
    ]);
  });

  test('lists the changed dates for review', async () => {
    await submitSeriesEdit({ priceAmount: 70 });
    expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([
      { seriesDates: DATES.slice(2) },
    ]);
  });

  test('reaches an attendee of the last date in one message', async () => {
    const attendee = await signInWithPush({ notificationScope: 'followed' });
    await seeder.attendEvent(attendee, events[3]);
    await editSeries({ priceAmount: 70 });
    expect(await listPushMessages(attendee)).toMatchObject([{ eventId: events[3].id }]);
  });
});
