import { createListSchema, pushMessageSchema } from '@amberlap/shared';
import { nanoid } from '@reduxjs/toolkit';

const POLL_INTERVAL_MS = 60_000;

const messageListSchema = createListSchema(pushMessageSchema);

/** The production PushGateway. It polls the app's own server, so it needs neither APNs nor FCM. */
export function createPollingPushGateway({ httpClient, lifecycle }) {
  const listeners = new Set();
  let pollTimer = null;
  let runningDelivery = null;

  async function deliverMessages() {
    const response = await httpClient.get('/me/push/messages');
    const { items: messages } = messageListSchema.parse(response.data);
    if (messages.length === 0 || pollTimer === null) return;

    await Promise.all([...listeners].map(listener => listener(messages)));
    const messageIds = messages.map(message => message.id);
    await httpClient.post('/me/push/acknowledgements', { messageIds });
  }

  async function fetchMessages() {
    if (pollTimer === null) return;
    // The server keeps unacknowledged messages, so the next poll repeats a failed delivery.
    runningDelivery ??= deliverMessages()
      .catch(() => {})
      .finally(() => (runningDelivery = null));
    await runningDelivery;
  }

  function stopDelivery() {
    clearInterval(pollTimer);
    pollTimer = null;
  }

  return {
    fetchMessages,
    stopDelivery,

    async registerToken() {
      // The timer starts first, so a stopDelivery() during the request takes effect.
      pollTimer ??= setInterval(() => lifecycle.isActive() && fetchMessages(), POLL_INTERVAL_MS);
      await httpClient.put('/me/push', { token: nanoid() }).catch(error => {
        stopDelivery();
        throw error;
      });
    },

    async unregister() {
      stopDelivery();
      await httpClient.delete('/me/push');
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
