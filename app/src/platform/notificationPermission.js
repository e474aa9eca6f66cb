import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { storage } from './storage.js';

const HAS_PROMPTED_KEY = 'platform:hasPromptedForNotifications';

const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android reports DENIED before the first prompt too.
  if (Platform.OS === 'android' && authorizationStatus === AuthorizationStatus.DENIED) {
    const hasPrompted = await storage.getItem(HAS_PROMPTED_KEY);
    return hasPrompted ? 'denied' : 'undetermined';
  }
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export async function requestPermission() {
  const { authorizationStatus } = await notifee.requestPermission();
  if (Platform.OS === 'android') {
    await storage.setItem(HAS_PROMPTED_KEY, 'true');
  }
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export function openSettings() {
  // openNotificationSettings does nothing on iOS.
  return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}
