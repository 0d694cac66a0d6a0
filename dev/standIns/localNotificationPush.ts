/** Push on a phone without APNs or FCM: each relayed message is scheduled as a local notification. */
import {
  ANDROID_CHANNEL_ID,
  DEVICE_PLATFORM,
  getNotificationPermission,
  requestNotificationPermission,
  subscribeToNotifications,
} from '@runback/app/device/notifications';
import type { Push } from '@runback/app/src/services/interfaces/push';
import { randomUUID } from 'expo-crypto';
import { SchedulableTriggerInputTypes, scheduleNotificationAsync } from 'expo-notifications';
import { createPushRelayClient, type RelayedPush } from './pushRelayClient';

function scheduleLocalNotification({ title, body, link }: RelayedPush): void {
  void scheduleNotificationAsync({
    content: { title, body, data: { link } },
    trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: 1, channelId: ANDROID_CHANNEL_ID },
  });
}

export function createLocalNotificationPush(apiUrl: string): Push {
  const relay = createPushRelayClient(apiUrl, randomUUID(), scheduleLocalNotification);
  return {
    getPermission: getNotificationPermission,
    register: async () =>
      (await requestNotificationPermission())
        ? { platform: DEVICE_PLATFORM, token: relay.startPolling() }
        : null,
    unregister: () => Promise.resolve(relay.stopPolling()),
    onReceive: subscribeToNotifications,
  };
}
