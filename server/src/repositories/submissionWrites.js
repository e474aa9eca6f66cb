import { OPEN_STATUSES } from '@amberlap/shared';
import { queryColumn, queryRow, queryRows } from '../database.js';
import { SUBMISSION_COLUMNS } from './submissionReads.js';

export const insertSubmission = (
  database,
  { authorId, kind, status, targetId, recordId, subject, eventDate, payload, uploadPaths },
) =>
  queryRow(
    database,
    `INSERT INTO submissions AS s
       (author_id, kind, status, target_id, record_id, subject, event_date, payload, upload_paths)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${SUBMISSION_COLUMNS}`,
    [authorId, kind, status, targetId, recordId, subject, eventDate, payload, uploadPaths],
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

export const updateSubmissionPayload = (database, submissionId, changes) =>
  queryRows(database, 'UPDATE submissions SET payload = payload || $2 WHERE id = $1', [
    submissionId,
    changes,
  ]);

// These functions close open submissions, and return their upload paths.

export const replaceSubmissions = (database, submissionIds) =>
  queryColumn(database, buildClosingQuery('replaced', 'id = ANY($2)'), [
    OPEN_STATUSES,
    submissionIds,
  ]);

export const withdrawSubmissionsOfRecord = (database, recordId) =>
  queryColumn(database, buildClosingQuery('withdrawn', 'record_id = $2'), [
    OPEN_STATUSES,
    recordId,
  ]);

export const withdrawSubmissionsOfMember = (database, { userId, organizerId }) =>
  queryColumn(
    database,
    buildClosingQuery(
      'withdrawn',
      `author_id = $2 AND ($3 IN (record_id, (payload ->> 'organizerId')::uuid)
                           OR record_id IN (SELECT id FROM events WHERE organizer_id = $3))`,
    ),
    [OPEN_STATUSES, userId, organizerId],
  );

const buildClosingQuery = (status, condition) => `
  WITH closed AS (
    UPDATE submissions SET status = '${status}' WHERE status = ANY($1) AND ${condition}
    RETURNING upload_paths
  )
  SELECT unnest(upload_paths) FROM closed`;

/** Until then, a decision on a replaced or withdrawn submission gives 409 instead of 404. */
export const deleteOldClosedSubmissions = database =>
  queryRows(
    database,
    `DELETE FROM submissions
     WHERE status IN ('replaced', 'withdrawn') AND created_at < now() - interval '30 days'`,
  );
