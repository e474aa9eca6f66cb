import { submissionSchema } from '@amberlap/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildRelativeSchedule } from '../../dev/builders.js';
import { createClient, guest, seeder } from './support/fixture.js';

let contributor;

beforeEach(async () => {
  contributor = await seeder.signInContributor();
});

const listOwnStatuses = async () =>
  (await seeder.listItems(contributor, '/me/submissions'))
    .filter(submission => submission.kind !== 'application')
    .map(submission => submission.status);

const resubmitEvent = async ({ targetId }, fields) =>
  seeder.callApi(contributor, `PUT /events/${targetId}`, await seeder.buildEventInput(fields));

const requestApproval = ({ id }) => createClient(seeder.moderator).post(`/review/${id}/approve`);

describe('new event', () => {
  test('is pending after submission', async () => {
    expect(submissionSchema.parse(await seeder.submitEvent(contributor))).toMatchObject({
      kind: 'event',
      status: 'pending',
      subject: { en: 'Round 1' },
    });
  });

  test('is public under its targetId only after approval', async () => {
    const submission = await seeder.submitEvent(contributor);
    await guest.get(`/events/${submission.targetId}`).expect(404);
    await seeder.approveSubmission(submission);
    await guest.get(`/events/${submission.targetId}`).expect(200);
  });

  test('may last 169 hours across the end of DST', async () => {
    const schedule = { start: '2027-10-25T10:00:00+03:00', end: '2027-11-01T10:00:00+02:00' };
    expect((await seeder.submitEvent(contributor, schedule)).status).toBe('pending');
  });

  const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

  test.each([
    ['title.en', 'required', { title: { lv: 'Kauss' } }],
    ['title.en', 'required', { title: { en: '   ' } }],
    ['title.en', 'invalidCharacter', { title: { en: 'a\0' } }],
    ['title.en', 'tooLong', { title: { en: 'a'.repeat(121) } }],
    ['info.lt', 'tooLong', { info: { lt: 'a'.repeat(5001) } }],
    ['classes', 'classRequired', { classes: [] }],
    ['classes.0', 'invalid', { classes: ['motocross'] }],
    ['priceAmount', 'invalidPrice', { priceAmount: -1 }],
    ['registrationUrls.0', 'httpsRequired', { registrationUrls: ['http://club.example'] }],
    ['registrationUrls', 'tooMany', { registrationUrls: Array(11).fill('club.example') }],
    ['end', 'endBeforeStart', { start: '2027-06-12T10:00:00Z', end: '2027-06-12T12:00:00+03:00' }],
    [
      'end',
      'durationTooLong',
      { start: '2027-10-25T10:00:00+03:00', end: '2027-11-01T10:01:00+02:00' },
    ],
    ['trackId', 'notFound', { trackId: UNKNOWN_ID }],
    ['organizerId', 'notFound', { organizerId: UNKNOWN_ID }],
    ['championshipIds', 'notFound', { championshipIds: [UNKNOWN_ID] }],
  ])('returns 400 with %s: %s', async (fieldPath, errorCode, fields) => {
    const { body } = await createClient(contributor)
      .post('/events')
      .send(await seeder.buildEventInput(fields))
      .expect(400);
    expect(body.fieldErrors).toEqual({ [fieldPath]: errorCode });
  });
});

describe('draft', () => {
  test('needs only a title', async () => {
    await createClient(contributor)
      .post('/events')
      .send({ isDraft: true, title: { en: 'Idea' } });
    expect(await listOwnStatuses()).toEqual(['draft']);
  });

  test('cannot be approved', async () => {
    await requestApproval(await seeder.submitEvent(contributor, { isDraft: true })).expect(409);
  });

  test('is replaced when it is submitted', async () => {
    await resubmitEvent(await seeder.submitEvent(contributor, { isDraft: true }));
    expect(await listOwnStatuses()).toEqual(['pending']);
  });

  test('does not replace a pending submission', async () => {
    await resubmitEvent(await seeder.submitEvent(contributor), { isDraft: true });
    expect(await listOwnStatuses()).toEqual(['draft', 'pending']);
  });

  test('is replaced by an edit after its event was published', async () => {
    const submission = await seeder.submitEvent(contributor);
    await resubmitEvent(submission, { isDraft: true });
    await seeder.approveSubmission(submission);
    await resubmitEvent(submission);
    expect(await listOwnStatuses()).toEqual(['pending', 'approved']);
  });

  test('cannot be continued by another contributor', async () => {
    const { targetId, payload } = await seeder.submitEvent(contributor, { isDraft: true });
    await createClient(await seeder.signInContributor())
      .put(`/events/${targetId}`)
      .send(payload)
      .expect(404);
  });
});

describe('edit', () => {
  let event;

  beforeEach(async () => {
    event = await seeder.publishEvent({}, contributor);
  });

  const submitEdit = fields => resubmitEvent({ targetId: event.id }, fields);

  test('leaves the published version unchanged until approval', async () => {
    await submitEdit({ title: { en: 'Renamed' } });
    expect(await seeder.getEvent(event.id)).toEqual(event);
  });

  test('records the previous start and track of a move', async () => {
    const changes = { ...buildRelativeSchedule(17), trackId: seeder.getTrack('Porsche Ring').id };
    expect(await seeder.editEvent(event, changes)).toMatchObject({
      ...changes,
      revision: 1,
      previousStart: event.start,
      previousTrackId: event.trackId,
      previousTrack: event.track,
    });
  });

  test('keeps the previous start through a later price change', async () => {
    const movedEvent = await seeder.editEvent(event, buildRelativeSchedule(17));
    expect((await seeder.editEvent(movedEvent, { priceAmount: 10 })).previousStart).toBe(
      event.start,
    );
  });

  test('gets 409 at approval when its base revision is outdated', async () => {
    const priceEdit = await submitEdit({ priceAmount: 10 });
    await seeder.editEvent(event, buildRelativeSchedule(17));
    expect(await requestApproval(priceEdit)).toMatchObject({
      status: 409,
      body: { code: 'REVISION_OUTDATED' },
    });
  });

  test('does not reverse a cancellation', async () => {
    await seeder.cancelEvent(event);
    expect((await seeder.editEvent(event, { priceAmount: 10 })).status).toBe('cancelled');
  });
});

describe('cancellation', () => {
  const requestCancellation = (session, event) =>
    createClient(session).post(`/events/${event.id}/cancellation`).send({ reason: 'Rain' });

  test('takes effect with its reason only after approval', async () => {
    const event = await seeder.publishEvent();
    const { body: submission } = await requestCancellation(seeder.moderator, event);
    expect((await seeder.getEvent(event.id)).status).toBe('published');
    await seeder.approveSubmission(submission);
    expect(await seeder.getEvent(event.id)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'Rain',
    });
  });

  test('returns 403 for a submitter who is not a member', async () => {
    await requestCancellation(contributor, await seeder.publishEvent({}, contributor)).expect(403);
  });

  test('returns 409 when the event is already cancelled', async () => {
    const event = await seeder.cancelEvent(await seeder.publishEvent());
    await requestCancellation(seeder.moderator, event).expect(409);
  });
});
