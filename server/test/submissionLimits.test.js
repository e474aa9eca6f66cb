import { beforeEach, describe, expect, test } from 'vitest';
import { createClient, seeder } from './support/fixture.js';

let moderator;

beforeEach(() => {
  moderator = createClient(seeder.moderator);
});

async function submitEvents(eventCount) {
  const submissions = [];
  while (submissions.length < eventCount)
    submissions.push(await seeder.submitEvent(seeder.moderator));
  return submissions;
}

describe('an author with 200 open submissions', () => {
  test('gets 429 with Retry-After for another', async () => {
    await submitEvents(200);
    await moderator
      .post('/events')
      .send(await seeder.buildEventInput())
      .expect(429)
      .expect('Retry-After', '3600');
  });

  test('can still correct one of them', async () => {
    const [{ targetId, payload }] = await submitEvents(200);
    await moderator.put(`/events/${targetId}`).send(payload).expect(200);
  });
});

test.each(['/review', '/me/submissions'])('the pages of %s have every item once', async path => {
  const event = await seeder.publishEvent();
  await submitEvents(4);
  await moderator.post(`/events/${event.id}/cancellation`).send({ reason: 'Rain' });

  const items = [];
  let cursor;
  do {
    const { body } = await moderator.get(path).query({ limit: 2, cursor }).expect(200);
    expect(body.items.length).toBeLessThanOrEqual(2);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);

  expect(items).toEqual(await seeder.listItems(seeder.moderator, path));
});
