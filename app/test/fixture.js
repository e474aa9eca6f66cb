// Importing this module gives a test file the real server in a child process, and gives each test
// empty data, a new device (`platform`) and its `network`.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, waitFor } from '@testing-library/react-native';
import { createSeeder } from '../../dev/seeder.js';
import { selectIsFooterLocked } from '../src/data/slices/footerLock.js';
import { startNetwork } from './network.js';
import { createTestPlatform, renderApp, terminateApp } from './renderApp.jsx';

export const MARKUP_TEXT = '<b>R&D</b> "Cup"; 1,2';

export let seeder;
export let network;
export let platform;
let runtime;
let serverProcess;

beforeAll(async () => {
  serverProcess = fork(require.resolve('../../dev/testing/runTestServer.js'), { execArgv: [] });
  await once(serverProcess, 'message');
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
  // The lock's timer would keep the Jest worker running.
  if (runtime)
    await waitFor(() => expect(selectIsFooterLocked(runtime.store.getState())).toBe(false));
});

/** Calls a method of startTestServer, and resolves to the server's URL. */
export async function callServer(methodName) {
  serverProcess.send(methodName);
  return (await once(serverProcess, 'message'))[0];
}

async function stopDevice() {
  terminateApp();
  await network?.stop();
}

/** Empties the server and replaces the device. It runs before each test. */
export async function resetFixture() {
  await stopDevice();
  const serverUrl = await callServer('reset');
  seeder = await createSeeder(serverUrl);
  network = await startNetwork(serverUrl);
  platform = createTestPlatform(network.url);
}

beforeEach(async () => {
  // Real responses update the store at any time, which React would report as a missing act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error');
  await resetFixture();
});

afterEach(async () => {
  const loggedErrors = console.error.mock.calls;
  await stopDevice();
  console.error.mockRestore();
  Date.now.mockRestore?.();
  expect(loggedErrors).toEqual([]);
});

/** Leaves the device as a sign-in with `session` would. */
export function storeSession({ token, user }) {
  Object.assign(platform.storage.values, {
    token: JSON.stringify(token),
    user: JSON.stringify(user),
  });
  return platform.notifications.requestPermission();
}

/** Starts the app from a cold start, optionally signed in, or through the deep link `link`. */
export async function launchApp({ session, link } = {}) {
  terminateApp();
  if (session) await storeSession(session);
  platform.links.initialUrl = link ? `amberlap://${link}` : null;
  runtime = await renderApp(platform);
}

/** Waits until the app has the server's account data and has updated the device. */
export const synchronizeApp = () => act(() => runtime.synchronizeDevice());

export async function launchSynchronized(options) {
  await launchApp(options);
  await synchronizeApp();
}

/** Restarts the app without a network, and waits until it has noticed that. */
export function relaunchOffline(options) {
  network.disconnect();
  return launchSynchronized(options);
}

export const enterForeground = () => act(() => platform.lifecycle.enterForeground());

/** Moves the device's clock, which keeps running, to `instant`. The server's clock is unchanged. */
export function setDeviceTime(instant) {
  const offsetMs = new Date(instant) - new Date();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

/** Publishes an event and returns it with the session of a rider who attends it. */
export async function publishAttendedEvent(fields) {
  const event = await seeder.publishEvent(fields);
  const session = await seeder.signIn();
  await seeder.attendEvent(session, event);
  return { event, session };
}

/** Publishes an organizer and returns it with the session of a `member`. */
export async function publishManagedOrganizer(fields) {
  const organizer = await seeder.publishOrganizer(fields);
  return { organizer, member: await seeder.signInContributor({ organizerId: organizer.id }) };
}
