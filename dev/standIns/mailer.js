import { createEmitter } from './createEmitter.js';

/** A mailer that keeps its messages in memory. */
export function createFakeMailer() {
  const messages = [];
  const mailEvents = createEmitter();

  async function sendMail(message) {
    messages.push(message);
    await mailEvents.emit(message);
  }

  return { messages, onMail: mailEvents.addListener, sendMail, sendQueuedMail: sendMail };
}
