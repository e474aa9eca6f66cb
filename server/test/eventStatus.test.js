import { beforeEach, describe, expect, test } from 'vitest';
import { buildRelativeSchedule, buildSchedule } from '../../dev/builders.js';
import { setUserRole } from '../src/services/accounts.js';
import {
  createClient,
  expectError,
  guest,
  listPushMessages,
  listUploadedFiles,
  requestApproval,
  seeder,
  server,
  signInWithPush,
  waitForEmails,
} from './support/fixture.js';
import { JPEG_FILE } from './support/images.js';

const SCHEDULE = buildSchedule('2099-06-12');

let event;
let attendee;

beforeEach(async () => {
  event = await seeder.publishEvent(SCHEDULE);
  attendee = await signInWithPush({ notifyPrefs: { newEvents: false } });
  await seeder.attendEvent(attendee, event);
});

const requestChange = (kind, fields, session = seeder.moderator) =>
  createClient(session)
    .post(`/events/${event.id}/${kind}`)
    .send({ reason: 'Rain', ...fields });

const listAttendance = () => seeder.listItems(attendee, '/me/attendance');

const countRaces = async () =>
  (await seeder.callApi(null, 'GET /stats?season=2099')).countsByType.race;

describe('cancellation', () => {
  test('has no effect before approval', async () => {
    await requestChange('cancellation').expect(201);
    expect((await seeder.getEvent(event.id)).status).toBe('published');
  });

  test('publishes its reason', async () => {
    expect(await seeder.cancelEvent(event, 'Rain')).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'Rain',
    });
  });

  test('gets 403 for a submitter who is not a member', async () => {
    const submitter = await seeder.signInContributor();
    event = await seeder.publishEvent({}, submitter);
    await requestChange('cancellation', {}, submitter).expect(403);
  });

  test('gets 409 when the event is already cancelled', async () => {
    await seeder.cancelEvent(event);
    await requestChange('cancellation').expect(409);
  });

  test('cannot be approved after its author was demoted', async () => {
    const member = await seeder.signInContributor({ organizerId: event.organizerId });
    const { body: cancellation } = await requestChange('cancellation', {}, member);
    await setUserRole(server, member.user.email, 'rider');
    await requestApproval(cancellation).expect(403);
  });

  test("is replaced by its author's next status change", async () => {
    await requestChange('cancellation');
    await requestChange('cancellation', { isPostponed: true });
    expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([
      { payload: { isPostponed: true } },
    ]);
  });
});

describe('postponement', () => {
  test('keeps the attendance', async () => {
    expect(await seeder.postponeEvent(event)).toMatchObject({
      status: 'cancelled',
      isPostponed: true,
      attendeeCount: 1,
    });
  });

  test('is pushed', async () => {
    await seeder.postponeEvent(event);
    expect(await listPushMessages(attendee)).toMatchObject([{ title: 'Postponed: Round 1' }]);
  });

  test('is emailed', async () => {
    await seeder.postponeEvent(event);
    expect(await waitForEmails(attendee)).toMatchObject([{ subject: 'Postponed: Round 1' }]);
  });

  test('is cancelled in the feed, under its own prefix', async () => {
    await seeder.postponeEvent(event);
    await guest
      .get(`/organizers/${event.organizerId}/calendar.ics`)
      .expect(200, /SUMMARY:Postponed: Round 1.*STATUS:CANCELLED/s);
  });

  test("stays on the organizer's share page after the old date", async () => {
    await seeder.postponeEvent(await seeder.publishEvent(buildRelativeSchedule(-30)));
    await guest
      .get(`/share/organizers/${event.organizerId}`)
      .expect(200, /New date to be announced/);
  });

  test('can become a cancellation after the old date, which is pushed', async () => {
    await seeder.postponeEvent(await seeder.editEvent(event, buildRelativeSchedule(-30)));
    await seeder.cancelEvent(event);
    expect(await listPushMessages(attendee)).toMatchObject([{ title: 'Cancelled: Round 1' }]);
  });
});

describe('reinstatement', () => {
  test('restores a cancelled event with its schedule and attendance', async () => {
    await seeder.cancelEvent(event);
    expect(await seeder.reinstateEvent(event)).toMatchObject({
      ...SCHEDULE,
      status: 'published',
      cancellationReason: null,
      attendeeCount: 1,
    });
  });

  test('with only a start keeps the duration', async () => {
    const schedule = buildSchedule('2099-07-03');
    await seeder.postponeEvent(event);
    expect(await seeder.reinstateEvent(event, { start: schedule.start })).toMatchObject(schedule);
  });

  test('emails the new date', async () => {
    await seeder.postponeEvent(event);
    await waitForEmails();
    await seeder.reinstateEvent(event, buildSchedule('2099-07-03'));
    expect((await waitForEmails(attendee)).at(-1)).toMatchObject({
      subject: 'Back on: Round 1',
      text: expect.stringContaining('Now: Fri 3 Jul 2099'),
    });
  });

  test('counts the event in the statistics again', async () => {
    await seeder.reinstateEvent(await seeder.postponeEvent(event));
    expect(await countRaces()).toBe(1);
  });

  test('gets 409 at approval when a colleague reinstated the event first', async () => {
    const member = await seeder.signInContributor({ organizerId: event.organizerId });
    await seeder.cancelEvent(event);
    const { body: reinstatement } = await requestChange('reinstatement', {}, member);
    await seeder.reinstateEvent(event);
    expectError(await requestApproval(reinstatement), 409, { code: 'EVENT_NOT_CANCELLED' });
  });
});

