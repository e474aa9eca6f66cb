import { describe, expect, test } from 'vitest';
import {
  buildServerEnvironment,
  startProductionServer,
} from '../../dev/testing/productionServer.js';
import { loadConfig } from '../src/config.js';
import { createDeployment } from './support/deployment.js';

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
  const { runSetRole } = await createDeployment();
  await expect(runSetRole('rider@example.test', 'admin')).rejects.toMatchObject({
    code: 1,
    stderr: 'usage: npm run set-role -- EMAIL rider|contributor|moderator\n',
  });
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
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
