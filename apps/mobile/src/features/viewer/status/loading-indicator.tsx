import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/text';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { useIsAwaitingPicture } from './use-is-awaiting-picture';

/** Covers the centre of a map that has no picture yet, which would otherwise read as clear sky. */
export function LoadingIndicator() {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!useIsAwaitingPicture()) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.center]}>
      <View role="status" aria-live="polite" style={styles.pill}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="label">Loading radar…</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
