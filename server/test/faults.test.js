import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { runAdminStatement } from '../../dev/databases.js';
import { createDeployment } from './support/deployment.js';

const listCancellationEmails = smtp =>
  smtp.messages.filter(({ subject }) => subject.startsWith('Cancelled'));

const requestCode = server => server.guest.post('/auth/code').send({ email: 'rider@example.test' });

async function publishAttendedEvent(seeder, attendees, title = 'Round 1') {
  const event = await seeder.publishEvent({ title: { en: title } });
  await Promise.all(attendees.map(session => seeder.attendEvent(session, event)));
  return event;
}

test('dropped database connections give 503, and the server recovers without a restart', async () => {
  const { database, server, seeder } = await createDeployment();
  const { token, user } = seeder.moderator;
  const statuses = new Set();
  let isRunning = true;
  const clients = ['/events', '/health', `/users/${user.id}/attendance`].map(async path => {
    while (isRunning)
      statuses.add((await server.guest.get(path).auth(token, { type: 'bearer' })).status);
  });
  try {
    await expect.poll(() => statuses).toContain(200);
    await runAdminStatement(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
    await runAdminStatement(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${database.name}'`,
    );
    await expect.poll(() => statuses).toContain(503);
    await runAdminStatement(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);
    await expect.poll(async () => (await server.guest.get('/health')).status).toBe(200);
  } finally {
    isRunning = false;
    await Promise.all(clients);
  }
  expect([...statuses].sort()).toEqual([200, 503]);
});

/** Starts an approval that waits for `blocker`, after it has updated the submission and the event. */
async function startBlockedApproval({ database, seeder }) {
  const event = await publishAttendedEvent(seeder, [seeder.moderator]);
  const cancellation = await seeder.callApi(
    seeder.moderator,
    `POST /events/${event.id}/cancellation`,
    { reason: 'Rain' },
  );
  const blocker = new pg.Client(database.url);
  await blocker.connect();
  await blocker.query('BEGIN; LOCK push_messages');
  const approval = Promise.allSettled([seeder.approveSubmission(cancellation)]);
  const waiterQuery = `SELECT FROM pg_locks WHERE relation = 'push_messages'::regclass AND NOT granted`;
  await expect.poll(async () => (await blocker.query(waiterQuery)).rowCount).toBe(1);
  return { cancellation, approval, blocker };
}

test('a process that freezes during an approval does not block the approvals of another', async () => {
  const deployment = await createDeployment();
  const { server, seeder, startProcess } = deployment;
  const otherServer = await startProcess();
  const { cancellation, blocker } = await startBlockedApproval(deployment);
  process.kill(server.processId, 'SIGSTOP');
  await blocker.end();

  await otherServer.guest
    .post(`/review/${cancellation.id}/approve`)
    .auth(seeder.moderator.token, { type: 'bearer' })
    .expect(200);
});

describe('a killed server', () => {
  test('leaves no trace of an approval that was in progress', async () => {
    const deployment = await createDeployment();
    const { server, seeder, startProcess } = deployment;
    const { cancellation, approval, blocker } = await startBlockedApproval(deployment);
    await server.stop('SIGKILL');
    await Promise.all([approval, blocker.end()]);

    const { guest } = await startProcess();
    const { body } = await guest.get('/review').auth(seeder.moderator.token, { type: 'bearer' });
    expect(body.items).toMatchObject([
      { id: cancellation.id, publishedVersion: { status: 'published', revision: 0 } },
    ]);
  });

  test('sends the emails of its committed approvals after a restart', async () => {
    const { smtp, server, seeder, startProcess } = await createDeployment();
    const titles = ['Round 1', 'Round 2', 'Round 3'];
    const events = await Promise.all(
      titles.map(title => publishAttendedEvent(seeder, [seeder.moderator], title)),
    );
    smtp.isAvailable = false;
    await Promise.all(events.map(event => seeder.cancelEvent(event)));

    // The process dies while it holds a job.
    await new Promise(resolve => (smtp.onConnect = resolve));
    await server.stop('SIGKILL');
    smtp.isAvailable = true;
    await startProcess();

    await expect
      .poll(() =>
        listCancellationEmails(smtp)
          .map(({ subject }) => subject)
          .sort(),
      )
      .toEqual(titles.map(title => `Cancelled: ${title}`));
  });
});

describe('an SMTP outage', () => {
  test('gives 503 for a sign-in code without using up the hourly limit', async () => {
    const { smtp, server } = await createDeployment();
    smtp.isAvailable = false;
    for (let attempt = 0; attempt < 6; attempt += 1) await requestCode(server).expect(503);
    smtp.isAvailable = true;
    await requestCode(server).expect(204);
  });

  test('delays attendee emails until it ends', async () => {
    const { smtp, seeder } = await createDeployment();
    const event = await publishAttendedEvent(seeder, [seeder.moderator]);
    smtp.isAvailable = false;
    await seeder.cancelEvent(event);
    await expect.poll(() => smtp.refusalCount).toBeGreaterThan(0);
    smtp.isAvailable = true;
    await expect.poll(() => listCancellationEmails(smtp)).toHaveLength(1);
  });
});

describe('two server processes on one database', () => {
  test('share sessions', async () => {
    const { seeder, startProcess } = await createDeployment();
    const { guest } = await startProcess();
    await guest.get('/me').auth(seeder.moderator.token, { type: 'bearer' }).expect(200);
  });

  test('both serve a change that one of them approved', async () => {
    const { seeder, startProcess } = await createDeployment();
    const { guest } = await startProcess();
    const event = await seeder.publishEvent();
    await guest.get(`/share/events/${event.id}`).expect(200);
    await seeder.cancelEvent(event);
    await guest.get(`/share/events/${event.id}`).expect(200, /Cancelled: Round 1/);
  });

  test('share the limit on sign-in codes', async () => {
    const { server, startProcess } = await createDeployment();
    const otherServer = await startProcess();
    for (let attempt = 0; attempt < 5; attempt += 1) await requestCode(server).expect(204);
    await requestCode(otherServer).expect(429);
  });

  test('send each attendee one email with one recipient', async () => {
    const { smtp, server, seeder, startProcess } = await createDeployment();
    const otherServer = await startProcess();
    const attendees = await Promise.all(Array.from({ length: 16 }, () => seeder.signIn()));
    await seeder.cancelEvent(await publishAttendedEvent(seeder, attendees));

    await expect
      .poll(() => listCancellationEmails(smtp).length)
      .toBeGreaterThanOrEqual(attendees.length);
    await Promise.all([server.stop(), otherServer.stop()]);
    expect(
      listCancellationEmails(smtp)
        .map(({ recipients }) => recipients)
        .sort(),
    ).toEqual(attendees.map(({ user }) => [user.email]).sort());
  });
});
