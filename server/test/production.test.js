import { describe, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/builders.js';
import {
  buildServerEnvironment,
  startProductionServer,
} from '../../dev/testing/productionServer.js';
import { loadConfig } from '../src/config.js';
import { createDeployment, createInfrastructure, queryDatabase } from './support/deployment.js';

describe('configuration', () => {
  const environment = buildServerEnvironment({
    DATABASE_URL: 'postgres://database.invalid/amberlap',
  });

  test.each([
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'UPLOAD_DIRECTORY',
    'TRUST_PROXY_HOPS',
  ])('requires %s', name => {
    expect(() => loadConfig({ ...environment, [name]: '' })).toThrow(`${name} is missing`);
  });

  test.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'TRUST_PROXY_HOPS', 'PORT'])(
    'names an invalid %s',
    name => {
      expect(() => loadConfig({ ...environment, [name]: 'x' })).toThrow(`${name} is invalid`);
    },
  );

  test('the server exits with the name of a missing variable', async () => {
    await expect(startProductionServer({})).rejects.toThrow('code 1: DATABASE_URL is missing\n');
  });
});

test('on an empty database, a moderator signs in over SMTP and publishes an event for guests', async () => {
  const { server, seeder } = await createDeployment();
  await seeder.publishEvent();
  const { body } = await server.guest.get('/events');
  expect(body.items).toMatchObject([
    { title: { en: 'Round 1' }, organizer: { name: 'Daugava Moto Club' } },
  ]);
});

test('set-role prints its usage for an unknown role', async () => {
  const { runScript } = await createInfrastructure();
  await expect(runScript('setRole.js', 'rider@example.test', 'admin')).rejects.toMatchObject({
    code: 1,
    stderr: 'usage: npm run set-role -- EMAIL rider|contributor|moderator\n',
  });
});

test('delete-account ends the sessions of that account', async () => {
  const { runScript, server, seeder } = await createDeployment();
  const { token, user } = await seeder.signIn();
  await runScript('deleteAccount.js', user.email);
  await server.guest.get('/me').auth(token, { type: 'bearer' }).expect(401);
});

test('start-up fails with the cause when the rider role cannot use the schema', async () => {
  const { database, startProcess } = await createDeployment();
  await queryDatabase(database, 'REVOKE USAGE ON SCHEMA public FROM PUBLIC, amberlap_rider');
  await expect(startProcess()).rejects.toThrow('cannot read as the role amberlap_rider');
});

test('a schema without public USAGE works, because a migration grants it', async () => {
  const { database, startProcess } = await createInfrastructure();
  await queryDatabase(database, 'REVOKE USAGE ON SCHEMA public FROM PUBLIC');
  await (await startProcess()).guest.get('/health').expect(200);
});

// Permissions do not stop root, but nobody can create a file in /proc.
test.runIf(process.platform === 'linux')(
  'start-up fails for a read-only upload directory',
  async () => {
    const { startProcess } = await createInfrastructure();
    await expect(startProcess({ UPLOAD_DIRECTORY: '/proc' })).rejects.toThrow(
      'cannot write to UPLOAD_DIRECTORY',
    );
  },
);

test('dates are the same when the database has DateStyle=German', async () => {
  const { database, seeder, startProcess } = await createDeployment();
  const event = await seeder.publishEvent(buildSchedule('2099-03-04'));
  await queryDatabase(database, `ALTER DATABASE ${database.name} SET DateStyle = German`);
  await (await startProcess()).guest.get(`/events/${event.id}`).expect(200, event);
});

test('SIGTERM to npm lets a request in progress finish, then exits with code 0', async () => {
  const { server, smtp } = await createDeployment();
  const exitCode = new Promise(resolve => (smtp.onConnect = () => resolve(server.stop())));
  await server.guest.post('/auth/code').send({ email: 'rider@example.test' }).expect(204);
  expect(await exitCode).toBe(0);
});

test('the association files name the configured apps', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const { startProcess } = await createDeployment();
  const { guest } = await startProcess({
    APPLE_APP_ID: 'TEAM123456.app.amberlap',
    ANDROID_CERT_FINGERPRINTS: fingerprint,
  });

  const appleResponse = await guest
    .get('/.well-known/apple-app-site-association')
    .expect('Content-Type', /json/);
  expect(appleResponse.body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.app.amberlap'], components: [{ '/': '/share/*' }] },
  ]);
  const androidResponse = await guest.get('/.well-known/assetlinks.json');
  expect(androidResponse.body).toMatchObject([
    { target: { package_name: 'app.amberlap', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});
