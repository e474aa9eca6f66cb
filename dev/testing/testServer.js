import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLogger } from '../../server/src/logger.js';
import { createTemporaryDatabase } from '../databases.js';
import { startDevServer } from '../server.js';

// Each table precedes those that it refers to.
const TABLES = [
  'attendance',
  'media',
  'events',
  'season_event_counts',
  'uploads',
  'submissions',
  'lap_times',
  'organizer_members',
  'organizer_follows',
  'organizers',
  'championships',
  'review_digests',
  'sessions',
  'users',
  'tracks',
  'push_messages',
  'record_revisions',
  'catalog_changes',
  'sign_in_codes',
  'sign_in_failures',
];

// Triggers rebuild the counters while the rows are inserted.
const BACKUP_TABLES = TABLES.filter(table => table !== 'season_event_counts').reverse();

const buildBackupStatements = schema => `
  DROP SCHEMA IF EXISTS ${schema} CASCADE;
  CREATE SCHEMA ${schema};
  ${BACKUP_TABLES.map(table => `CREATE TABLE ${schema}.${table} AS TABLE ${table};`).join('\n')}
  UPDATE ${schema}.events SET photo_count = 0, result_count = 0;
  UPDATE ${schema}.users SET personal_best_count = 0`;

const buildRestoreStatements = schema =>
  [
    ...['pgboss.job', ...TABLES].map(table => `DELETE FROM ${table}`),
    ...BACKUP_TABLES.map(
      table => `INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE ${schema}.${table}`,
    ),
  ].join(';');

/**
 * Starts the dev server on a new database. `reset()` restores the initial data, and
 * `restoreBackup()` that of the last `createBackup()`. A write request that is still running at
 * that time can make them fail.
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
  await server.pool.query(buildBackupStatements('initial'));

  const createBackup = () => server.pool.query(buildBackupStatements('backup'));
  const restoreBackup = () => server.pool.query(buildRestoreStatements('backup'));

  async function reset() {
    await server.pool.query(buildRestoreStatements('initial'));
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

  return { ...server, database, logLines, reset, createBackup, restoreBackup, stop };
}
