import { pushMessageSchema } from '@amberlap/shared';
import { beforeEach, expect, test } from 'vitest';
import { buildRelativeSchedule, buildSchedule } from '../../dev/builders.js';
import {
  listPushMessages,
  MARKUP_TEXT,
  seeder,
  server,
  signInWithPush,
} from './support/fixture.js';

let device;

const registerDevice = () => signInWithPush({ email: 'rider@example.test' });

const listMessages = (session = device) => listPushMessages(session);

async function acknowledgeMessages() {
  const messageIds = (await listMessages()).map(message => message.id);
  await seeder.callApi(device, 'POST /me/push/acknowledgements', { messageIds });
}

const updateProfile = changes => seeder.callApi(device, 'PATCH /me', changes);

beforeEach(async () => {
  device = await registerDevice();
});

test('a new event gives a message with its literal title, date and track', async () => {
  const event = await seeder.publishEvent({
    title: { en: MARKUP_TEXT },
    ...buildSchedule('2099-06-12'),
  });
  expect(pushMessageSchema.array().parse(await listMessages())).toMatchObject([
    {
      kind: 'newEvents',
      eventId: event.id,
      title: `New event: ${MARKUP_TEXT}`,
      body: '12 Jun 2099 · Biķernieku trase',
    },
  ]);
});

test('a past event gives no message', async () => {
  await seeder.publishEvent(buildRelativeSchedule(-30));
  expect(await listMessages()).toEqual([]);
});

test('text is rendered in the language that the user has at fetch time', async () => {
  await seeder.publishEvent();
  await updateProfile({ language: 'lt' });
  expect(await listMessages()).toMatchObject([{ title: 'Naujas renginys: Round 1' }]);
});

test.each([
  ['newEvents', ['changes', 'media']],
  ['changes', ['newEvents', 'media']],
  ['media', ['changes']],
])('turning %s off leaves the kinds %j', async (preference, expectedKinds) => {
  await updateProfile({ notifyPrefs: { [preference]: false } });
  const event = await seeder.editEvent(await seeder.publishEvent(), { priceAmount: 10 });
  await seeder.publishMedia({ eventId: event.id, kind: 'video', url: 'video.example' });
  expect((await listMessages()).map(message => message.kind)).toEqual(expectedKinds);
});

test('turning a preference on does not deliver earlier messages', async () => {
  await updateProfile({ notifyPrefs: { newEvents: false } });
  await seeder.publishEvent();
  await updateProfile({ notifyPrefs: { newEvents: true } });
  expect(await listMessages()).toEqual([]);
});

test('acknowledging a message also acknowledges the earlier ones', async () => {
  await Promise.all([1, 2, 3].map(() => seeder.publishEvent()));
  const [, secondMessage, thirdMessage] = await listMessages();
  await seeder.callApi(device, 'POST /me/push/acknowledgements', {
    messageIds: [secondMessage.id],
  });
  expect(await listMessages()).toEqual([thirdMessage]);
});

test('an event that is published, changed and cancelled between two fetches gives one message', async () => {
  const event = await seeder.publishEvent();
  await seeder.cancelEvent(await seeder.editEvent(event, { priceAmount: 10 }));
  expect(await listMessages()).toMatchObject([{ kind: 'changes', title: 'Cancelled: Round 1' }]);
});

test('acknowledging a collapsed message also removes the older ones', async () => {
  await seeder.cancelEvent(
    await seeder.editEvent(await seeder.publishEvent(), { priceAmount: 10 }),
  );
  await acknowledgeMessages();
  expect(await listMessages()).toEqual([]);
});

test('an acknowledgement does not affect another device of the user', async () => {
  const otherDevice = await registerDevice();
  await seeder.publishEvent();
  await acknowledgeMessages();
  expect(await listMessages(otherDevice)).toHaveLength(1);
});

test('a device gets no messages from before its registration', async () => {
  await seeder.publishEvent();
  expect(await listMessages(await registerDevice())).toEqual([]);
});

test('registering again keeps undelivered messages', async () => {
  await seeder.publishEvent();
  await seeder.callApi(device, 'PUT /me/push', { token: 'device-token' });
  expect(await listMessages()).toHaveLength(1);
});

test('an unregistered device gets no messages', async () => {
  await seeder.callApi(device, 'DELETE /me/push');
  await seeder.publishEvent();
  expect(await listMessages()).toEqual([]);
});

test('messages expire after 7 days', async () => {
  await seeder.publishEvent();
  await server.pool.query(`
    UPDATE sessions SET push_registered_at = push_registered_at - interval '9 days';
    UPDATE push_messages SET created_at = now() - interval '8 days'`);
  expect(await listMessages()).toEqual([]);
});
