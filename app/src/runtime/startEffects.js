import { matchLanguage } from '@amberlap/shared';
import { stateRestored } from '../data/actions.js';
import { selectConfirmedEvents } from '../data/slices/attendance.js';
import { updateClock } from '../data/slices/clock.js';
import { selectQueryCache } from '../data/slices/queryCache.js';
import { cacheQueryResults, createOfflineCache } from '../data/storage/offlineCache.js';
import { PERSISTED_VALUES, readPersistedValues } from '../data/storage/persistedValues.js';
import { updateChangedEntries } from '../services/calendarEntries.js';
import { applyLanguage } from '../services/language.js';
import { createReminderReconciler, selectReminderInputs } from '../services/reminders.js';
import { watchState } from './watchState.js';

/**
 * Restores the store, then keeps storage, reminders and calendar entries in step with it. Resolves
 * to a function that waits until they are.
 */
export async function startEffects(store, dependencies) {
  const { storage, device } = dependencies.platform;
  const offlineCache = createOfflineCache(storage);

  const [values, queryCache] = await Promise.all([
    readPersistedValues(storage),
    offlineCache.readEntries(),
  ]);
  store.dispatch(stateRestored({ ...values, queryCache }));
  store.dispatch(updateClock());
  await store.dispatch(applyLanguage(values.language ?? matchLanguage(device.getLanguageCodes())));

  store.subscribe(() => cacheQueryResults(store));
  const effects = [
    ...Object.entries(PERSISTED_VALUES).map(([key, { select }]) =>
      watchState(store, select, value => storage.setItem(key, JSON.stringify(value))),
    ),
    watchState(store, selectQueryCache, offlineCache.writeEntries),
    watchState(store, selectReminderInputs, createReminderReconciler(dependencies)),
    watchState(store, selectConfirmedEvents, (events = []) =>
      store.dispatch(updateChangedEntries(events)),
    ),
  ];
  return () => Promise.all(effects.map(runEffect => runEffect()));
}
