import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../ui/max-font-scale';
import { Section } from '../../../ui/section';
import { createThemedStyles } from '../../../ui/theme';
import { MARGIN, SPACING } from '../../../ui/tokens';
import { Legend } from '../controls/legend';
import { ProductOptions } from '../controls/product-picker';
import { TiltOptions } from '../controls/tilt-picker';
import { ActionStack, type ViewerAction } from './action-stack';
import { Dock, type PanelProps } from './dock';
import { useBottomInset } from './use-bottom-inset';
import { useViewerLayout } from './use-viewer-layout';

const PANEL_WIDTH = 360;

/**
 * The controls beside the map on a wide screen. A tablet has the pickers laid open. A phone in
 * landscape has the dock, under the `actions` that its map has no room for.
 */
export function SidePanel({ actions, ...props }: PanelProps & { actions: ViewerAction[] }) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const { isShort } = useViewerLayout();
  return (
    <View
      style={[styles.panel, { width: PANEL_WIDTH + right, paddingTop: top, paddingRight: right }]}
    >
      {isShort ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.shortContent}>
          <View style={styles.actions}>
            <ActionStack actions={actions} isHorizontal />
          </View>
          <Dock {...props} />
        </ScrollView>
      ) : (
        <TabletControls {...props} />
      )}
    </View>
  );
}

function TabletControls({ readouts, chips, playback }: PanelProps) {
  const styles = useStyles();
  return (
    <>
      <ScrollView contentContainerStyle={styles.pickers}>
        <Section title="Product">
          <ProductOptions paneIndex={0} />
        </Section>
        <Section title="Tilt">
          <TiltOptions />
        </Section>
      </ScrollView>
      <View style={{ paddingBottom: useBottomInset() }}>
        <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
          <Legend />
          {readouts}
          <View style={styles.chips}>{chips}</View>
          {playback}
        </MaxFontScaleContext>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderLeftWidth: 1, borderLeftColor: colors.line, backgroundColor: colors.surface },
  shortContent: { flexGrow: 1, justifyContent: 'space-between' },
  actions: { paddingHorizontal: MARGIN.map, paddingVertical: SPACING.sm },
  pickers: { gap: SPACING.lg, padding: MARGIN.page },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    paddingHorizontal: MARGIN.map,
  },
}));
