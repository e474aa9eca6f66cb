import { reviewItemSchema } from '@amberlap/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  countRows,
  createClient,
  guest,
  listStatuses,
  seeder,
  waitForAttendeeEmails,
} from './support/fixture.js';

let contributor;
let moderator;

beforeEach(async () => {
  contributor = await seeder.signInContributor();
  moderator = createClient(seeder.moderator);
});

const submitCancellation = event =>
  seeder.callApi(seeder.moderator, `POST /events/${event.id}/cancellation`, { reason: 'Rain' });

describe('GET /review', () => {
  test('shows the author and no published version for a new record', async () => {
    await seeder.submitEvent(contributor);
    const [item] = await seeder.listItems(seeder.moderator, '/review');
    expect(reviewItemSchema.parse(item)).toMatchObject({
      author: { email: contributor.user.email },
      publishedVersion: null,
    });
  });

  test('shows the published version of an edited event', async () => {
    const event = await seeder.publishEvent({}, contributor);
    await seeder.callApi(contributor, `PUT /events/${event.id}`, { ...event, priceAmount: 10 });
    expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([
      { publishedVersion: event },
    ]);
  });

  test('lists cancellations first', async () => {
    await seeder.submitEvent(contributor);
    await submitCancellation(await seeder.publishEvent());
    expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([
      { kind: 'cancellation' },
      { kind: 'event' },
    ]);
  });

  test('omits drafts', async () => {
    await seeder.submitEvent(contributor, { isDraft: true });
    await moderator.get('/review').expect(200, { items: [], nextCursor: null, totalCount: 0 });
  });
});

describe('decision', () => {
  const closeSubmission = {
    approved: submission => seeder.approveSubmission(submission),
    rejected: submission => seeder.rejectSubmission(submission),
    withdrawn: ({ id }) => seeder.callApi(contributor, `DELETE /submissions/${id}`),
    replaced: ({ targetId, payload }) =>
      seeder.callApi(contributor, `PUT /events/${targetId}`, payload),
  };

  test.each(Object.keys(closeSubmission))(
    'returns 409 for a submission that was %s',
    async status => {
      const submission = await seeder.submitEvent(contributor);
      await closeSubmission[status](submission);
      await moderator.post(`/review/${submission.id}/approve`).expect(409);
      await moderator.post(`/review/${submission.id}/reject`).send({ reason: 'No' }).expect(409);
    },
  );

  test('requires a reason to reject', async () => {
    const { id } = await seeder.submitEvent(contributor);
    const { body } = await moderator.post(`/review/${id}/reject`).expect(400);
    expect(body.fieldErrors).toEqual({ reason: 'required' });
  });

  test('shows the rejection reason to the author', async () => {
    await seeder.rejectSubmission(await seeder.submitEvent(contributor), 'Wrong date');
    const [submission] = await seeder.listItems(contributor, '/me/submissions');
    expect(submission).toMatchObject({ status: 'rejected', reviewNote: 'Wrong date' });
  });

  test('lets only the author withdraw a submission', async () => {
    const { id } = await seeder.submitEvent(contributor);
    await moderator.delete(`/submissions/${id}`).expect(403);
  });
});

describe('two concurrent approvals', () => {
  const approveTwice = ({ id }) =>
    Promise.all([1, 2].map(() => moderator.post(`/review/${id}/approve`)));

  test('publish once', async () => {
    const responses = await approveTwice(await seeder.submitEvent(contributor));
    expect(listStatuses(responses)).toEqual([200, 409]);
    expect(await seeder.listItems(null, '/events')).toMatchObject([{ revision: 0 }]);
  });

  test('create one push message', async () => {
    await approveTwice(await seeder.submitEvent(contributor));
    expect(await countRows('push_messages')).toBe(1);
  });

  test('email an attendee once', async () => {
    const event = await seeder.publishEvent();
    await seeder.attendEvent(contributor, event);
    await approveTwice(await submitCancellation(event));
    expect(await waitForAttendeeEmails()).toHaveLength(1);
  });
});

test('no public response contains unapproved content', async () => {
  const marker = 'unapproved';
  const event = await seeder.publishEvent();
  const { organizerId } = event;
  const newEvent = await seeder.submitEvent(contributor, { title: { en: marker } });
  const newOrganizer = await seeder.callApi(contributor, 'POST /organizers', { name: marker });
  await seeder.submitMedia(contributor, {
    eventId: event.id,
    kind: 'video',
    url: `${marker}.example`,
  });
  await moderator
    .put(`/events/${event.id}`)
    .send({ ...event, info: { en: marker } })
    .expect(200);
  await moderator.post(`/events/${event.id}/cancellation`).send({ reason: marker }).expect(201);
  await moderator.put(`/organizers/${organizerId}`).send({ name: marker }).expect(200);

  const listRecordPaths = (eventId, id) => [
    `/events/${eventId}`,
    `/share/events/${eventId}`,
    `/organizers/${id}`,
    `/organizers/${id}/calendar.ics`,
    `/share/organizers/${id}`,
  ];
  for (const path of [
    '/catalog',
    '/events',
    '/organizers',
    ...listRecordPaths(event.id, organizerId),
  ]) {
    expect((await guest.get(path).expect(200)).text, path).not.toContain(marker);
  }
  for (const path of listRecordPaths(newEvent.targetId, newOrganizer.targetId)) {
    await guest.get(path).expect(404);
  }
});
