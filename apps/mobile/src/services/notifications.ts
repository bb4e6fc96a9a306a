import { isWatch, warningEventSchema, type WarningEvent } from '@tornado/model/warning';
import { WARNING_EVENT_NAMES } from '@tornado/model/warning-names';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from './notification-service';

/**
 * Android reports `denied` before its first prompt too, so only `canAskAgain` tells them apart. Its
 * `granted` field, unlike `status`, ignores whether notifications are enabled.
 */
function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** One channel per event, with the id that the server sends, so that each can have its own sound. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const event of warningEventSchema.options) {
    await Notifications.setNotificationChannelAsync(event, {
      name: WARNING_EVENT_NAMES[event],
      importance: isWatch({ event }) ? DEFAULT : HIGH,
      enableVibrate: true,
    });
  }
}

async function getBlockedEvents(): Promise<WarningEvent[]> {
  if (Platform.OS !== 'android') return [];
  const blockedChannelIds = (await Notifications.getNotificationChannelsAsync())
    .filter(({ importance }) => importance === Notifications.AndroidImportance.NONE)
    .map(({ id }) => id);
  return warningEventSchema.options.filter((event) => blockedChannelIds.includes(event));
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    getBlockedEvents,
    async getPushToken() {
      await createAndroidChannels();
      return (await Notifications.getExpoPushTokenAsync()).data;
    },
    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null) => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
