import { listCatalogIds } from '@amberlap/shared';
import { runSnapshotTransaction } from '../database.js';
import { findNewestCursor, listChangedIds } from '../repositories/catalogChanges.js';
import { listChampionships } from '../repositories/championships.js';
import { listCatalogEvents } from '../repositories/eventReads.js';
import { listOrganizers } from '../repositories/organizers.js';
import { listTracks } from '../repositories/tracks.js';

const NO_CHANGES = { events: [], organizers: [], tracks: [], championships: [], removedIds: [] };

/** Reads the newest cursor and the records with `ids`, or all records. */
const readRecords = async (client, ids) => ({
  cursor: await findNewestCursor(client),
  events: await listCatalogEvents(client, ids),
  organizers: await listOrganizers(client, ids),
  tracks: await listTracks(client, ids),
  championships: await listChampionships(client, ids),
});

export const readSnapshot = ({ pool }) =>
  runSnapshotTransaction(pool, async client => ({
    ...(await readRecords(client)),
    isSnapshot: true,
    removedIds: [],
  }));

/** Returns the changes after `cursor`, or undefined if that cursor is unknown. */
export async function readDelta({ pool }, cursor) {
  if (cursor === (await findNewestCursor(pool)))
    return { cursor, isSnapshot: false, ...NO_CHANGES };

  return runSnapshotTransaction(pool, async client => {
    const changedIds = await listChangedIds(client, cursor);
    if (!changedIds) return undefined;

    const records = await readRecords(client, changedIds);
    const existingIds = new Set(listCatalogIds(records));
    const removedIds = changedIds.filter(id => !existingIds.has(id));
    return { ...records, isSnapshot: false, removedIds };
  });
}
