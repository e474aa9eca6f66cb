import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server for one test. It refuses connections while `isAvailable` is false. */
export async function startSmtpServer() {
  const smtp = { messages: [], isAvailable: true, refusalCount: 0 };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(session, callback) {
      smtp.onConnect?.();
      if (smtp.isAvailable) return callback();
      smtp.refusalCount += 1;
      callback(Object.assign(new Error('Service unavailable'), { responseCode: 421 }));
    },
    async onData(stream, { envelope }, callback) {
      const { subject, text } = await simpleParser(stream);
      smtp.messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        subject,
        text,
      });
      callback();
    },
  });
  // A killed client resets its connection, which the server reports as an error event.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  return Object.assign(smtp, { url: `smtp://127.0.0.1:${listener.address().port}` });
}
