import { stateRestored } from '../data/actions.js';
import { api } from '../data/api/api.js';
import { catalogSlice, selectIsCatalogComplete } from '../data/slices/catalog.js';
import { updateClock } from '../data/slices/clock.js';
import { createValueWriter } from '../data/storage/jsonStorage.js';
import { migrateStorage } from '../data/storage/migrateStorage.js';
import { selectRecordValues, writeCatalog } from '../data/storage/storedCatalog.js';
import { readStoredState, selectStoredValues } from '../data/storage/storedState.js';
import { reconcileCalendar, selectCalendarInputs } from '../services/calendarEntries.js';
import { applyLanguage, updateChannelNames } from '../services/language.js';
import { createReminderReconciler, selectReminderInputs } from '../services/reminders.js';
import { watchState } from './watchState.js';

/** Fills the store from storage, and returns a writer that knows what is already stored. */
async function restoreState(store, platform) {
  await migrateStorage(platform).catch(console.error);
  const { queryEntries, ...storedState } = await readStoredState(platform.storage);
  store.dispatch(api.util.upsertQueryEntries(queryEntries));
  store.dispatch(stateRestored({ ...storedState, restoredAt: Date.now() }));

  const state = store.getState();
  return createValueWriter(platform.storage, {
    ...selectStoredValues(state),
    ...(selectIsCatalogComplete(state) && selectRecordValues(state)),
  });
}

/**
 * Restores the store, then updates storage, reminders and calendar entries whenever it changes.
 * Resolves to a function that waits until they are up to date.
 */
export async function startEffects(store, dependencies) {
  const writer = await restoreState(store, dependencies.platform);
  store.dispatch(updateClock());
  await store.dispatch(applyLanguage());
  await store.dispatch(updateChannelNames());

  // The calendar effect changes stored state, so it precedes the storage effects.
  const effects = [
    watchState(store, selectReminderInputs, createReminderReconciler(dependencies)),
    watchState(store, selectCalendarInputs, () => store.dispatch(reconcileCalendar())),
    watchState(store, selectStoredValues, writer.writeValues),
    watchState(store, catalogSlice.selectSlice, () => writeCatalog(writer, store.getState())),
  ];
  return async function flushEffects() {
    for (const runEffect of effects) await runEffect();
  };
}
