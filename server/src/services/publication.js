import { runTransaction } from '../database.js';
import { insertCatalogChanges } from '../repositories/catalogChanges.js';
import { lockPublication } from '../repositories/locks.js';
import { deleteUnusedFiles } from './uploads.js';

/**
 * Runs every write to the catalog, one at a time across processes, so the change log is in commit
 * order and a record can be read and then written without a row lock. `writeRecords` receives the
 * publication: it adds each record that it changes to `changedIds`, and the files that may have
 * become unused to `discardedPaths`.
 */
export async function runPublication(dependencies, writeRecords) {
  const { pool, jobQueue } = dependencies;
  const changedIds = [];
  const discardedPaths = [];
  const result = await runTransaction(pool, async client => {
    await lockPublication(client);
    const writeResult = await writeRecords({ client, jobQueue, changedIds, discardedPaths });
    await insertCatalogChanges(client, changedIds);
    return writeResult;
  });
  await deleteUnusedFiles(dependencies, discardedPaths);
  return result;
}
