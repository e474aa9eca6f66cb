import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { getPermission, openSettings, requestPermission } from './notificationPermission.js';
import { storage } from './storage.js';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  openNotificationSettings: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function mockAuthorizationStatus(statusName) {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

describe('notification permission on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (statusName, expectedPermission) => {
    mockAuthorizationStatus(statusName);

    expect(await getPermission()).toBe(expectedPermission);
  });

  it('returns the result of the prompt', async () => {
    mockAuthorizationStatus('AUTHORIZED');

    expect(await requestPermission()).toBe('granted');
  });

  it("opens the app's page in the system settings", async () => {
    await openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('notification permission on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockAuthorizationStatus('DENIED');
    await storage.clear();
  });

  it('maps DENIED to undetermined before the first prompt', async () => {
    expect(await getPermission()).toBe('undetermined');
  });

  it('maps DENIED to denied after a prompt', async () => {
    await requestPermission();

    expect(await getPermission()).toBe('denied');
  });

  it('maps AUTHORIZED to granted without a prompt, as on Android 12', async () => {
    mockAuthorizationStatus('AUTHORIZED');

    expect(await getPermission()).toBe('granted');
  });

  it('returns the result of the prompt', async () => {
    expect(await requestPermission()).toBe('denied');
  });

  it('records the prompt under a key with the platform: prefix', async () => {
    await requestPermission();

    expect(await storage.getAllKeys()).toEqual([expect.stringMatching(/^platform:/)]);
  });

  it("opens the app's notification settings", async () => {
    await openSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});
