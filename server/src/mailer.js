import nodemailer from 'nodemailer';
import { ApiError, createFieldError } from './ApiError.js';

// Below the app's 10 s request timeout, so that sign-in reports an unreachable SMTP server. The
// wait for a message's confirmation keeps the library's 10 minutes: a shorter one sends duplicates.
const CONNECTION_TIMEOUT_MS = 8000;

const RECIPIENT_RESPONSE_CODES = [501, 550, 551, 552, 553];
// Many servers report a refused sender or login only in their response to RCPT TO.
const SENDER_ERROR_PATTERN = /\b(5\.7\.\d+|5\.1\.[78]|sender|relay\w*|authenticat\w+)\b/i;

const isRecipientRefused = ({ command, responseCode, response }, recipient) =>
  command === 'RCPT TO' &&
  RECIPIENT_RESPONSE_CODES.includes(responseCode) &&
  !SENDER_ERROR_PATTERN.test(response.replaceAll(recipient, ''));

const createSender = transport => message =>
  transport.sendMail(message).catch(error => {
    if (isRecipientRefused(error, message.to)) {
      throw createFieldError('email', 'undeliverableEmail', 'SMTP server refused the recipient');
    }
    // The response text can quote the recipient, so only the codes reach the log.
    const { code, responseCode = 'none' } = error;
    const cause = new Error(`SMTP error ${code}, response code ${responseCode}`);
    throw new ApiError('UNAVAILABLE', 'SMTP server is unavailable', { cause });
  });

/**
 * Both send functions take `{ to, subject, text }`. They reject with INVALID_INPUT if the recipient
 * is refused, and otherwise with UNAVAILABLE. `sendMail` opens its own connection, so that a
 * sign-in code never waits behind the pooled connections of `sendQueuedMail`.
 */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const options = {
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
  };
  const defaults = { from: mailFrom };
  // The email workers limit the number of connections, and the job queue does the retries.
  const poolOptions = { pool: true, maxConnections: Infinity, maxRequeues: 0 };
  const pooledTransport = nodemailer.createTransport({ ...options, ...poolOptions }, defaults);
  return {
    sendMail: createSender(nodemailer.createTransport(options, defaults)),
    sendQueuedMail: createSender(pooledTransport),
    close: () => pooledTransport.close(),
  };
}
