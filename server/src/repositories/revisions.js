import { listFieldPaths, RECORD_FIELDS } from '@amberlap/shared';
import { queryRows, queryValue } from '../database.js';

/** Stores `record` before an update supersedes it. `recordType` is a key of RECORD_FIELDS. */
export function insertRevision(database, recordType, record) {
  const keys = RECORD_FIELDS[recordType].flatMap(listFieldPaths).map(path => path.split('.')[0]);
  return queryRows(database, 'INSERT INTO record_revisions VALUES ($1, $2, $3)', [
    record.id,
    record.revision,
    Object.fromEntries(keys.map(key => [key, record[key]])),
  ]);
}

export const findRevisionContent = (database, recordId, revision) =>
  queryValue(
    database,
    'SELECT content FROM record_revisions WHERE record_id = $1 AND revision = $2',
    [recordId, revision],
  );

export const listRevisionsAtTrack = (database, trackId) =>
  queryRows(
    database,
    `SELECT record_id AS "recordId", revision, content FROM record_revisions
     WHERE content ->> 'trackId' = $1`,
    [trackId],
  );

export const updateRevisionContent = (database, { recordId, revision }, changes) =>
  queryRows(
    database,
    'UPDATE record_revisions SET content = content || $3 WHERE record_id = $1 AND revision = $2',
    [recordId, revision, changes],
  );

export const deleteRevisions = (database, recordId) =>
  queryRows(database, 'DELETE FROM record_revisions WHERE record_id = $1', [recordId]);
