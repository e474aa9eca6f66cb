import { insertRow, queryRow, queryRows } from '../database.js';

const DELETED_COLUMNS = `
  event_id AS "eventId", array_remove(ARRAY[path, thumbnail_path], NULL) AS paths`;

export const insertMedia = (database, { id, eventId, kind, path, thumbnailPath, url, caption }) =>
  insertRow(database, 'media', {
    id,
    event_id: eventId,
    kind,
    path,
    thumbnail_path: thumbnailPath,
    url,
    caption,
  });

/** Returns `{ eventId, paths }`, or undefined if the record does not exist. */
export const deleteMedia = (database, mediaId) =>
  queryRow(database, `DELETE FROM media WHERE id = $1 RETURNING ${DELETED_COLUMNS}`, [mediaId]);

export const deleteMediaOfEvent = (database, eventId) =>
  queryRows(database, `DELETE FROM media WHERE event_id = $1 RETURNING ${DELETED_COLUMNS}`, [
    eventId,
  ]);
