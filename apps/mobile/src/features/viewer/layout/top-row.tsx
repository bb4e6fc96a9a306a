import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../../../ui/max-font-scale';
import { SPACING } from '../../../ui/tokens';
import { FloatingControl } from '../../map/floating-controls';

/** Above these scales, "Tornado Emergency" wraps on a 360-point phone. */
const MAX_FONT_SCALES = { withButton: 1.1, withoutButton: 1.15 };

interface TopRowProps {
  /** A round button that leaves the view. */
  button?: ReactNode;
  title: ReactNode;
  banner: ReactNode;
}

/** The row of pills at the top of the map, the 3D view and AR. */
export function TopRow({ button, title, banner }: TopRowProps) {
  return (
    <MaxFontScaleContext
      value={button ? MAX_FONT_SCALES.withButton : MAX_FONT_SCALES.withoutButton}
    >
      <FloatingControl style={styles.row}>
        <View style={styles.title}>
          {button}
          {title}
        </View>
        <View style={styles.banner}>{banner}</View>
      </FloatingControl>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  // It does not shrink, so a long title is truncated before the warning wraps.
  banner: { maxWidth: '54%' },
});
