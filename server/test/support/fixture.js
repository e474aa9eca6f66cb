// Importing this module gives a test file its own server and database, reset before each test.
import { readdir } from 'node:fs/promises';
import supertest from 'supertest';
import { afterAll, beforeEach, expect } from 'vitest';
import { createSeeder } from '../../../dev/seeder.js';
import { startTestServer } from '../../../dev/testing/testServer.js';

export const MARKUP_TEXT = '<b>R&D</b> "Cup"; 1,2';

export const server = await startTestServer();
export let seeder;

beforeEach(async () => {
  await server.reset();
  seeder = await createSeeder(server.apiUrl);
});

afterAll(() => server.stop());

/** Returns a supertest agent that sends the token of `session`, if there is one. */
export function createClient(session, apiUrl = server.apiUrl) {
  const agent = supertest.agent(apiUrl);
  return session ? agent.auth(session.token, { type: 'bearer' }) : agent;
}

export const guest = createClient();

export const countRows = async table =>
  (await server.pool.query(`SELECT count(*)::integer FROM ${table}`)).rows[0].count;

export const listUploadedFiles = () => readdir(server.config.uploadDirectory);

export const listStatuses = responses => responses.map(response => response.status).sort();

/** Waits until no email is due, and returns the mail except sign-in codes that `session` got. */
export async function waitForEmails(session) {
  await expect.poll(() => countRows(`pgboss.job WHERE start_after < now() + '1 minute'`)).toBe(0);
  return server.mailer.messages.filter(
    ({ to, subject }) => (!session || to === session.user.email) && !/^\d{6}/.test(subject),
  );
}

export const waitForAttendeeEmails = async () =>
  (await waitForEmails()).filter(message => message.text.includes('/share/events/'));

export const requestApproval = ({ id }) =>
  createClient(seeder.moderator).post(`/review/${id}/approve`);

export async function signInWithPush(profile) {
  const session = await seeder.signIn(profile);
  await seeder.callApi(session, 'PUT /me/push', { token: 'device-token' });
  return session;
}

export const listPushMessages = session => seeder.listItems(session, '/me/push/messages');

export const expectError = (response, status, body) =>
  expect({ status: response.status, body: response.body }).toMatchObject({ status, body });
