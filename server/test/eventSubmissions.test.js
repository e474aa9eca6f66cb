import { randomUUID } from 'node:crypto';
import { submissionSchema } from '@amberlap/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClient, expectError, guest, requestApproval, seeder } from './support/fixture.js';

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
    ['registrationDeadline', 'deadlineAfterEvent', { registrationDeadline: '2100-12-31' }],
    ['additionalDates', 'tooMany', { additionalDates: Array(52).fill('2099-06-01') }],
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
    await resubmitEvent(submission, { priceAmount: 10 });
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

describe('a request that is sent again with its targetId', () => {
  let input;

  beforeEach(async () => {
    input = await seeder.buildEventInput({ targetId: randomUUID() });
  });

  const postEvent = (fields, session = contributor) =>
    createClient(session)
      .post('/events')
      .send({ ...input, ...fields });

  test('replaces the pending submission', async () => {
    await Promise.all([postEvent(), postEvent()]);
    expect(await listOwnStatuses()).toEqual(['pending']);
  });

  test('replaces the draft', async () => {
    await postEvent({ isDraft: true });
    await postEvent({ isDraft: true });
    expect(await listOwnStatuses()).toEqual(['draft']);
  });

  test('returns the approved submission', async () => {
    const approved = await seeder.approveSubmission((await postEvent()).body);
    await postEvent().expect(201, approved);
  });

  test('gets 409 after approval if its content differs', async () => {
    await seeder.approveSubmission((await postEvent()).body);
    expectError(await postEvent({ priceAmount: 10 }), 409, { code: 'ID_IN_USE' });
  });

  test('gets 409 from another author', async () => {
    await postEvent();
    await postEvent({}, seeder.moderator).expect(409);
  });

  test('gets 409 after the event was removed', async () => {
    await seeder.approveSubmission((await postEvent()).body);
    await seeder.removeEvent({ id: input.targetId });
    await postEvent().expect(409);
  });

  test('gets 409 if the id belongs to another kind of record', async () => {
    await postEvent({ targetId: input.trackId }).expect(409);
  });
});
