import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLogger } from '../../server/src/logger.js';
import { createTemporaryDatabase } from '../databases.js';
import { startDevServer } from '../server.js';
import { TEST_LOGINS } from '../testLogins.js';

// In foreign-key order.
const TABLES = [
  'pgboss.job',
  'attendance',
  'media',
  'push_messages',
  'events',
  'season_event_counts',
  'uploads',
  'submissions',
  'lap_times',
  'organizer_members',
  'organizers',
  'championships',
  'sign_in_codes',
  'users',
  'tracks',
];

/**
 * Starts the dev server on a new database. `reset()` restores the data to its initial state; a
 * write request that is still running at that time can make it fail.
 */
export async function startTestServer(environment) {
  const database = await createTemporaryDatabase();
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'amberlap-uploads-'));
  const logLines = [];
  const server = await startDevServer({
    environment: {
      DATABASE_URL: database.url,
      UPLOAD_DIRECTORY: uploadDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
    logger: createLogger('info', { write: line => logLines.push(line) }),
  });
  await server.pool.query('CREATE TABLE initial_tracks AS TABLE tracks');

  async function reset() {
    await server.pool.query(`
      ${TABLES.map(table => `DELETE FROM ${table};`).join('\n')}
      INSERT INTO tracks TABLE initial_tracks;
      INSERT INTO users (email, role) VALUES ('${TEST_LOGINS.moderator}', 'moderator')`);
    await rm(uploadDirectory, { recursive: true });
    await mkdir(uploadDirectory);
    server.mailer.messages.length = 0;
    logLines.length = 0;
  }

  async function stop() {
    await server.stop();
    await database.drop();
    await rm(uploadDirectory, { recursive: true });
  }

  return { ...server, database, logLines, reset, stop };
}
