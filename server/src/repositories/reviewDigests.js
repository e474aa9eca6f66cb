import { queryRow, queryRows } from '../database.js';

export const findReviewDigest = (database, userId) =>
  queryRow(
    database,
    'SELECT submission_ids AS "submissionIds", sent_at AS "sentAt" FROM review_digests WHERE user_id = $1',
    [userId],
  );

export const upsertReviewDigest = (database, userId, submissionIds) =>
  queryRows(
    database,
    `INSERT INTO review_digests (user_id, submission_ids) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET submission_ids = $2, sent_at = now()`,
    [userId, submissionIds],
  );
