import { OPEN_STATUSES } from '@amberlap/shared';
import { queryRow, queryRows, queryValue } from '../database.js';
import { buildJsonObject } from './sqlFragments.js';
import { AUTHOR_COLUMNS } from './users.js';

/** The fields of submissionSchema. */
export const SUBMISSION_COLUMNS = `
  s.id, s.kind, s.status, s.target_id AS "targetId", s.subject, s.payload,
  s.status = 'approved' AND NOT EXISTS (SELECT FROM record_ids WHERE id = s.target_id) AS "isRemoved",
  s.review_note AS "reviewNote", s.created_at AS "createdAt"`;

export const findSubmission = (database, submissionId) =>
  queryRow(
    database,
    `SELECT ${SUBMISSION_COLUMNS}, s.author_id AS "authorId", s.upload_paths AS "uploadPaths",
            s.event_date AS "eventDate"
     FROM submissions s WHERE s.id = $1`,
    [submissionId],
  );

/** Returns the submission with which the author published the record `targetId`, or undefined. */
export const findCreatingSubmission = (database, { authorId, kind, targetId }) =>
  queryRow(
    database,
    `SELECT ${SUBMISSION_COLUMNS} FROM submissions s
     WHERE author_id = $1 AND kind = $2 AND target_id = $3 AND status = 'approved'
       AND NOT payload ? 'baseRevision'`,
    [authorId, kind, targetId],
  );

/** Whether `targetId` belongs to a record, a removed record, or another author's or kind's submission. */
export const isTargetIdInUse = (database, { authorId, kind, targetId }) =>
  queryValue(
    database,
    `SELECT EXISTS (SELECT FROM record_ids WHERE id = $3)
         OR EXISTS (SELECT FROM catalog_changes WHERE record_id = $3)
         OR EXISTS (SELECT FROM submissions
                    WHERE target_id = $3 AND (author_id <> $1 OR kind <> $2 OR status = 'approved'))`,
    [authorId, kind, targetId],
  );

/** Lists `{ id, kind, status, targetId, organizerId }`, without the payloads. */
export const listOpenSubmissions = (database, authorId) =>
  queryRows(
    database,
    `SELECT id, kind, status, target_id AS "targetId", payload ->> 'organizerId' AS "organizerId"
     FROM submissions WHERE author_id = $1 AND status = ANY($2)`,
    [authorId, OPEN_STATUSES],
  );

export const listOpenSubmissionsAtTrack = (database, trackId) =>
  queryRows(
    database,
    `SELECT id, payload FROM submissions
     WHERE status = ANY($2) AND payload ->> 'trackId' = $1
       AND payload ->> 'start' IS NOT NULL AND payload ->> 'end' IS NOT NULL`,
    [trackId, OPEN_STATUSES],
  );

/** Lists the newest first. `after` is the `sortKey` of the last item of the previous page. */
export const listSubmissionsOfAuthor = (database, authorId, { after, limit }) =>
  queryRows(
    database,
    `SELECT ${SUBMISSION_COLUMNS}, ARRAY[s.position] AS "sortKey" FROM submissions s
     WHERE s.author_id = $1 AND s.status NOT IN ('replaced', 'withdrawn')
       AND ($2::bigint[] IS NULL OR ARRAY[s.position] < $2)
     ORDER BY s.position DESC LIMIT $3`,
    [authorId, after, limit],
  );

/** Lists `firstKinds` before the rest, each group oldest first. */
export const listPendingSubmissions = (database, firstKinds, { after, limit }) =>
  queryRows(
    database,
    `SELECT ${SUBMISSION_COLUMNS}, ${buildJsonObject(AUTHOR_COLUMNS)} AS author, "sortKey"
     FROM submissions s JOIN users u ON u.id = s.author_id,
          LATERAL (SELECT ARRAY[(s.kind <> ALL($1))::integer, s.position] AS "sortKey") sorting
     WHERE s.status = 'pending' AND ($2::bigint[] IS NULL OR "sortKey" > $2)
     ORDER BY "sortKey" LIMIT $3`,
    [firstKinds, after, limit],
  );

export const countPendingSubmissions = database =>
  queryValue(database, `SELECT count(*)::integer FROM submissions WHERE status = 'pending'`);

/** Lists the ids of the pending submissions that `userId` did not write, newest first. */
export const listPendingIdsOfOthers = (database, userId) =>
  queryValue(
    database,
    `SELECT ARRAY(
       SELECT id FROM submissions WHERE status = 'pending' AND author_id <> $1 ORDER BY position DESC)`,
    [userId],
  );

/** Lists the pending changes to the organizer's page and published events. */
export const listPendingChanges = (database, { organizerId, userId }) =>
  queryRows(
    database,
    `SELECT kind, target_id AS "targetId", author_id = $2 AS "isOwn" FROM submissions
     WHERE status = 'pending' AND kind <> 'application'
       AND (target_id = $1 OR target_id IN (SELECT id FROM events WHERE organizer_id = $1))
     ORDER BY position`,
    [organizerId, userId],
  );
