import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Section } from '../../../ui/section';
import { createThemedStyles } from '../../../ui/theme';
import { MARGIN, SPACING } from '../../../ui/tokens';
import { Legend } from '../controls/legend';
import { ProductChip, ProductOptions } from '../controls/product-picker';
import { TiltChip, TiltOptions } from '../controls/tilt-picker';
import type { PanelProps } from './dock';
import { useBottomInset } from './use-bottom-inset';

const PANEL_WIDTH = 340;
/** A phone in landscape is shorter, and has room for only a few rows of a picker. */
const MIN_OPEN_PICKERS_HEIGHT = 500;

/** The controls beside the map on a wide screen, with the pickers laid open if they fit. */
export function SidePanel({ readouts, chips, playback }: PanelProps) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const hasOpenPickers = useWindowDimensions().height >= MIN_OPEN_PICKERS_HEIGHT;
  const safeAreaStyle = {
    width: PANEL_WIDTH + right,
    paddingTop: top,
    paddingRight: right,
    paddingBottom: useBottomInset(),
  };

  return (
    <View style={[styles.panel, safeAreaStyle]}>
      {hasOpenPickers ? (
        <ScrollView contentContainerStyle={styles.pickers}>
          <Section title="Product">
            <ProductOptions paneIndex={0} />
          </Section>
          <Section title="Tilt">
            <TiltOptions />
          </Section>
        </ScrollView>
      ) : (
        <View style={[styles.chips, styles.pickerChips]}>
          <ProductChip />
          <TiltChip />
        </View>
      )}
      <Legend />
      {readouts}
      <View style={styles.chips}>{chips}</View>
      {playback}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderLeftWidth: 1, borderLeftColor: colors.line, backgroundColor: colors.surface },
  pickers: { gap: SPACING.lg, padding: MARGIN.page },
  pickerChips: { flex: 1, flexWrap: 'nowrap', alignItems: 'flex-start', paddingTop: SPACING.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    paddingHorizontal: MARGIN.map,
  },
}));
