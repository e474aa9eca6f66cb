import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT_URL = new URL('../..', import.meta.url);

export const buildServerEnvironment = variables => ({
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'Amberlap <amberlap@example.test>',
  PUBLIC_URL: 'https://amberlap.example',
  UPLOAD_DIRECTORY: join(tmpdir(), 'amberlap-uploads'),
  TRUST_PROXY_HOPS: '0',
  PORT: '0',
  ...variables,
});

/** Runs `command`, whose first output is a JSON line with the server's `port` and `pid`. */
export async function spawnServer([command, ...commandArguments], environment) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_URL,
    env: { PATH: process.env.PATH, ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));

  const { port, pid } = await new Promise((resolve, reject) => {
    child.stdout.once('data', chunk => resolve(JSON.parse(String(chunk).split('\n')[0])));
    exitCode.then(code => reject(new Error(`server exited with code ${code}: ${errorOutput}`)));
  });
  return {
    apiUrl: `http://127.0.0.1:${port}`,
    processId: pid,
    /** Resolves to the exit code. npm cannot forward SIGKILL, so that goes to the server itself. */
    stop(signal = 'SIGTERM') {
      const isRunning = child.exitCode === null && child.signalCode === null;
      if (isRunning) process.kill(signal === 'SIGKILL' ? pid : child.pid, signal);
      return exitCode;
    },
  };
}

/** Runs `npm start`. `variables` needs DATABASE_URL. */
export const startProductionServer = variables =>
  spawnServer(
    ['npm', 'start', '--silent', '--no-update-notifier'],
    buildServerEnvironment(variables),
  );
