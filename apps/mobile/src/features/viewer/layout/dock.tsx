import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../ui/max-font-scale';
import { createThemedStyles } from '../../../ui/theme';
import { MARGIN, SPACING } from '../../../ui/tokens';
import { Legend } from '../controls/legend';
import { ProductChip } from '../controls/product-picker';
import { TiltChip } from '../controls/tilt-picker';
import { useBottomInset } from './use-bottom-inset';

export interface PanelProps {
  readouts: ReactNode;
  chips: ReactNode;
  playback: ReactNode;
}

/** The controls under the map on a phone. */
export function Dock({ readouts, chips, playback }: PanelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.dock, { paddingBottom: useBottomInset() }]}>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <Legend />
        {readouts}
        <View style={styles.chips}>
          <ProductChip />
          <TiltChip />
          {chips}
        </View>
        {playback}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: { backgroundColor: colors.surface },
  chips: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: MARGIN.map },
}));
