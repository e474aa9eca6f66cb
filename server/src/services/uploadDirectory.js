import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '../ApiError.js';

const TEMPORARY_FILE_PATTERN = /^(\d+)-.*\.tmp$/;
const TEMPORARY_FILE_LIFETIME_MS = 60 * 60 * 1000;
const PROBE_BYTE_COUNT = 64 * 1024;

export const createTemporaryFileName = () => `${Date.now()}-${randomUUID()}.tmp`;

export function throwStorageError(cause) {
  throw new ApiError('UNAVAILABLE', 'UPLOAD_DIRECTORY is not writable', { cause });
}

/** Creates the directory, and throws unless a file can be written to it. */
export async function prepareUploadDirectory({ uploadDirectory }) {
  const probePath = join(uploadDirectory, createTemporaryFileName());
  try {
    await mkdir(uploadDirectory, { recursive: true });
    await writeFile(probePath, Buffer.alloc(PROBE_BYTE_COUNT)).finally(() =>
      rm(probePath, { force: true }),
    );
  } catch (cause) {
    throw new Error(`cannot write to UPLOAD_DIRECTORY: ${cause.message}`, { cause });
  }
}

/** Deletes the files that a process left when it was killed during an upload. */
export async function deleteAbandonedTemporaryFiles({ uploadDirectory }) {
  for (const fileName of await readdir(uploadDirectory)) {
    const createdAt = TEMPORARY_FILE_PATTERN.exec(fileName)?.[1];
    if (createdAt && Date.now() - Number(createdAt) > TEMPORARY_FILE_LIFETIME_MS) {
      await rm(join(uploadDirectory, fileName), { force: true });
    }
  }
}
