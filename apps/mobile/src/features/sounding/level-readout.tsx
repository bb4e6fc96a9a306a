import type { SoundingLevel } from '@tornado/model/sounding';

import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { LevelRow } from './level-row';

interface LevelReadoutProps {
  level: SoundingLevel;
  groundM: number;
  /** The edge of the chart that it covers. */
  edge: 'top' | 'bottom';
  onClose: () => void;
}

/** The values of the level under the skew-T's cursor. */
export function LevelReadout({ edge, onClose, ...rowProps }: LevelReadoutProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint="Hides these values"
      style={[styles.readout, { [edge]: 0 }]}
      onPress={onClose}
    >
      <LevelRow {...rowProps} isHeader />
      <LevelRow {...rowProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: SPACING.xxs,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.control,
  },
}));
