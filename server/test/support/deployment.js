import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pg from 'pg';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { createSeeder } from '../../../dev/seeder.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import {
  buildServerEnvironment,
  startProductionServer,
} from '../../../dev/testing/productionServer.js';
import { startSmtpServer } from '../../../dev/testing/smtpServer.js';

const SCRIPT_DIRECTORY = fileURLToPath(new URL('../../scripts', import.meta.url));

export async function queryDatabase({ url }, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** Sets up, for one test, what an operator starts with: an empty database and SMTP. */
export async function createInfrastructure() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const smtp = await startSmtpServer();
  onTestFinished(() => smtp.stop());

  const runScript = (...commandArguments) =>
    promisify(execFile)(process.execPath, commandArguments, {
      cwd: SCRIPT_DIRECTORY,
      env: buildServerEnvironment({ DATABASE_URL: database.url }),
    });

  async function startProcess(variables) {
    const server = await startProductionServer({
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      ...variables,
    });
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, guest: supertest(server.apiUrl) };
  }

  return { database, smtp, runScript, startProcess };
}

/** Adds a moderator and a running server to createInfrastructure. */
export async function createDeployment() {
  const infrastructure = await createInfrastructure();
  const { smtp, runScript, startProcess } = infrastructure;
  const listMail = () => smtp.messages.map(message => ({ ...message, to: message.recipients[0] }));

  await runScript('setRole.js', TEST_LOGINS.moderator, 'moderator');
  const server = await startProcess();
  return { ...infrastructure, server, seeder: await createSeeder(server.apiUrl, listMail) };
}
