import { queryColumn, queryRow, queryRows, queryValue } from '../database.js';

/** The statuses in which the author can still replace or withdraw a submission. */
export const OPEN_STATUSES = ['draft', 'pending', 'rejected'];

const SUBJECT = `
  coalesce(
    s.payload -> 'title',
    (SELECT title::jsonb FROM events WHERE id = coalesce((s.payload ->> 'eventId')::uuid, s.target_id)),
    nullif(
      jsonb_build_object('en', coalesce(
        s.payload ->> 'name',
        s.payload ->> 'organizerName',
        (SELECT name FROM organizers WHERE id = s.target_id))),
      '{"en": null}'))`;

const SUBMISSION_COLUMNS = `
  s.id, s.kind, s.status, s.target_id AS "targetId", ${SUBJECT} AS subject, s.payload,
  s.review_note AS "reviewNote", s.created_at AS "createdAt"`;

export const insertSubmission = (
  database,
  { authorId, kind, status, targetId, payload, uploadPaths },
) =>
  queryRow(
    database,
    `INSERT INTO submissions AS s (author_id, kind, status, target_id, payload, upload_paths)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${SUBMISSION_COLUMNS}`,
    [authorId, kind, status, targetId, payload, uploadPaths],
  );

/**
 * Marks the matching submissions as replaced, and returns their upload paths. An edit also replaces
 * a draft that was saved before its event was published.
 */
export async function replaceSubmissions(database, { authorId, kind, targetId }, statuses) {
  const uploadPathLists = await queryColumn(
    database,
    `UPDATE submissions SET status = 'replaced'
     WHERE author_id = $1 AND (kind = $2 OR (kind = 'event' AND $2 = 'eventEdit'))
       AND target_id = $3 AND status = ANY($4)
     RETURNING upload_paths`,
    [authorId, kind, targetId, statuses],
  );
  return uploadPathLists.flat();
}

export const findSubmission = (database, submissionId) =>
  queryRow(
    database,
    `SELECT ${SUBMISSION_COLUMNS}, s.author_id AS "authorId", s.upload_paths AS "uploadPaths"
     FROM submissions s WHERE s.id = $1`,
    [submissionId],
  );

export const findOpenSubmissionId = (database, { authorId, kind, targetId }) =>
  queryValue(
    database,
    `SELECT id FROM submissions
     WHERE author_id = $1 AND kind = $2 AND target_id = $3 AND status = ANY($4)`,
    [authorId, kind, targetId, OPEN_STATUSES],
  );

/** Returns the target of the author's open application for a new organizer, or undefined. */
export const findProposedOrganizerId = (database, authorId) =>
  queryValue(
    database,
    `SELECT target_id FROM submissions
     WHERE author_id = $1 AND kind = 'application' AND status = ANY($2)
       AND payload ->> 'organizerName' IS NOT NULL`,
    [authorId, OPEN_STATUSES],
  );

/** Returns the updated submission, or undefined if its status is not in `fromStatuses`. */
export const updateSubmissionStatus = (
  database,
  submissionId,
  { fromStatuses, status, reviewNote },
) =>
  queryRow(
    database,
    `UPDATE submissions s SET status = $3, review_note = $4
     WHERE id = $1 AND status = ANY($2) RETURNING ${SUBMISSION_COLUMNS}`,
    [submissionId, fromStatuses, status, reviewNote],
  );

export const listSubmissionsOfAuthor = (database, authorId) =>
  queryRows(
    database,
    `SELECT ${SUBMISSION_COLUMNS} FROM submissions s
     WHERE s.author_id = $1 AND s.status NOT IN ('replaced', 'withdrawn')
     ORDER BY s.created_at DESC`,
    [authorId],
  );

/** Lists cancellations first, then the rest, each group oldest first. */
export const listPendingSubmissions = database =>
  queryRows(
    database,
    `SELECT ${SUBMISSION_COLUMNS},
            json_build_object('id', u.id, 'email', u.email, 'displayName', u.display_name) AS author
     FROM submissions s JOIN users u ON u.id = s.author_id
     WHERE s.status = 'pending'
     ORDER BY s.kind = 'cancellation' DESC, s.created_at`,
  );
