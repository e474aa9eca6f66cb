import { createEmitter } from './createEmitter.js';

/** A PushGateway without a server. `sendMessages` delivers a batch to a registered device. */
export function createFakePushGateway(logCall) {
  const batches = createEmitter();

  const gateway = {
    isRegistered: false,
    isRefusing: false,

    async sendMessages(messages) {
      messages.forEach(({ title }) => logCall('push', `send "${title}"`));
      if (gateway.isRegistered) await batches.emit(messages);
    },

    onMessage: batches.addListener,
    // sendMessages delivers at once, so nothing is ever pending.
    fetchMessages: async () => {},
    unregister: async () => gateway.stopDelivery(),

    async registerToken() {
      if (gateway.isRefusing) throw new Error('push registration was refused');
      gateway.isRegistered = true;
    },

    stopDelivery() {
      gateway.isRegistered = false;
    },
  };
  return gateway;
}
