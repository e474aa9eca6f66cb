import { createHash, randomBytes, randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { DEFAULT_LANGUAGE, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@amberlap/shared';
import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database.js';
import { acquireLock } from '../repositories/locks.js';
import { findSession, insertSession, renewSession } from '../repositories/sessions.js';
import { consumeCode, deleteCode, insertCode, insertFailure } from '../repositories/signInCodes.js';
import { upsertUser } from '../repositories/users.js';
import { renderSignInEmail } from '../templates/signInEmail.js';
import { getProfile } from './accounts.js';
import { assertAttemptAllowed, assertCodeAllowed, getMailbox } from './signInLimits.js';

const MAX_ATTEMPT_COUNT = 5;
const TOKEN_BYTE_COUNT = 32;
// Below the app's 10 s request timeout.
const CONFIRMATION_TIMEOUT_MS = 9500;

const hashSecret = secret => createHash('sha256').update(secret).digest();

const hashCode = (email, code) => hashSecret(`${email}:${code}`);

async function rejectAfterTimeout() {
  await delay(CONFIRMATION_TIMEOUT_MS, undefined, { ref: false });
  throw new ApiError(
    'UNAVAILABLE',
    'SMTP server has not confirmed the message; it may still arrive',
  );
}

export async function sendSignInCode({ pool, mailer }, input, clientAddress) {
  const { email, language = DEFAULT_LANGUAGE, requestId = '' } = input;
  const usage = { mailbox: getMailbox(email), clientHash: hashSecret(clientAddress) };
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeId = await runTransaction(pool, async client => {
    await acquireLock(client, usage.mailbox);
    await assertCodeAllowed(client, usage);
    return insertCode(client, { ...usage, email, requestId, codeHash: hashCode(email, code) });
  });

  const message = { to: email, ...renderSignInEmail(code, language) };
  const delivery = mailer.sendMail(message).catch(async error => {
    // An undelivered code must neither count against the limit nor supersede the previous code.
    await deleteCode(pool, codeId);
    throw error;
  });
  // The delivery continues after the timeout, and its code stays valid.
  await Promise.race([delivery, rejectAfterTimeout()]);
}

/** Returns the result of consumeCode, and counts a wrong code against the daily limits. */
const evaluateCode = (pool, { email, code, requestId = '' }, clientHash) =>
  runTransaction(pool, async client => {
    await acquireLock(client, email);
    await assertAttemptAllowed(client, { email, clientHash });
    const attempt = await consumeCode(client, {
      email,
      requestId,
      codeHash: hashCode(email, code),
      maxAttemptCount: MAX_ATTEMPT_COUNT,
      lifetimeMinutes: SIGN_IN_CODE_MINUTES,
    });
    if (attempt && !attempt.isMatch) await insertFailure(client, { email, clientHash });
    return attempt;
  });

/** Returns `{ token, user }`, and creates the account at its first sign-in. */
export async function verifySignInCode(dependencies, input, clientAddress) {
  const attempt = await evaluateCode(dependencies.pool, input, hashSecret(clientAddress));
  if (!attempt?.isMatch) {
    const hasAttemptsLeft = attempt?.attemptCount < MAX_ATTEMPT_COUNT;
    throw new ApiError('INVALID_CODE', 'code is incorrect, expired or already used', {
      fieldErrors: { code: hasAttemptsLeft ? 'wrongCode' : 'expiredCode' },
    });
  }

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const userId = await runTransaction(dependencies.pool, async client => {
    const id = await upsertUser(client, { email: input.email, language: input.language });
    await insertSession(client, { userId: id, tokenHash: hashSecret(token) });
    return id;
  });
  return { token, user: await getProfile(dependencies, userId) };
}

/** Returns `{ sessionId, user }` and extends the session, or returns undefined. */
export async function authenticateToken({ pool }, token) {
  const session = await findSession(pool, hashSecret(token));
  if (!session) return undefined;

  const { sessionId, isRenewalDue, ...user } = session;
  if (isRenewalDue) await renewSession(pool, sessionId);
  return { sessionId, user };
}
