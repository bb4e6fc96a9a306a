import type { Product } from '@tornado/model/product';
import { MAX_RADAR_RANGE_M } from '@tornado/model/patch-window';
import { getBeamHeightM, getSlantRangeM } from '@tornado/science/beam-geometry';
import { formatAzimuth } from '@tornado/science/compass';
import { getBearingDeg, getDistanceM } from '@tornado/science/geodesy';
import { getStormRelativeVelocityMps } from '@tornado/science/storm-motion/storm-relative';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../ui/text';
import { MARGIN, MAX_FONT_SCALE, SPACING } from '../../ui/tokens';
import { useStormMotion } from '../storm-motion/use-storm-motion';
import { useFrameState, useViewerFormat, useViewerState } from '../viewer/viewer-context';
import { formatReading, type ReadingText } from './reading-text';
import { useCrosshair } from './use-crosshair';
import { useGateReading, type InspectedPoint } from './use-gate-reading';

/** What the columns need at the default text size. With less room they scroll sideways. */
const MIN_WIDTH = 390;

/** Every product's value under the crosshair, with the range and the height of the beam. */
export function InspectorReadout() {
  const { formatQuantityParts } = useViewerFormat();
  const site = useViewerState((state) => state.site);
  const isDealiased = useViewerState((state) => state.view.isDealiased);
  const elevationDeg = useFrameState((state) => state.picture?.patchesByPane[0]?.[0]?.elevationDeg);
  const { position, isMoving } = useCrosshair();
  const minWidth = MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.control);

  const groundRangeM = getDistanceM(site, position);
  const point = { azimuthDeg: getBearingDeg(site, position), groundRangeM, isMoving };
  const hasBeam = elevationDeg !== undefined && groundRangeM <= MAX_RADAR_RANGE_M;
  const beamHeightM = hasBeam
    ? getBeamHeightM(getSlantRangeM(groundRangeM, elevationDeg), elevationDeg)
    : NaN;
  const range = formatQuantityParts('distance', groundRangeM);

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Inspector readings"
      alwaysBounceHorizontal={false}
      style={styles.scroller}
      contentContainerStyle={[styles.readout, { minWidth }]}
    >
      <View style={styles.narrowColumn}>
        <ProductCell label={isDealiased ? 'Velocity' : 'Raw vel.'} product="VEL" point={point} />
        <ProductCell label="Width" product="SW" point={point} />
      </View>
      <View style={styles.narrowColumn}>
        <StormRelativeCell point={point} />
        <ProductCell label="ZDR" product="ZDR" point={point} />
      </View>
      <View style={styles.narrowColumn}>
        <ProductCell label="CC" product="CC" point={point} />
        <ProductCell label="KDP" product="KDP" point={point} />
      </View>
      <View style={styles.column}>
        <ProductCell label="Reflectivity" product="REF" point={point} />
        <Cell label="Beam height" text={formatQuantityParts('height', beamHeightM)} />
      </View>
      <View style={styles.wideColumn}>
        <ProductCell label="Class" product="HCA" point={point} />
        <Cell
          label="Range"
          text={{ ...range, unit: `${range.unit} at ${formatAzimuth(point.azimuthDeg)}` }}
        />
      </View>
    </ScrollView>
  );
}

function ProductCell(props: { label: string; product: Product; point: InspectedPoint }) {
  const { label, product, point } = props;
  const text = formatReading(product, useGateReading(product, point), useViewerFormat());
  return <Cell label={label} text={text} isCompact={product === 'HCA'} />;
}

function StormRelativeCell({ point }: { point: InspectedPoint }) {
  const format = useViewerFormat();
  const velocity = useGateReading('SRV', point);
  const { motion, source } = useStormMotion();

  const getReading = () => {
    if (typeof velocity === 'string') return velocity;
    if (!motion) return source === 'unknown' ? 'absent' : source;
    const value = getStormRelativeVelocityMps(velocity.value, velocity.azimuthDeg, motion);
    return { ...velocity, value };
  };
  return <Cell label="Storm-rel." text={formatReading('SRV', getReading(), format)} />;
}

function Cell({
  label,
  text,
  isCompact,
}: {
  label: string;
  text: ReadingText;
  isCompact?: boolean;
}) {
  const { value, unit, reason } = text;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${reason ?? `${value} ${unit ?? ''}`.trim()}`}
    >
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {label}
      </Text>
      <Text
        variant={isCompact || reason ? 'label' : 'bodyStrong'}
        color={reason ? 'muted' : 'text'}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.value}
      >
        {value}
        {unit ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {` ${unit}`}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}

/** A column's flex is the width of its longest text on a 390-point phone. */
const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  readout: { flexGrow: 1, paddingLeft: MARGIN.map, paddingTop: SPACING.xs },
  narrowColumn: { flex: 63, gap: SPACING.xxs },
  column: { flex: 80, gap: SPACING.xxs },
  wideColumn: { flex: 109, gap: SPACING.xxs },
  value: { lineHeight: 20 },
});
