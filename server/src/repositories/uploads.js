import { queryColumn, queryRow, queryRows } from '../database.js';

const IS_PUBLISHED = `(
  EXISTS (SELECT FROM media WHERE path = upload.path OR thumbnail_path = upload.path)
  OR EXISTS (SELECT FROM organizers WHERE logo_path = upload.path))`;

// A rejected organizer page keeps its logo, so that the author can correct and resubmit it.
const IS_SUBMITTED = `
  EXISTS (
    SELECT FROM submissions
    WHERE (status = 'pending' OR (status = 'rejected' AND kind = 'organizer'))
      AND upload.path = ANY(upload_paths))`;

// FOR KEY SHARE omits a concurrently deleted organizer, which would violate the foreign key.
export const insertUploads = (database, paths, { ownerId, organizerId }) =>
  queryRows(
    database,
    `INSERT INTO uploads (path, owner_id, organizer_id)
     SELECT unnest($1::text[]), $2, (SELECT id FROM organizers WHERE id = $3 FOR KEY SHARE)`,
    [paths, ownerId, organizerId],
  );

export const findUpload = (database, path) =>
  queryRow(
    database,
    `SELECT owner_id AS "ownerId", organizer_id AS "organizerId", ${IS_PUBLISHED} AS "isPublished"
     FROM uploads upload WHERE path = $1`,
    [path],
  );

export const listUploadPathsOfUser = (database, userId) =>
  queryColumn(database, 'SELECT path FROM uploads WHERE owner_id = $1', [userId]);

/** A logo is uploaded before its submission, so uploads of the last day are not listed. */
export const listStaleUploadPaths = database =>
  queryColumn(
    database,
    `SELECT path FROM uploads upload
     WHERE created_at < now() - interval '1 day' AND NOT ${IS_PUBLISHED}`,
  );

/** Deletes those of `paths` that nothing refers to, and returns them. */
export const deleteUnreferencedUploads = (database, paths) =>
  queryColumn(
    database,
    `DELETE FROM uploads upload
     WHERE path = ANY($1) AND NOT ${IS_PUBLISHED} AND NOT ${IS_SUBMITTED}
     RETURNING path`,
    [paths],
  );
