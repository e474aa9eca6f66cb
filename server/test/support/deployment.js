import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { createSeeder } from '../../../dev/seeder.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { startProductionServer } from '../../../dev/testing/productionServer.js';
import { startSmtpServer } from './smtpServer.js';

const SET_ROLE_SCRIPT = fileURLToPath(new URL('../../scripts/setRole.js', import.meta.url));

/** Sets up, for one test, what an operator has: an empty database, SMTP and a moderator. */
export async function createDeployment() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const smtp = await startSmtpServer();

  const runSetRole = (...commandArguments) =>
    promisify(execFile)(process.execPath, [SET_ROLE_SCRIPT, ...commandArguments], {
      env: { DATABASE_URL: database.url },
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

  const listMail = () => smtp.messages.map(message => ({ ...message, to: message.recipients[0] }));

  await runSetRole(TEST_LOGINS.moderator, 'moderator');
  const server = await startProcess();
  const seeder = await createSeeder(server.apiUrl, listMail);
  return { database, smtp, server, seeder, runSetRole, startProcess };
}
