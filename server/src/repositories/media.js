import { queryRows, queryValue } from '../database.js';

export const insertMedia = (database, mediaId, { eventId, kind, path, thumbnailPath, url }) =>
  queryRows(
    database,
    `INSERT INTO media (id, event_id, kind, path, thumbnail_path, url)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [mediaId, eventId, kind, path, thumbnailPath, url],
  );

/** Returns the paths of the record's files, or undefined if it does not exist. */
export const deleteMedia = (database, mediaId) =>
  queryValue(
    database,
    'DELETE FROM media WHERE id = $1 RETURNING array_remove(ARRAY[path, thumbnail_path], NULL)',
    [mediaId],
  );
