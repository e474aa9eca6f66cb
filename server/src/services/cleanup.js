import { deleteExpiredMessages } from '../repositories/pushMessages.js';
import { deleteExpiredSessions } from '../repositories/sessions.js';
import { deleteExpiredCodes } from '../repositories/signInCodes.js';
import { listStaleUploadPaths } from '../repositories/uploads.js';
import { deleteUnusedFiles } from './uploads.js';

export async function deleteExpiredData(dependencies) {
  const { pool } = dependencies;
  await deleteExpiredCodes(pool);
  await deleteExpiredSessions(pool);
  await deleteExpiredMessages(pool);
  await deleteUnusedFiles(dependencies, await listStaleUploadPaths(pool));
}
