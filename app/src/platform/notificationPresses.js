import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const listeners = new Set();
let pendingPress = null;
let lastPressKey = null;

function reportPress({ id, data }) {
  // Android reports the press that launches the app as an event and as the initial notification.
  // The app reuses notification ids, so `data.timestamp` is part of the key.
  const pressKey = `${id}:${data.timestamp}`;
  if (pressKey === lastPressKey) {
    return;
  }
  lastPressKey = pressKey;

  const eventId = data.eventId ?? null;
  if (listeners.size === 0) {
    pendingPress = { eventId };
  }
  listeners.forEach(listener => listener(eventId));
}

async function handleNotificationEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/** Call once at module scope: notifee drops an event that arrives without a handler. */
export async function registerNotificationHandlers() {
  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(handleNotificationEvent);

  // On iOS the press that launches the app always arrives as an event.
  if (Platform.OS === 'android') {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) {
      reportPress(initialPress.notification);
    }
  }
}

export function onPress(listener) {
  listeners.add(listener);
  if (pendingPress) {
    const { eventId } = pendingPress;
    pendingPress = null;
    listener(eventId);
  }
  return () => {
    listeners.delete(listener);
  };
}
