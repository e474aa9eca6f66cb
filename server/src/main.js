import { once } from 'node:events';
import { startBackend } from './backend.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer() {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const mailer = createSmtpMailer(config);
  const backend = await startBackend({ config, logger, mailer });

  // The listeners stay registered, because npm forwards a terminal's signal a second time.
  const shutdownSignal = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = backend.app.listen(config.port, config.host);
  await once(server, 'listening');
  logger.info({ host: config.host, port: server.address().port }, 'listening');

  logger.info({ signal: await shutdownSignal }, 'shutting down');
  // An unfinished transaction is rolled back, so an unconfirmed email is sent again after a restart.
  setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
  await backend.stop();
  mailer.close();
}

runServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
