import type { InstallIdentity } from '@tornado/mobile/src/services/install';
import type { NotificationService } from '@tornado/mobile/src/services/notification-service';

import { createNotificationDisplay, type DisplayedMessage } from './notification-display';

const RETRY_DELAY_MS = 5000;

/** Receives from the local push service by long polling, so only while the app is running. */
export function createStandInNotifications(
  pushUrl: string,
  install: InstallIdentity,
): NotificationService {
  const { showMessage, ...service } = createNotificationDisplay();
  let isReceiving = false;

  async function receiveMessages(token: string): Promise<void> {
    try {
      const response = await fetch(`${pushUrl}/device-messages?token=${encodeURIComponent(token)}`);
      for (const message of (await response.json()) as DisplayedMessage[]) showMessage(message);
      void receiveMessages(token);
    } catch {
      setTimeout(() => void receiveMessages(token), RETRY_DELAY_MS);
    }
  }

  return {
    ...service,
    async getPushToken() {
      const installId = (await install.getHeaders())['x-install-id'];
      const token = `ExponentPushToken[stand-in-${installId.slice(0, 8)}]`;
      if (!isReceiving) void receiveMessages(token);
      isReceiving = true;
      return token;
    },
  };
}
