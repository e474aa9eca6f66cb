import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI, without outbound calls, in the workspace directory `workspaceName`. */
export const spawnExpo = (workspaceName, commandArguments) =>
  spawn(process.execPath, [EXPO_CLI, ...commandArguments], {
    cwd: fileURLToPath(new URL(`../${workspaceName}`, import.meta.url)),
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
