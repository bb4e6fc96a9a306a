import { RING_COLORS, type ColumnRing } from '@tornado/render/volume/rotation-column';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useViewerFormat, useViewerState } from '../../viewer/viewer-context';
import type { StormScene } from '../scene/storm-scene';
import { useVolumePicture } from '../storm-3d-context';
import { OVERLAY_TEXT_PROPS } from './overlay-text';

const EMPTY_MESSAGES = {
  loading: 'Looking for rotation…',
  loaded: 'No rotation detected here',
  failed: 'Rotation didn’t load',
  unavailable: 'No velocity data in this scan',
};
const RING_LEGEND = [
  { label: 'TVS level', color: RING_COLORS.tvs },
  { label: 'Meso level', color: RING_COLORS.meso },
];
/** In less space the legend would wrap and cover the storm. */
const MIN_LEGEND_WIDTH = 180;

interface RingReadoutProps {
  scene: StormScene;
  onSelectRing: (ring: ColumnRing | undefined) => void;
}

/** The selected ring, or else the main column's strongest. A tap selects the next ring up. */
export function RingReadout({ scene: { columns, selectedRing }, onSelectRing }: RingReadoutProps) {
  const styles = useStyles();
  const format = useViewerFormat();
  const rotationStatus = useVolumePicture()?.rotationStatus ?? 'loading';
  const showsRotation = useViewerState((state) => state.view.gridView?.showsRotation);
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const column = columns.find((rings) => !selectedRing || rings.includes(selectedRing));
  if (!showsRotation) return null;
  if (!column) return <Text {...OVERLAY_TEXT_PROPS}>{EMPTY_MESSAGES[rotationStatus]}</Text>;

  const ring =
    selectedRing ??
    column.reduce((strongest, other) =>
      other.deltaVMps > strongest.deltaVMps ? other : strongest,
    );
  const hasLegend = availableWidth >= MIN_LEGEND_WIDTH * Math.min(fontScale, DENSE_MAX_FONT_SCALE);
  const ringIndex = column.indexOf(ring);
  const deltaV = format.formatVelocity(ring.deltaVMps);
  const height = format.formatBeamHeight(ring.center.heightM);
  return (
    <View
      style={styles.space}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.readout}>
        <Touchable
          aria-label={`Ring ${ringIndex + 1} of ${column.length}: ${deltaV} ΔV at ${height}. Next ring`}
          style={hasLegend && styles.targetUnderLegend}
          onPress={() =>
            onSelectRing(selectedRing ? column[(ringIndex + 1) % column.length] : ring)
          }
        >
          <View style={styles.reading}>
            <Text variant="title" isTabular>
              {deltaV}
            </Text>
            <Text variant="detail" color="muted">
              ΔV at {height}
            </Text>
          </View>
        </Touchable>
        <View style={[styles.legend, !hasLegend && styles.hidden]}>
          {RING_LEGEND.map(({ label, color }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.ring, { borderColor: color }]} />
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: {
    flexShrink: 1,
    gap: 2,
    padding: SPACING.xxs,
    borderRadius: SPACING.sm,
    backgroundColor: `${colors.surface}B3`,
  },
  space: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  targetUnderLegend: { paddingBottom: 18, marginBottom: -18 },
  hidden: { display: 'none' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, pointerEvents: 'none' },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  ring: { width: 16, height: 8, borderWidth: 1.25, borderRadius: RADIUS.pill },
}));
