import { deleteExpiredMessages } from '../repositories/pushMessages.js';
import { deleteExpiredSessions } from '../repositories/sessions.js';
import { deleteExpiredSignInData } from '../repositories/signInCodes.js';
import { deleteOldClosedSubmissions } from '../repositories/submissionWrites.js';
import { listStaleUploadPaths } from '../repositories/uploads.js';
import { deleteAbandonedTemporaryFiles } from './uploadDirectory.js';
import { deleteUnusedFiles } from './uploads.js';

export async function deleteExpiredData(dependencies) {
  const { pool } = dependencies;
  await deleteExpiredSignInData(pool);
  await deleteOldClosedSubmissions(pool);
  await deleteExpiredSessions(pool);
  await deleteExpiredMessages(pool);
  await deleteUnusedFiles(dependencies, await listStaleUploadPaths(pool));
  await deleteAbandonedTemporaryFiles(dependencies.config);
}
