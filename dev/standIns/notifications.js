import { createEmitter } from './createEmitter.js';
import { createFakePermission } from './permission.js';

const ANDROID_TRIGGER_LIMIT = 50;

export function createFakeNotifications(logCall) {
  const permission = createFakePermission();
  const presses = createEmitter();
  const scheduled = new Map();
  const displayed = [];
  const undeliveredPresses = [];
  const channelNames = {};

  function assertChannelsExist() {
    if (!channelNames.reminders) throw new Error('setChannelNames must precede a notification');
  }

  return {
    permission,
    scheduled,
    displayed,
    channelNames,
    /** Simulates a press. Without a subscriber, it is the press that launches the app. */
    pressNotification: ({ eventId }) =>
      presses.hasListeners() ? presses.emit(eventId) : undeliveredPresses.push(eventId),

    getPermission: permission.get,
    requestPermission: permission.request,
    openSettings: async () => logCall('notifications', 'open system settings'),
    setChannelNames: async names => Object.assign(channelNames, names),
    listScheduledIds: async () => [...scheduled.keys()],
    clearDisplayed: async () => displayed.splice(0),

    async scheduleNotification(notification) {
      const { id, title, timestamp } = notification;
      assertChannelsExist();
      if (timestamp <= Date.now())
        throw new Error(`timestamp must be in the future, received ${timestamp}`);
      if (!scheduled.has(id) && scheduled.size >= ANDROID_TRIGGER_LIMIT) {
        throw new Error(`at most ${ANDROID_TRIGGER_LIMIT} triggers can be pending`);
      }
      scheduled.set(id, notification);
      logCall('notifications', `schedule "${title}" at ${new Date(timestamp).toISOString()}`);
    },

    async cancelScheduled(ids) {
      for (const id of ids) {
        if (scheduled.has(id)) logCall('notifications', `cancel "${scheduled.get(id).title}"`);
        scheduled.delete(id);
      }
    },

    async displayNotification(notification) {
      assertChannelsExist();
      displayed.push(notification);
      logCall('notifications', `display "${notification.title}": ${notification.body}`);
    },

    onPress(listener) {
      undeliveredPresses.splice(0).forEach(eventId => listener(eventId));
      return presses.addListener(listener);
    },
  };
}
