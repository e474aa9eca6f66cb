import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { isModerator } from '@amberlap/shared';
import { deleteUnreferencedUploads, findUpload, insertUpload } from '../repositories/uploads.js';
import { runUserTransaction } from './runUserTransaction.js';

const FILE_NAME_PATTERN = /^[\da-f-]{36}\.webp$/;

const toUrlPath = fileName => `/files/${fileName}`;

/** Stores the output of convertImage and returns its URL path. */
export async function storeImage({ pool, config }, image, { ownerId, organizerId }) {
  const fileName = `${randomUUID()}.webp`;
  const path = toUrlPath(fileName);
  // The row comes first, so that the periodic cleanup finds the file after a crash.
  await runUserTransaction(pool, ownerId, client =>
    insertUpload(client, { path, ownerId, organizerId }),
  );
  await writeFile(join(config.uploadDirectory, fileName), image);
  return path;
}

/** Returns the upload if `user`, who is undefined for a guest, may read it. */
export async function findReadableUpload({ pool }, fileName, user) {
  if (!FILE_NAME_PATTERN.test(fileName)) return undefined;
  const upload = await findUpload(pool, toUrlPath(fileName));
  if (!upload) return undefined;
  const isReadable = upload.isPublished || upload.ownerId === user?.id || isModerator(user);
  return isReadable ? upload : undefined;
}

/** Deletes those of `paths` that are neither published nor part of an open submission. */
export async function deleteUnusedFiles({ pool, config }, paths) {
  if (paths.length === 0) return;
  for (const path of await deleteUnreferencedUploads(pool, paths)) {
    await rm(join(config.uploadDirectory, basename(path)), { force: true });
  }
}
