/** Expo's push service does not reach browsers, so the capability is absent. */
export function createNotificationService(): undefined {
  return undefined;
}
