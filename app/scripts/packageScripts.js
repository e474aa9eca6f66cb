import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { APP_DIRECTORY } from './paths.js';

const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function resolvePackageFile(specifier) {
  return fileURLToPath(import.meta.resolve(specifier));
}

/** Runs a package's Node script in app/ and returns its stdout. Throws on a nonzero exit code. */
export function runPackageScript(specifier, args, variables = {}) {
  return execFileSync(process.execPath, [resolvePackageFile(specifier), ...args], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
    encoding: 'utf8',
  });
}
