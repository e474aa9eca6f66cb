// The records were validated on arrival, so a launch only parses them.
import { createSelector } from '@reduxjs/toolkit';
import appPackage from '../../../package.json';
import {
  selectChampionships,
  selectCursor,
  selectEventRecords,
  selectOrganizers,
  selectSynchronizedAt,
  selectTracks,
} from '../slices/catalog.js';
import { readValue, readValues } from './jsonStorage.js';

// Android cannot read a value above 2 MB, and a change to one event rewrites only its bucket.
const BUCKET_KEYS = Array.from({ length: 32 }, (_, index) => `events:${index}`);

export function splitIntoBuckets(events) {
  const buckets = Object.fromEntries(BUCKET_KEYS.map(key => [key, []]));
  for (const event of events) {
    buckets[BUCKET_KEYS[parseInt(event.id.slice(-2), 16) % BUCKET_KEYS.length]].push(event);
  }
  return buckets;
}

export const selectRecordValues = createSelector(
  [selectEventRecords, selectOrganizers, selectTracks, selectChampionships],
  (events, organizers, tracks, championships) => ({
    ...splitIntoBuckets(events),
    organizers,
    tracks,
    championships,
  }),
);

export async function readCatalog(storage) {
  const position = await readValue(storage, 'catalogPosition');
  const values = await readValues(storage, [
    ...BUCKET_KEYS,
    'organizers',
    'tracks',
    'championships',
  ]);
  const listRecords = key => (Array.isArray(values[key]) ? values[key] : []);

  // Another version of the app may have dropped records that this one can use.
  const isComplete =
    position?.appVersion === appPackage.version && Object.values(values).every(Array.isArray);
  return {
    cursor: isComplete ? position.cursor : null,
    synchronizedAt: position?.synchronizedAt ?? null,
    events: BUCKET_KEYS.flatMap(listRecords),
    organizers: listRecords('organizers'),
    tracks: listRecords('tracks'),
    championships: listRecords('championships'),
  };
}

/** No cursor is stored while records are written, so an interrupted write leads to a snapshot. */
export async function writeCatalog({ listChangedKeys, writeValues }, state) {
  const cursor = selectCursor(state);
  if (cursor === null) return;

  const recordValues = selectRecordValues(state);
  if (listChangedKeys(recordValues).length > 0) {
    await writeValues({ catalogPosition: null });
    await writeValues(recordValues);
  }
  const synchronizedAt = selectSynchronizedAt(state);
  await writeValues({
    catalogPosition: { cursor, synchronizedAt, appVersion: appPackage.version },
  });
}
