import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { isModerator } from '@amberlap/shared';
import { deleteUnreferencedUploads, findUpload, insertUploads } from '../repositories/uploads.js';
import { runUserTransaction } from './runUserTransaction.js';
import { throwStorageError } from './uploadDirectory.js';

const FILE_NAME_PATTERN = /^[\da-f-]{36}\.webp$/;

const toUrlPath = fileName => `/files/${fileName}`;

export const getFilePath = (config, urlPath) => join(config.uploadDirectory, basename(urlPath));

/** Stores all of `images` or none, and returns their URL paths. `owner` has `ownerId`. */
export async function storeImages(dependencies, images, owner) {
  const { pool, config } = dependencies;
  const paths = images.map(() => toUrlPath(`${randomUUID()}.webp`));
  // The rows come first, so that the periodic cleanup finds the files after a crash.
  await runUserTransaction(pool, owner.ownerId, client => insertUploads(client, paths, owner));
  try {
    for (const [index, image] of images.entries()) {
      await writeFile(getFilePath(config, paths[index]), image);
    }
  } catch (error) {
    await deleteUnusedFiles(dependencies, paths);
    throwStorageError(error);
  }
  return paths;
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
    await rm(getFilePath(config, path), { force: true });
  }
}
