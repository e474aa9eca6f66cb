import { once } from 'node:events';
import { startBackend } from './backend.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer() {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const backend = await startBackend({ config, logger, mailer: createSmtpMailer(config) });

  // The listeners stay registered, because npm forwards a terminal's signal a second time.
  const shutdownSignal = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = backend.app.listen(config.port, config.host);
  await once(server, 'listening');
  logger.info({ host: config.host, port: server.address().port }, 'listening');

  logger.info({ signal: await shutdownSignal }, 'shutting down');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
  await backend.stop();
}

runServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
