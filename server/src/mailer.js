import nodemailer from 'nodemailer';
import { ApiError } from './ApiError.js';

// Below the app's 10 s request timeout, so that sign-in reports an unresponsive SMTP server.
const SMTP_TIMEOUT_MS = 8000;

/** Returns a mailer whose `sendMail({ to, subject, text })` rejects with UNAVAILABLE. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    sendMail: message =>
      transport.sendMail(message).catch(({ code, responseCode = 'none' }) => {
        // The response text can quote the recipient, so only the codes reach the log.
        const cause = new Error(`SMTP error ${code}, response code ${responseCode}`);
        throw new ApiError('UNAVAILABLE', 'SMTP server is unavailable', { cause });
      }),
  };
}
