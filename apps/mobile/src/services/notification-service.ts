import type { WarningEvent } from '@tornado/model/warning';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  /** The events whose Android channel is turned off, which the permission does not reflect. */
  getBlockedEvents(): Promise<WarningEvent[]>;
  /** An Expo push token. It needs the network. */
  getPushToken(): Promise<string>;
  /**
   * Calls `listener` with the data of each tapped notification, including one that launched the
   * app. Returns an unsubscribe function.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
