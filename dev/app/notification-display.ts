import type { NotificationService } from '@tornado/mobile/src/services/notification-service';
import { createNotificationService } from '@tornado/mobile/src/services/notifications';
import { scheduleNotificationAsync } from 'expo-notifications';

export interface DisplayedMessage {
  title: string;
  body: string;
  channelId: string;
  data: Record<string, unknown>;
}

export interface NotificationDisplay extends Omit<NotificationService, 'getPushToken'> {
  showMessage: (message: DisplayedMessage) => void;
}

/** A phone shows each message as a local notification, so permissions and taps are the real ones. */
export function createNotificationDisplay(): NotificationDisplay {
  return {
    ...createNotificationService(),
    showMessage: ({ title, body, data, channelId }) =>
      void scheduleNotificationAsync({
        content: { title: `Stand-in: ${title}`, body, data },
        trigger: { channelId },
      }),
  };
}
