import notifee, { AlarmType, AndroidStyle, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { getPermission, openSettings, requestPermission } from './notificationPermission.js';
import { onPress } from './notificationPresses.js';

const REMINDERS_CHANNEL_ID = 'reminders';
const UPDATES_CHANNEL_ID = 'updates';

// Android parses notification text as HTML.
function encodeText(text) {
  if (Platform.OS === 'ios') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function buildNotification({ id, title, body, eventId, timestamp = Date.now() }, channelId) {
  const encodedBody = encodeText(body);
  return {
    id,
    title: encodeText(title),
    body: encodedBody,
    // notifee throws for a null value in `data`.
    data: { timestamp: String(timestamp), ...(eventId && { eventId }) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // BIGTEXT shows a body of several lines. notifee throws for an empty `text`.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: encodedBody } }),
    },
    ios: { sound: 'default' },
  };
}

export const notifications = {
  getPermission,
  requestPermission,
  openSettings,
  onPress,

  async setChannelNames({ reminders, updates }) {
    await notifee.createChannels([
      { id: REMINDERS_CHANNEL_ID, name: reminders, sound: 'default' },
      { id: UPDATES_CHANNEL_ID, name: updates, sound: 'default' },
    ]);
  },

  async scheduleNotification(notification) {
    await notifee.createTriggerNotification(buildNotification(notification, REMINDERS_CHANNEL_ID), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.timestamp,
      // An exact alarm requires SCHEDULE_EXACT_ALARM, which Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  async displayNotification(notification) {
    await notifee.displayNotification(buildNotification(notification, UPDATES_CHANNEL_ID));
  },

  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduled: ids => notifee.cancelTriggerNotifications(ids),
  clearDisplayed: () => notifee.cancelDisplayedNotifications(),
};
