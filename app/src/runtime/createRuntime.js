import { matchLanguage } from '@amberlap/shared';
import { createStore } from '../data/createStore.js';
import { connectHttpClient, createHttpClient } from '../data/httpClient.js';
import { updateClock } from '../data/slices/clock.js';
import { selectIsOffline } from '../data/slices/connection.js';
import { createI18n } from '../i18n/createI18n.js';
import { handlePushMessages } from '../services/push.js';
import { expireSession } from '../services/session.js';
import {
  refetchQueries,
  restoreConnection,
  synchronizeState,
} from '../services/synchronization.js';
import { createTaskQueue } from './createTaskQueue.js';
import { startEffects } from './startEffects.js';

const TICK_INTERVAL_MS = 5000;

/** Creates the store and services. They work without React, because the background task has no UI. */
export function createRuntime(platform) {
  const { lifecycle } = platform;
  const i18n = createI18n(matchLanguage(platform.device.getLanguageCodes()));
  const httpClient = createHttpClient(platform.apiUrl);
  const pushGateway = platform.createPushGateway({ httpClient, lifecycle });
  const dependencies = {
    platform,
    i18n,
    httpClient,
    pushGateway,
    calendarQueue: createTaskQueue(),
  };

  const store = createStore(dependencies);
  connectHttpClient(httpClient, store, () => store.dispatch(expireSession()));
  pushGateway.onMessage(messages => store.dispatch(handlePushMessages(messages)));
  const ready = startEffects(store, dependencies);

  /** Refreshes the account and attendance, delivers messages, and waits for the device's copies. */
  async function synchronize() {
    const flushEffects = await ready;
    await store.dispatch(synchronizeState());
    await flushEffects();
  }

  async function handleTick() {
    if (!lifecycle.isActive()) return;
    store.dispatch(updateClock());
    if (!selectIsOffline(store.getState())) return;
    if (await store.dispatch(restoreConnection())) synchronize();
  }

  function handleForeground() {
    store.dispatch(refetchQueries());
    synchronize();
  }

  /** Starts the work that only a visible interface needs. Returns a function that stops it. */
  function startUpdates() {
    const tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
    const unsubscribe = lifecycle.onForeground(handleForeground);
    synchronize();
    return () => {
      clearInterval(tickTimer);
      unsubscribe();
    };
  }

  return { ...dependencies, store, ready, synchronize, startUpdates };
}
