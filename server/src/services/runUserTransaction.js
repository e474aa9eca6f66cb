import { requireRecord } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { findUser, lockUser } from '../repositories/users.js';

/** Calls `runStatements(client, user)` with the user locked against deletion and other writes. */
export const runUserTransaction = (pool, userId, runStatements) =>
  runTransaction(pool, async client => {
    await lockUser(client, userId);
    return runStatements(client, requireRecord(await findUser(client, userId), 'user'));
  });
