import { beforeEach, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/builders.js';
import { MARKUP_TEXT, seeder, waitForAttendeeEmails } from './support/fixture.js';

let event;

beforeEach(async () => {
  event = await seeder.publishEvent({
    title: { en: 'Round 1', lv: '1. posms' },
    ...buildSchedule('2099-06-12'),
  });
});

async function addAttendee(profile) {
  const session = await seeder.signIn(profile);
  await seeder.attendEvent(session, event);
  return session.user;
}

test('a move reports the old and new time', async () => {
  await addAttendee();
  await seeder.editEvent(event, buildSchedule('2099-06-19'));
  const [{ text }] = await waitForAttendeeEmails();
  expect(text).toContain('Now: Fri 19 Jun 2099, 10:00–18:00\nWas: Fri 12 Jun 2099, 10:00–18:00');
});

test('a move reports the old and new track', async () => {
  await addAttendee();
  await seeder.editEvent(event, { trackId: seeder.getTrack('Porsche Ring').id });
  const [{ text }] = await waitForAttendeeEmails();
  expect(text).toContain('Now: Porsche Ring, Papsaare, EE\nWas: Biķernieku trase, Rīga, LV');
});

test('a cancellation reports its reason literally', async () => {
  await addAttendee();
  await seeder.cancelEvent(event, MARKUP_TEXT);
  const [{ text }] = await waitForAttendeeEmails();
  expect(text).toContain(`Reason: ${MARKUP_TEXT}`);
});

test('each attendee gets a separate message in their language', async () => {
  const latvianUser = await addAttendee({ language: 'lv' });
  const estonianUser = await addAttendee({ language: 'et' });
  await seeder.cancelEvent(event);
  const subjects = Object.fromEntries(
    (await waitForAttendeeEmails()).map(({ to, subject }) => [to, subject]),
  );
  expect(subjects).toEqual({
    [latvianUser.email]: 'Atcelts: 1. posms',
    [estonianUser.email]: 'Tühistatud: Round 1',
  });
});

test('an attendee whose changes preference is off gets no email', async () => {
  await addAttendee({ notifyPrefs: { changes: false } });
  await seeder.cancelEvent(event);
  expect(await waitForAttendeeEmails()).toEqual([]);
});

test('a price change sends no email', async () => {
  await addAttendee();
  await seeder.editEvent(event, { priceAmount: 10 });
  expect(await waitForAttendeeEmails()).toEqual([]);
});
