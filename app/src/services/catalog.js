import { catalogSchema, listCatalogIds } from '@amberlap/shared';
import { z } from 'zod';
import { sendRequest } from '../data/httpClient.js';
import { catalogReceived, selectCursor } from '../data/slices/catalog.js';
import { readFinished } from '../data/slices/connection.js';
import { refreshAttendance } from './accountReads.js';

const SNAPSHOT_TIMEOUT_MS = 60_000;

// A record that this build cannot use counts as removed, so that its old version is not shown.
const changesSchema = z.unknown().transform(body => {
  const changes = catalogSchema.parse(body);
  const usableIds = new Set(listCatalogIds(changes));
  const droppedIds = listCatalogIds(body).filter(id => !usableIds.has(id));
  return { ...changes, removedIds: [...changes.removedIds, ...droppedIds] };
});

/**
 * Fetches the changes after the stored cursor. The server can answer any cursor with a snapshot, so
 * `isRetry` allows the longer timeout after an attempt that may have timed out.
 */
export const synchronizeCatalog =
  ({ isRetry } = {}) =>
  (dispatch, getState, { httpClient, runSerially }) =>
    runSerially('catalog', async () => {
      const cursor = selectCursor(getState());
      const { data: changes } = await sendRequest(httpClient, {
        url: '/catalog',
        params: { cursor },
        schema: changesSchema,
        ...((cursor === null || isRetry) && { timeout: SNAPSHOT_TIMEOUT_MS }),
      });
      if (changes) dispatch(catalogReceived({ changes, synchronizedAt: Date.now() }));
      dispatch(readFinished({ name: 'catalog', hasFailed: !changes }));
    });

/** Attendance is read second, because the removal of an event moves it to another event. */
export const synchronizeEvents = options => async dispatch => {
  await dispatch(synchronizeCatalog(options));
  await dispatch(refreshAttendance());
};
