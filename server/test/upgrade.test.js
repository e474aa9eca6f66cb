import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { catalogSchema, reviewItemSchema, submissionSchema } from '@amberlap/shared';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createInfrastructure, queryDatabase } from './support/deployment.js';
// The fixture's server also creates the role amberlap_rider, which the dump refers to.
import { createClient } from './support/fixture.js';

const RELEASE_URL = new URL('../../dev/testing/release1/', import.meta.url);
const DUMP = await readFile(new URL('database.sql', RELEASE_URL), 'utf8');
const TOKENS = JSON.parse(await readFile(new URL('tokens.json', RELEASE_URL)));

// Sessions, push messages and jobs expire, so their times move to the present.
const AGE = `(now() - '2027-01-08T03:01Z')`;
const RENEWAL_STATEMENTS = `
  UPDATE sessions SET last_used_at = now(), push_registered_at = push_registered_at + ${AGE};
  UPDATE push_messages SET created_at = created_at + ${AGE};
  UPDATE pgboss.job SET start_after = now(), keep_until = keep_until + ${AGE}`;

let smtp;
let rider;
let member;
let moderator;

beforeEach(async () => {
  const { database, startProcess, ...infrastructure } = await createInfrastructure();
  await queryDatabase(database, DUMP);
  await queryDatabase(database, RENEWAL_STATEMENTS);
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'amberlap-uploads-'));
  onTestFinished(() => rm(uploadDirectory, { recursive: true }));
  await cp(new URL('uploads', RELEASE_URL), uploadDirectory, { recursive: true });

  const { apiUrl } = await startProcess({ UPLOAD_DIRECTORY: uploadDirectory });
  [rider, member, moderator] = ['rider', 'member', 'moderator'].map(name =>
    createClient({ token: TOKENS[name] }, apiUrl),
  );
  ({ smtp } = infrastructure);
});

const fetchBody = async (client, path) => (await client.get(path).expect(200)).body;

const fetchItems = async (client, path) => (await fetchBody(client, path)).items;

test('the catalog has every event of release 1.0.0', async () => {
  const { events } = catalogSchema.parse(await fetchBody(rider, '/catalog'));
  expect(
    events.map(({ title, firstDate, status }) => `${title.en} ${firstDate} ${status}`),
  ).toEqual([
    'Round 0 2026-09-12 published',
    'Round 1 2099-05-16 published',
    'Round 2 2099-06-20 published',
    'Round 3 2099-07-11 published',
    'Round 4 2099-08-08 cancelled',
    'Round 5 2099-09-12 published',
    'Round 6 2099-10-03 published',
  ]);
});

test('the rider keeps their attendance', async () => {
  expect(await fetchItems(rider, '/me/attendance')).toHaveLength(5);
});

test('the rider keeps their lap time', async () => {
  expect(await fetchItems(rider, '/me/laptimes')).toMatchObject([
    { timeMs: 92_450, setOn: '2026-09-12' },
  ]);
});

test('the logo is still served', async () => {
  const [{ logoPath }] = await fetchItems(rider, '/organizers');
  await rider.get(logoPath).expect(200);
});

test('exactly the undelivered push messages are delivered', async () => {
  expect(await fetchItems(rider, '/me/push/messages')).toMatchObject([
    { title: 'Pakeista: 1 etapas' },
    { title: 'Naujas renginys: 6 etapas' },
  ]);
});

test('the queued email is sent', async () => {
  await expect
    .poll(() => smtp.messages)
    .toMatchObject([{ recipients: ['rider@example.test'], subject: 'Pakeista: 1 etapas' }]);
});

test.each(['draft', 'rejected'])('the %s event can be submitted', async status => {
  const submissions = submissionSchema.array().parse(await fetchItems(member, '/me/submissions'));
  const { targetId, payload } = submissions.find(submission => submission.status === status);
  await member.put(`/events/${targetId}`).send(payload).expect(200);
});

test('every pending submission can be approved, except the edit that was already outdated', async () => {
  const outcomes = [];
  for (const { id, kind, subject } of reviewItemSchema
    .array()
    .parse(await fetchItems(moderator, '/review'))) {
    const { status } = await moderator.post(`/review/${id}/approve`);
    outcomes.push([kind, subject?.en, status]);
  }
  expect(outcomes).toEqual([
    ['cancellation', 'Round 3', 200],
    ['application', undefined, 200],
    ['eventEdit', 'Round 5', 409],
    ['event', 'Pending race', 200],
    ['eventEdit', 'Round 2', 200],
    ['organizer', 'Daugava Moto Club', 200],
    ['media', 'Round 0', 200],
  ]);
});
