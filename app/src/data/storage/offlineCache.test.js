import { createFakeStorage } from '../../../../dev/standIns/storage.js';
import { createOfflineCache } from './offlineCache.js';

const buildEntry = (endpointName, receivedAt, length) => ({
  endpointName,
  receivedAt,
  data: ['x'.repeat(length)],
});

async function listStoredKeys(...queryCaches) {
  const storage = createFakeStorage();
  const offlineCache = createOfflineCache(storage);
  for (const queryCache of queryCaches) await offlineCache.writeEntries(queryCache);
  return storage.getAllKeys();
}

test('evicts the oldest entry, but never the attendance list', async () => {
  const queryCache = {
    attendance: buildEntry('getAttendedEvents', 1, 1_000_000),
    oldest: buildEntry('getTracks', 2, 1_000_000),
    older: buildEntry('getTracks', 3, 1_000_000),
  };
  const newest = buildEntry('getTracks', 4, 1_000_000);
  expect(await listStoredKeys(queryCache, { ...queryCache, newest })).toEqual([
    'query:attendance',
    'query:older',
    'query:newest',
  ]);
});

test('removes an entry that has grown too large for Android to read', async () => {
  const versions = [10, 2_000_000].map(length => ({ tracks: buildEntry('getTracks', 1, length) }));
  expect(await listStoredKeys(...versions)).toEqual([]);
});