describe.each([
  ['reinstatement', 409],
  ['removal', 404],
])('a %s that is sent again after a lost response', (kind, statusAfterApproval) => {
  let submission;

  beforeEach(async () => {
    await seeder.cancelEvent(event);
    submission = (await requestChange(kind).expect(201)).body;
  });

  test('is one submission', async () => {
    await requestChange(kind).expect(201);
    expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([{ kind }]);
  });

  test(`gets ${statusAfterApproval} if the first was approved`, async () => {
    await seeder.approveSubmission(submission);
    await requestChange(kind).expect(statusAfterApproval);
  });
});

describe('removal', () => {
  test('is refused at approval if a colleague removed the replacement first', async () => {
    const replacement = await seeder.publishEvent();
    const { body: removal } = await requestChange('removal', { replacementId: replacement.id });
    await seeder.removeEvent(replacement);
    expectError(await requestApproval(removal), 400, {
      fieldErrors: { replacementId: 'notFound' },
    });
  });

  test('of an upcoming event with attendees needs a replacement', async () => {
    expectError(await requestChange('removal'), 409, { code: 'EVENT_HAS_ATTENDEES' });
  });

  test('gets 409 at approval when a rider attended in the meantime', async () => {
    event = await seeder.publishEvent();
    const { body: removal } = await requestChange('removal');
    await seeder.attendEvent(attendee, event);
    await requestApproval(removal).expect(409);
  });

  test('cannot move riders to a cancelled event', async () => {
    const replacement = await seeder.cancelEvent(await seeder.publishEvent());
    await requestChange('removal', { replacementId: replacement.id }).expect(400);
  });

  test('makes the event a 404', async () => {
    await seeder.removeEvent(await seeder.cancelEvent(event));
    await guest.get(`/events/${event.id}`).expect(404);
  });

  test('deletes the attendance of a cancelled event', async () => {
    await seeder.removeEvent(await seeder.cancelEvent(event));
    expect(await listAttendance()).toEqual([]);
  });

  test('subtracts the event from the statistics', async () => {
    await seeder.removeEvent(event, await seeder.publishEvent(SCHEDULE));
    expect(await countRaces()).toBe(1);
  });

  test('deletes the files of published and pending media', async () => {
    const photo = { eventId: event.id, kind: 'photo', file: JPEG_FILE };
    await seeder.publishMedia(photo);
    await seeder.submitMedia(seeder.moderator, photo);
    await seeder.removeEvent(await seeder.cancelEvent(event));
    expect(await listUploadedFiles()).toEqual([]);
  });

  test('moves attendance with its registered mark', async () => {
    const replacement = await seeder.publishEvent(SCHEDULE);
    await seeder.attendEvent(attendee, event, { isRegistered: true });
    await seeder.removeEvent(event, replacement);
    expect(await listAttendance()).toEqual([{ eventId: replacement.id, isRegistered: true }]);
  });

  test('counts a rider who attends both events once', async () => {
    const replacement = await seeder.publishEvent(SCHEDULE);
    await seeder.attendEvent(attendee, replacement);
    await seeder.attendEvent(seeder.moderator, event);
    await seeder.removeEvent(event, replacement);
    expect((await seeder.getEvent(replacement.id)).attendeeCount).toBe(2);
  });

  test('into the same schedule sends no message', async () => {
    await seeder.removeEvent(event, await seeder.publishEvent(SCHEDULE));
    expect([...(await listPushMessages(attendee)), ...(await waitForEmails(attendee))]).toEqual([]);
  });

  test('into another schedule is pushed only to the riders who were moved', async () => {
    const replacement = await seeder.publishEvent(buildSchedule('2099-06-19'));
    const otherAttendee = await signInWithPush();
    await seeder.attendEvent(otherAttendee, replacement);
    await seeder.removeEvent(event, replacement);
    expect(await listPushMessages(attendee)).toMatchObject([{ eventId: replacement.id }]);
    expect(await listPushMessages(otherAttendee)).toEqual([]);
  });

  test('into another schedule is emailed', async () => {
    await seeder.removeEvent(event, await seeder.publishEvent(buildSchedule('2099-06-19')));
    expect(await waitForEmails(attendee)).toMatchObject([
      { text: expect.stringContaining('Now: Fri 19 Jun') },
    ]);
  });

  test('during attendance writes and account deletions keeps the count exact', async () => {
    const events = await Promise.all([1, 2, 3, 4].map(() => seeder.publishEvent(SCHEDULE)));
    const sessions = await Promise.all(Array.from({ length: 12 }, () => seeder.signIn()));

    async function toggleAttendance(session, index) {
      const client = createClient(session);
      const responses = [];
      for (const method of ['put', 'delete', 'put', 'delete', 'put']) {
        const sendRequest = ({ id }) => client[method](`/events/${id}/attendance`);
        responses.push(...(await Promise.all([event, ...events].map(sendRequest))));
        if (index % 4 === 0) responses.push(await client.delete('/me'));
      }
      return responses;
    }

    const [responses] = await Promise.all([
      Promise.all(sessions.map(toggleAttendance)),
      ...events.map(duplicate => seeder.removeEvent(duplicate, event)),
    ]);

    expect(responses.flat().filter(({ status }) => status >= 500)).toEqual([]);
    const { rowCount } = await server.pool.query('SELECT FROM attendance');
    expect((await seeder.getEvent(event.id)).attendeeCount).toBe(rowCount);
  });
});
