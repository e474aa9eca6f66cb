import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT_URL = new URL('../..', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', ROOT_URL), 'utf8'));
const START_ARGUMENTS = scripts.start.split(' ').slice(1);

export const buildServerEnvironment = variables => ({
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'Amberlap <amberlap@example.test>',
  PUBLIC_URL: 'https://amberlap.example',
  UPLOAD_DIRECTORY: join(tmpdir(), 'amberlap-uploads'),
  TRUST_PROXY_HOPS: '0',
  PORT: '0',
  ...variables,
});

/** Runs Node with `nodeArguments`. The program's first output is a JSON line with its `port`. */
export async function spawnServer(nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, { cwd: ROOT_URL, env: environment });
  const exitCode = once(child, 'close').then(([code]) => code);
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));

  const port = await new Promise((resolve, reject) => {
    child.stdout.once('data', line => resolve(JSON.parse(line).port));
    exitCode.then(code => reject(new Error(`server exited with code ${code}: ${errorOutput}`)));
  });
  return {
    apiUrl: `http://127.0.0.1:${port}`,
    processId: child.pid,
    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs what `npm start` runs. `variables` needs DATABASE_URL. */
export const startProductionServer = variables =>
  spawnServer(START_ARGUMENTS, buildServerEnvironment(variables));
