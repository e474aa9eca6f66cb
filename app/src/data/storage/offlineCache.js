// Copies query results into the queryCache slice, and that slice into storage, one key per query.
import { resultCached, selectQueryCache } from '../slices/queryCache.js';
import { isCachedEndpoint, parseEntry, serializeEntry } from './cacheEntryFormat.js';
import { readStoredValue } from './readStoredValue.js';

const KEY_PREFIX = 'query:';

// On Android, AsyncStorage holds 6 MB and cannot read a value above 2 MB. These limits count
// characters, and leave room for multi-byte text.
const MAX_TOTAL_LENGTH = 3_500_000;
const MAX_ENTRY_LENGTH = 1_900_000;

/** Caches each query result that is newer than its cache entry. */
export function cacheQueryResults(store) {
  for (const [cacheKey, query] of Object.entries(store.getState().api.queries)) {
    const { status, endpointName, data, startedTimeStamp, fulfilledTimeStamp } = query;
    if (status !== 'fulfilled' || !isCachedEndpoint(endpointName)) continue;
    if (selectQueryCache(store.getState())[cacheKey]?.receivedAt === fulfilledTimeStamp) continue;

    const entry = { endpointName, data, receivedAt: fulfilledTimeStamp };
    store.dispatch(resultCached({ cacheKey, entry, requestedAt: startedTimeStamp }));
  }
}

export function createOfflineCache(storage) {
  // Maps a cache key to the `data` that was last serialized, and the `length` of that text.
  const storedEntries = new Map();

  /** Lists the oldest entries beyond the limits. The attendance list is never among them. */
  function listEvictedKeys(queryCache) {
    const isPinned = entry => entry.endpointName === 'getAttendedEvents';
    const byPriority = ([, a], [, b]) => isPinned(b) - isPinned(a) || b.receivedAt - a.receivedAt;
    const evictedKeys = [];
    let totalLength = 0;
    for (const [cacheKey, entry] of Object.entries(queryCache).sort(byPriority)) {
      const { length } = storedEntries.get(cacheKey);
      const isWithinLimits = length <= MAX_ENTRY_LENGTH && totalLength + length <= MAX_TOTAL_LENGTH;
      if (isWithinLimits || isPinned(entry)) totalLength += length;
      else evictedKeys.push(cacheKey);
    }
    return evictedKeys;
  }

  /** Returns the state of the queryCache slice. A failed read or corrupt entry is a cache miss. */
  async function readEntries() {
    const queryCache = {};
    const allKeys = await storage.getAllKeys().catch(() => []);
    const storageKeys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
    const parseText = text => ({ entry: parseEntry(text), length: text.length });
    await Promise.all(
      storageKeys.map(async storageKey => {
        const cacheKey = storageKey.slice(KEY_PREFIX.length);
        const { entry, length } = (await readStoredValue(storage, storageKey, parseText)) ?? {};
        storedEntries.set(cacheKey, { data: entry?.data, length });
        if (entry) queryCache[cacheKey] = entry;
      }),
    );
    return queryCache;
  }

  /** Makes storage match the queryCache slice. */
  async function writeEntries(queryCache) {
    const changedTexts = new Map();
    for (const [cacheKey, entry] of Object.entries(queryCache)) {
      if (storedEntries.get(cacheKey)?.data === entry.data) continue;
      const text = serializeEntry(entry);
      changedTexts.set(cacheKey, text);
      storedEntries.set(cacheKey, { data: entry.data, length: text.length });
    }

    const clearedKeys = [...storedEntries.keys()].filter(cacheKey => !(cacheKey in queryCache));
    clearedKeys.forEach(cacheKey => storedEntries.delete(cacheKey));
    const removedKeys = [...clearedKeys, ...listEvictedKeys(queryCache)];
    if (removedKeys.length > 0)
      await storage.multiRemove(removedKeys.map(cacheKey => KEY_PREFIX + cacheKey));

    for (const [cacheKey, text] of changedTexts) {
      if (!removedKeys.includes(cacheKey)) await storage.setItem(KEY_PREFIX + cacheKey, text);
    }
  }

  return { readEntries, writeEntries };
}
