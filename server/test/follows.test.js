import { beforeEach, describe, expect, test } from 'vitest';
import {
  createClient,
  listPushMessages,
  seeder,
  signInWithPush,
  waitForEmails,
} from './support/fixture.js';

let event;
let rider;

beforeEach(async () => {
  event = await seeder.publishEvent();
  rider = await signInWithPush({ notificationScope: 'followed' });
});

const sendFollow = (method, organizerId = event.organizerId) =>
  createClient(rider)[method](`/organizers/${organizerId}/follow`);

const listFollowedIds = async () => (await seeder.callApi(rider, 'GET /me')).followedOrganizerIds;

test('following twice is one follow', async () => {
  await Promise.all([sendFollow('put').expect(204), sendFollow('put').expect(204)]);
  expect(await listFollowedIds()).toEqual([event.organizerId]);
});

test('unfollowing twice leaves no follow', async () => {
  await sendFollow('put');
  await Promise.all([sendFollow('delete').expect(204), sendFollow('delete').expect(204)]);
  expect(await listFollowedIds()).toEqual([]);
});

test('following a page that a moderator deleted gets 404', async () => {
  const { id } = await seeder.publishOrganizer({ name: 'Zemgale Riders' });
  await seeder.callApi(seeder.moderator, `DELETE /organizers/${id}`);
  await sendFollow('put', id).expect(404);
});

describe('the scope "followed"', () => {
  test('omits the events of other organizers', async () => {
    await seeder.publishEvent();
    expect(await listPushMessages(rider)).toEqual([]);
  });

  test('admits the events of a followed organizer', async () => {
    await sendFollow('put');
    await seeder.publishEvent();
    expect(await listPushMessages(rider)).toHaveLength(1);
  });

  test('omits the messages from before the follow', async () => {
    await seeder.publishEvent();
    await sendFollow('put');
    expect(await listPushMessages(rider)).toEqual([]);
  });

  test('keeps the emails about attended events', async () => {
    await seeder.attendEvent(rider, event);
    await seeder.cancelEvent(event);
    expect(await waitForEmails(rider)).toHaveLength(1);
  });

  test('does not deliver what it omitted when it is widened', async () => {
    await seeder.publishEvent();
    await seeder.callApi(rider, 'PATCH /me', { notificationScope: 'all' });
    expect(await listPushMessages(rider)).toEqual([]);
  });
});
