import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const createSmtpError = (responseCode, text) => Object.assign(new Error(text), { responseCode });

/**
 * Starts an SMTP server. It refuses connections while `isAvailable` is false, answers RCPT TO with
 * `refusals[address]`, a `[code, text]`, and confirms a message after `onMessage()` has resolved.
 */
export async function startSmtpServer() {
  const smtp = {
    messages: [],
    isAvailable: true,
    refusals: {},
    refusalCount: 0,
    connectionCount: 0,
  };

  function refuseCommand(callback, response) {
    smtp.refusalCount += 1;
    callback(createSmtpError(...response));
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(session, callback) {
      smtp.connectionCount += 1;
      smtp.onConnect?.();
      if (smtp.isAvailable) callback();
      else refuseCommand(callback, [421, 'Service unavailable']);
    },
    onRcptTo({ address }, session, callback) {
      if (smtp.refusals[address]) refuseCommand(callback, smtp.refusals[address]);
      else callback();
    },
    async onData(stream, { envelope }, callback) {
      // The stream fails if a killed client did not finish its message.
      const message = await simpleParser(stream).catch(callback);
      if (!message) return;
      const recipients = envelope.rcptTo.map(({ address }) => address);
      smtp.messages.push({ recipients, subject: message.subject, text: message.text });
      await smtp.onMessage?.();
      callback();
    },
  });
  // A killed client resets its connection, which the server reports as an error event.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => server.close(resolve)),
  });
}
