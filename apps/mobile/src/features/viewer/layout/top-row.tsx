import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../ui/max-font-scale';
import { SPACING } from '../../../ui/tokens';
import { FloatingControl } from '../../map/floating-controls';

/** The row of pills at the top of the map, the 3D view and AR. */
export function TopRow({ title, banner }: { title: ReactNode; banner: ReactNode }) {
  return (
    <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
      <FloatingControl style={styles.row}>
        <View style={styles.title}>{title}</View>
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
  banner: { maxWidth: '52%' },
});
