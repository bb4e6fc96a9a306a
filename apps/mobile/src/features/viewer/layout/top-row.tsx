import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../ui/max-font-scale';
import { SPACING } from '../../../ui/tokens';
import { FloatingControl } from '../../map/floating-controls';

/** A button and two pills leave almost no room to grow. */
const MAX_FONT_SCALE_WITH_BUTTON = 1.1;

interface TopRowProps {
  /** A round button that leaves the view. */
  button?: ReactNode;
  title: ReactNode;
  banner: ReactNode;
}

/** The row of pills at the top of the map, the 3D view and AR. */
export function TopRow({ button, title, banner }: TopRowProps) {
  return (
    <MaxFontScaleContext value={button ? MAX_FONT_SCALE_WITH_BUTTON : DENSE_MAX_FONT_SCALE}>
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
