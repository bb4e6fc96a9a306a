import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { MARGIN, RADIUS, SPACING } from '../../../ui/tokens';
import { useViewerLayout } from '../../viewer/layout/use-viewer-layout';
import { useViewerFormat, useViewerState } from '../../viewer/viewer-context';
import { getSectionLineAt } from '../grid-view';
import { useVolumePicture } from '../storm-3d-context';
import { CrossSectionPanel } from './cross-section-panel';
import { ShellLegend } from './shell-legend';
import { StormControls } from './storm-controls';

const SIDE_PANEL_WIDTH = { regular: 390, narrow: 360 };

/** The controls under the storm, or beside it on a wide screen. */
export function StormDock({ playback }: { playback: ReactNode }) {
  const styles = useStyles();
  const format = useViewerFormat();
  const { has3dSidePanel, isNarrow } = useViewerLayout();
  const { top, right, bottom } = useSafeAreaInsets();
  const view = useViewerState((state) => state.view.gridView);
  const picture = useVolumePicture();
  const sectionLine = view && picture && getSectionLineAt(view, picture.reflectivity.timeMs);
  const colorProduct = picture?.colorGrid?.product;
  const panelWidth = isNarrow ? SIDE_PANEL_WIDTH.narrow : SIDE_PANEL_WIDTH.regular;
  const sidePanelStyle = { width: panelWidth + right, paddingTop: top, paddingRight: right };

  return (
    <View
      style={[
        styles.panel,
        has3dSidePanel ? sidePanelStyle : styles.dock,
        { paddingBottom: bottom },
      ]}
    >
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {sectionLine && (
            <CrossSectionPanel picture={picture} product={view.sectionProduct} line={sectionLine} />
          )}
          {colorProduct && (
            <View style={styles.legend}>
              <Text variant="detail" color="muted">
                {colorProduct === 'CC'
                  ? 'Low correlation: possible debris, or hail'
                  : `Toward (−) and away from the radar, in ${format.getUnit('velocity').symbol}`}
              </Text>
              <ShellLegend product={colorProduct} />
            </View>
          )}
          <StormControls />
        </ScrollView>
        {playback}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.surface },
  dock: {
    maxHeight: '52%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  content: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: MARGIN.map },
  legend: { gap: SPACING.xs },
}));
