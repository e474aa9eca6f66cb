import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifications } from './notifications.js';

jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: {},
  TriggerType: { TIMESTAMP: 0 },
  createChannels: jest.fn(),
  createTriggerNotification: jest.fn(),
  cancelTriggerNotifications: jest.fn(),
  displayNotification: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const MESSAGE = { id: 'message-1', title: 'Round 1', body: 'Tomorrow', eventId: 'event-1' };
const REMINDER = { ...MESSAGE, id: 'reminder-1', timestamp: Date.parse('2027-06-11T06:00:00Z') };
const MARKUP_TEXT = '<b>R&D</b>\n"Cup"';

async function displayMessage(overrides) {
  await notifications.displayNotification({ ...MESSAGE, ...overrides });
  return notifee.displayNotification.mock.lastCall[0];
}

async function scheduleReminder() {
  await notifications.scheduleNotification(REMINDER);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe.each([
  ['ios', MARKUP_TEXT],
  ['android', '&lt;b&gt;R&amp;D&lt;/b&gt;<br>"Cup"'],
])('notifications on %s', (platform, expectedText) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('encodes text so that the system shows it literally', async () => {
    const notification = await displayMessage({ title: MARKUP_TEXT, body: MARKUP_TEXT });

    expect(notification).toMatchObject({ title: expectedText, body: expectedText });
  });

  it('schedules a reminder with its id and eventId', async () => {
    const { notification } = await scheduleReminder();

    expect(notification).toMatchObject({ id: 'reminder-1', data: { eventId: 'event-1' } });
  });

  it('uses an inexact timestamp trigger', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it("converts notifee's synchronous validation error to a rejection", async () => {
    notifee.createTriggerNotification.mockImplementation(() => {
      throw new Error("'trigger.timestamp' date must be in the future.");
    });

    await expect(notifications.scheduleNotification(REMINDER)).rejects.toThrow('in the future');
  });

  it('omits the null eventId of a summary notification', async () => {
    const { data } = await displayMessage({ eventId: null });

    expect(data).toStrictEqual({ timestamp: expect.any(String) });
  });

  it('cancels only the given triggers', async () => {
    await notifications.cancelScheduled(['reminder-1']);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['reminder-1']);
  });
});

describe('notifications, Android only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('posts reminders and messages to the channels with the given names', async () => {
    await notifications.setChannelNames({ reminders: 'Priminimai', updates: 'Naujienos' });
    const { notification: reminder } = await scheduleReminder();
    const message = await displayMessage();

    expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
      { id: reminder.android.channelId, name: 'Priminimai' },
      { id: message.android.channelId, name: 'Naujienos' },
    ]);
  });

  it('opens the app on a press', async () => {
    const { android } = await displayMessage();

    expect(android.pressAction).toEqual({ id: 'default' });
  });

  it('encodes the expanded body', async () => {
    const { android } = await displayMessage({ body: 'R&D' });

    expect(android.style.text).toBe('R&amp;D');
  });

  it('omits the expanded style for an empty body', async () => {
    const { android } = await displayMessage({ body: '' });

    expect(android).not.toHaveProperty('style');
  });
});
