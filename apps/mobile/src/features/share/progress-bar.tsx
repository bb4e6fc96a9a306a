import { View } from 'react-native';

import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <Text variant="detail" color="muted" isTabular>{`${label} · ${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: SPACING.xs },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
