/** Notification permission and events, for both remote and local notifications. */
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushEvent, PushPermission } from '../src/services/interfaces/push';

/** Equals `defaultChannel` in app.json. */
export const ANDROID_CHANNEL_ID = 'default';

export const DEVICE_PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

function toPushPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report `granted` with a denied `status` when notifications are off in the settings.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function getNotificationPermission(): Promise<PushPermission> {
  return toPushPermission(await Notifications.getPermissionsAsync());
}

/** Resolves with whether the permission is granted. */
export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 and later show no permission prompt until a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('activity.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return toPushPermission(await Notifications.requestPermissionsAsync()) === 'granted';
}

/** Calls `handler` for each notification that is received or tapped. Returns the unsubscribe function. */
export function subscribeToNotifications(handler: (event: PushEvent) => void): () => void {
  function emitEvent({ request }: Notifications.Notification, wasTapped: boolean): void {
    const link = request.content.data?.link;
    if (typeof link === 'string') handler({ link, wasTapped });
  }

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    emitEvent(notification, true);
  }

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => emitEvent(notification, false)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
