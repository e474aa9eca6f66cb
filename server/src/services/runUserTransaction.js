import { requireRecord } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { lockUser } from '../repositories/users.js';

/** Like runTransaction, but first locks the user, so it cannot interleave with account deletion. */
export const runUserTransaction = (pool, userId, runStatements) =>
  runTransaction(pool, async client => {
    requireRecord(await lockUser(client, userId), 'user');
    return runStatements(client);
  });
