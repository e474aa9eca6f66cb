import { queryRows, queryValue } from '../database.js';

export const insertCatalogChanges = (database, recordIds) =>
  queryRows(database, 'INSERT INTO catalog_changes (record_id) SELECT unnest($1::uuid[])', [
    recordIds,
  ]);

export const findNewestCursor = database =>
  queryValue(database, 'SELECT cursor FROM catalog_changes ORDER BY position DESC LIMIT 1');

/** Lists the ids of the records that changed after `cursor`, or returns undefined if it is unknown. */
export const listChangedIds = (database, cursor) =>
  queryValue(
    database,
    `SELECT ARRAY(SELECT DISTINCT record_id FROM catalog_changes WHERE position > known.position)
     FROM catalog_changes known WHERE cursor = $1`,
    [cursor],
  );
