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

/** Waits until the email queue is empty, and returns the sent mail except sign-in codes. */
export async function waitForAttendeeEmails() {
  await expect.poll(() => countRows('pgboss.job')).toBe(0);
  return server.mailer.messages.filter(message => message.text.includes('/share/events/'));
}
