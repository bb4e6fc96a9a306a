import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './list-row';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 140 } as const;

interface ToggleRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose touch target is the whole row. */
export function ToggleRow({ isOn, onChange, ...props }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      {...props}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, THUMB_TRANSITION]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.muted,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: THUMB_TRAVEL }] },
}));
