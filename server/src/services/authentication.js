import { createHash, randomBytes, randomInt } from 'node:crypto';
import { DEFAULT_LANGUAGE, SIGN_IN_CODE_LENGTH } from '@amberlap/shared';
import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { acquireLock } from '../repositories/locks.js';
import { findSession, insertSession, renewSession } from '../repositories/sessions.js';
import {
  consumeCode,
  countCodesInLastHour,
  deleteCode,
  insertCode,
} from '../repositories/signInCodes.js';
import { upsertUser } from '../repositories/users.js';
import { renderSignInEmail } from '../templates/emails.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;
const TOKEN_BYTE_COUNT = 32;

const hashSecret = secret => createHash('sha256').update(secret).digest();

const hashCode = (email, code) => hashSecret(`${email}:${code}`);

export async function sendSignInCode({ pool, mailer }, { email, language = DEFAULT_LANGUAGE }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeId = await runTransaction(pool, async client => {
    await acquireLock(client, email);
    if ((await countCodesInLastHour(client, email)) >= MAX_CODES_PER_HOUR) {
      throw new ApiError('RATE_LIMITED', `at most ${MAX_CODES_PER_HOUR} codes per email per hour`);
    }
    return insertCode(client, { email, codeHash: hashCode(email, code) });
  });

  try {
    await mailer.sendMail({ to: email, ...renderSignInEmail(code, language) });
  } catch (error) {
    // An undelivered code must neither count against the limit nor supersede the previous code.
    await deleteCode(pool, codeId);
    throw error;
  }
}

/** Returns `{ token, user }`, and creates the account at its first sign-in. */
export async function verifySignInCode({ pool }, { email, code, language }) {
  const isMatch = await consumeCode(pool, {
    email,
    codeHash: hashCode(email, code),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  if (!isMatch) throw new ApiError('INVALID_CODE', 'code is incorrect, expired or already used');

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  return runTransaction(pool, async client => {
    const user = await upsertUser(client, { email, language });
    await insertSession(client, { userId: user.id, tokenHash: hashSecret(token) });
    return { token, user };
  });
}

/** Returns `{ sessionId, user }` and extends the session, or returns undefined. */
export async function authenticateToken({ pool }, token) {
  const session = await findSession(pool, hashSecret(token));
  if (!session) return undefined;

  const { sessionId, isRenewalDue, ...user } = session;
  if (isRenewalDue) await renewSession(pool, sessionId);
  return { sessionId, user };
}
