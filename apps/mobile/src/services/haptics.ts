import * as ExpoHaptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export interface Haptics {
  playFeedback(type: keyof typeof FEEDBACK_PLAYERS): void;
}

export const haptics: Haptics | undefined = {
  playFeedback(type) {
    // Feedback is optional, so a device without a vibrator is not an error.
    FEEDBACK_PLAYERS[type]().catch(() => undefined);
  },
};
