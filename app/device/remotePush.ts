/** Push through APNs and FCM, addressed by the native device token. */
import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import type { Push } from '../src/services/interfaces/push';
import {
  DEVICE_PLATFORM,
  getNotificationPermission,
  requestNotificationPermission,
  subscribeToNotifications,
} from './notifications';

export const remotePush: Push = {
  getPermission: getNotificationPermission,
  async register() {
    if (!(await requestNotificationPermission())) return null;
    return { platform: DEVICE_PLATFORM, token: String((await getDevicePushTokenAsync()).data) };
  },
  unregister: unregisterForNotificationsAsync,
  onReceive: subscribeToNotifications,
};
