/** A mailer that keeps its messages, and passes each to `onMail`. */
export function createFakeMailer(onMail) {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMail?.(message);
    },
  };
}
