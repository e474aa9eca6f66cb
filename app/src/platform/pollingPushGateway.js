import { createListSchema, pushMessageSchema } from '@amberlap/shared';
import { nanoid } from '@reduxjs/toolkit';

const messageListSchema = createListSchema(pushMessageSchema);

/**
 * The production PushGateway. Each synchronization calls `fetchMessages`, which reads from the
 * app's own server, so it needs neither APNs nor FCM.
 */
export function createPollingPushGateway({ httpClient }) {
  const listeners = new Set();
  let isDelivering = false;
  let runningDelivery = null;

  async function deliverMessages() {
    const { data } = await httpClient.get('/me/push/messages');
    if (data.items.length === 0 || !isDelivering) return;

    const { items: messages } = messageListSchema.parse(data);
    await Promise.all([...listeners].map(listener => listener(messages)));
    // This includes the messages that the schema dropped, which would otherwise be sent again.
    const messageIds = data.items.map(message => message.id);
    await httpClient.post('/me/push/acknowledgements', { messageIds });
  }

  function stopDelivery() {
    isDelivering = false;
  }

  return {
    stopDelivery,

    async fetchMessages() {
      if (!isDelivering) return;
      // The server keeps unacknowledged messages, so the next call repeats a failed delivery.
      runningDelivery ??= deliverMessages()
        .catch(() => {})
        .finally(() => (runningDelivery = null));
      await runningDelivery;
    },

    async registerToken() {
      // The flag is set first, so a stopDelivery() during the request takes effect.
      isDelivering = true;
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
