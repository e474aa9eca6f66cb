// `npm run dev`: the API with demo data, Metro for phones, and the browser preview.
import { fileURLToPath } from 'node:url';
import { createLogger } from '../server/src/logger.js';
import { createDevelopmentDatabase, DEVELOPMENT_DATABASE_URL } from './databases.js';
import { insertDemoData } from './demo/insertDemoData.js';
import { spawnExpo } from './expoCli.js';
import { createSeeder } from './seeder.js';
import { startDevServer } from './server.js';
import { TEST_LOGINS } from './testLogins.js';

const { API_PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

async function startApi() {
  await createDevelopmentDatabase();
  const server = await startDevServer({
    environment: {
      DATABASE_URL: DEVELOPMENT_DATABASE_URL,
      UPLOAD_DIRECTORY: fileURLToPath(new URL('.uploads', import.meta.url)),
      // A debug build on a physical phone connects over the local network.
      HOST: '0.0.0.0',
      PORT: API_PORT,
    },
    logger: createLogger('warn'),
  });

  const { rowCount: organizerCount } = await server.pool.query('SELECT FROM organizers');
  if (organizerCount === 0) {
    console.log('Inserting demo data…');
    await insertDemoData(await createSeeder(server.apiUrl));
  }
  // Each run starts with an empty inbox and the full allowance of sign-in codes.
  await server.pool.query('TRUNCATE sign_in_codes, sign_in_failures');
  server.mailer.messages.length = 0;
  server.mailer.onMail(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
  );
  return server;
}

async function runDevelopment() {
  const server = await startApi();
  // The bundlers inherit this variable, and inline it into the preview and into debug builds.
  process.env.EXPO_PUBLIC_API_PORT = API_PORT;
  const bundlers = [
    spawnExpo('app', ['start', '--dev-client', '--port', METRO_PORT]),
    spawnExpo('dev', ['start', '--web', '--port', PREVIEW_PORT]),
  ];
  console.log(`
Preview      http://localhost:${PREVIEW_PORT}
API          ${server.apiUrl}
Metro        http://localhost:${METRO_PORT}
Test logins  ${Object.values(TEST_LOGINS).join(', ')}
Sign-in codes appear here and beside the preview. Ctrl-C stops everything.
`);

  process.exitCode = await new Promise(resolve => {
    process.on('SIGINT', () => resolve(0)).on('SIGTERM', () => resolve(0));
    bundlers.forEach(bundler => bundler.on('exit', resolve));
  });
  bundlers.forEach(bundler => bundler.kill());
  await server.stop();
}

runDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
