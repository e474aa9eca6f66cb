import { beforeEach, describe, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/builders.js';
import { createDeployment, queryDatabase } from './support/deployment.js';

const EMAIL = 'rider@example.test';

let database;
let smtp;
let server;
let seeder;
let event;
let rider;

beforeEach(async () => {
  ({ database, smtp, server, seeder } = await createDeployment());
  event = await seeder.publishEvent(buildSchedule('2099-06-12'));
  rider = await seeder.signIn({ email: EMAIL });
  await seeder.attendEvent(rider, event);
});

const listSubjects = () =>
  smtp.messages.map(({ subject }) => subject).filter(subject => subject.endsWith('Round 1'));

const listJobs = () =>
  queryDatabase(
    database,
    'SELECT state FROM pgboss.job UNION ALL SELECT state FROM pgboss.archive',
  );

const waitForEmptyQueue = () => expect.poll(listJobs).toEqual([]);

const waitForRetry = () => expect.poll(listJobs).toEqual([{ state: 'retry' }]);

const requestCode = () => server.guest.post('/auth/code').send({ email: EMAIL });

test('a move that is delivered after a later cancellation reports the cancellation', async () => {
  smtp.isAvailable = false;
  await seeder.editEvent(event, buildSchedule('2099-06-19'));
  await waitForRetry();
  smtp.isAvailable = true;
  await seeder.cancelEvent(event);
  await waitForEmptyQueue();
  expect(listSubjects().at(-1)).toBe('Cancelled: Round 1');
});

test('a cancellation is delivered although the event has since been removed', async () => {
  smtp.isAvailable = false;
  await seeder.removeEvent(await seeder.cancelEvent(event));
  smtp.isAvailable = true;
  await waitForEmptyQueue();
  expect(listSubjects()).toEqual(['Cancelled: Round 1']);
});

test('twenty emails share at most five connections', async () => {
  for (let count = 1; count < 20; count += 1)
    await seeder.attendEvent(await seeder.signIn(), event);
  smtp.connectionCount = 0;
  await seeder.cancelEvent(event);
  await expect.poll(listSubjects).toHaveLength(20);
  expect(smtp.connectionCount).toBeLessThanOrEqual(5);
});

describe('when SMTP confirms a message later than a request can wait', () => {
  let confirmMessages;

  beforeEach(() => {
    const confirmation = new Promise(resolve => (confirmMessages = resolve));
    smtp.onMessage = () => confirmation;
  });

  test('the delivered sign-in code works', async () => {
    await requestCode().expect(503);
    const code = await seeder.readSignInCode(EMAIL);
    await server.guest.post('/auth/verify').send({ email: EMAIL, code }).expect(200);
  });

  test('an attendee gets one copy', async () => {
    await seeder.cancelEvent(event);
    await expect.poll(listSubjects).toHaveLength(1);
    await requestCode().expect(503);
    confirmMessages();
    await waitForEmptyQueue();
    expect(listSubjects()).toHaveLength(1);
  });

  test("the rider's next email waits for the first", async () => {
    await seeder.editEvent(event, buildSchedule('2099-06-19'));
    await expect.poll(listSubjects).toHaveLength(1);
    await seeder.cancelEvent(event);
    await expect
      .poll(() => queryDatabase(database, 'SELECT FROM pgboss.job WHERE start_after > created_on'))
      .toHaveLength(1);
    expect(listSubjects()).toEqual(['Changed: Round 1']);
  });
});

describe('a refused recipient', () => {
  beforeEach(() => {
    smtp.refusals[EMAIL] = [550, `5.1.1 <${EMAIL}>: no such user`];
  });

  test('is an error of the email field at sign-in', async () => {
    const { body } = await requestCode().expect(400);
    expect(body.fieldErrors).toEqual({ email: 'undeliverableEmail' });
  });

  test('is tried once', async () => {
    await seeder.cancelEvent(event);
    await waitForEmptyQueue();
    expect(smtp.refusalCount).toBe(1);
  });
});

test.each([
  [550, '5.7.1 Relaying denied'],
  [553, 'Sender address rejected'],
  [530, 'Authentication required'],
])('the RCPT TO response %i %s is retried', async (...response) => {
  smtp.refusals[EMAIL] = response;
  await seeder.cancelEvent(event);
  await waitForRetry();
  smtp.refusals = {};
  await expect.poll(listSubjects).toEqual(['Cancelled: Round 1']);
});

describe('no job remains', () => {
  beforeEach(async () => {
    smtp.isAvailable = false;
    await seeder.cancelEvent(event);
    await waitForRetry();
  });

  test('after its last retry', async () => {
    await queryDatabase(database, 'UPDATE pgboss.job SET retry_count = retry_limit - 1');
    await expect.poll(listJobs).toEqual([]);
  });

  test('after its user deletes the account', async () => {
    await queryDatabase(database, `UPDATE pgboss.job SET start_after = now() + interval '1 hour'`);
    await seeder.callApi(rider, 'DELETE /me');
    expect(await listJobs()).toEqual([]);
  });
});
