import { matchLanguage } from '@amberlap/shared';
import { api } from '../data/api/api.js';
import { createStore } from '../data/createStore.js';
import { connectHttpClient, createHttpClient } from '../data/httpClient.js';
import { updateClock } from '../data/slices/clock.js';
import { selectIsOffline } from '../data/slices/connection.js';
import { createI18n } from '../i18n/createI18n.js';
import { handlePushMessages } from '../services/push.js';
import { expireSession } from '../services/session.js';
import { synchronizeState } from '../services/synchronization.js';
import { createSerialRunner } from './createSerialRunner.js';
import { createTaskQueue } from './createTaskQueue.js';
import { startEffects } from './startEffects.js';

const TICK_INTERVAL_MS = 5000;
// With the wait for the next tick and for the response, a change is visible within 60 s.
const SYNCHRONIZATION_INTERVAL_MS = 52_000;

/** Creates the store and services. They work without React, because the background task has no UI. */
export function createRuntime(platform) {
  const { lifecycle } = platform;
  const i18n = createI18n(matchLanguage(platform.device.getLanguageCodes()));
  const httpClient = createHttpClient(platform.apiUrl);
  const pushGateway = platform.createPushGateway({ httpClient });
  const dependencies = {
    platform,
    i18n,
    httpClient,
    pushGateway,
    runSerially: createSerialRunner(),
    calendarQueue: createTaskQueue(),
  };

  const store = createStore(dependencies);
  connectHttpClient(httpClient, store, () => store.dispatch(expireSession()));
  pushGateway.onMessage(messages => store.dispatch(handlePushMessages(messages)));
  const ready = startEffects(store, dependencies);
  let lastAttemptAt = 0;

  /** Brings the store up to date, then waits for storage, reminders and calendar entries. */
  async function synchronizeDevice(options) {
    lastAttemptAt = Date.now();
    const flushEffects = await ready;
    await store.dispatch(synchronizeState(options));
    await flushEffects();
  }

  function handleTick() {
    if (!lifecycle.isActive()) return;
    store.dispatch(updateClock());
    const isDue = Math.abs(Date.now() - lastAttemptAt) >= SYNCHRONIZATION_INTERVAL_MS;
    if (isDue || selectIsOffline(store.getState())) synchronizeDevice();
  }

  /** Starts the work that only a visible interface needs. Returns a function that stops it. */
  function startUpdates() {
    const tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
    const unsubscribe = lifecycle.onForeground(() => synchronizeDevice());
    synchronizeDevice({ includesPastCounts: true });
    ready.then(() => store.dispatch(api.util.prefetch('getOperator', undefined, { force: true })));
    return () => {
      clearInterval(tickTimer);
      unsubscribe();
    };
  }

  // Android recreates the activity, and with it the component tree, with the same launch link.
  const handledLaunchUrls = new Set();

  return { ...dependencies, store, ready, synchronizeDevice, startUpdates, handledLaunchUrls };
}
