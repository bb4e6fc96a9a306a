import { isCustomProduct, type Product } from '@tornado/model/product';
import { MAX_RADAR_RANGE_M } from '@tornado/model/patch-window';
import { getPaneProducts } from '@tornado/model/radar-view';
import { getBeamHeightM, getSlantRangeM } from '@tornado/science/beam-geometry';
import { formatAzimuth } from '@tornado/science/compass';
import { getBearingDeg, getDistanceM } from '@tornado/science/geodesy';
import { getStormRelativeVelocityMps } from '@tornado/science/storm-motion/storm-relative';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../ui/max-font-scale';
import { Text } from '../../ui/text';
import { MARGIN, SPACING } from '../../ui/tokens';
import { useStormMotion } from '../storm-motion/use-storm-motion';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useFrameState, useViewerFormat, useViewerState } from '../viewer/viewer-context';
import { formatReading, type ReadingText } from './reading-text';
import { useCrosshair } from './use-crosshair';
import { useGateReading, type InspectedPoint } from './use-gate-reading';

/** Every product's value under the crosshair, with the range and the height of the beam. */
export function InspectorReadout() {
  const { formatQuantityParts } = useViewerFormat();
  const site = useViewerState((state) => state.site);
  const isDealiased = useViewerState((state) => state.view.isDealiased);
  const elevationDeg = useFrameState((state) => state.picture?.patchesByPane[0]?.[0]?.elevationDeg);
  const { position, isMoving } = useCrosshair();
  const { isNarrow, hasSidePanel } = useViewerLayout();
  const hasFourColumns = isNarrow || hasSidePanel;

  const groundRangeM = getDistanceM(site, position);
  const point = { azimuthDeg: getBearingDeg(site, position), groundRangeM, isMoving };
  const hasBeam = elevationDeg !== undefined && groundRangeM <= MAX_RADAR_RANGE_M;
  const beamHeightM = hasBeam
    ? getBeamHeightM(getSlantRangeM(groundRangeM, elevationDeg), elevationDeg)
    : NaN;
  const range = formatQuantityParts('distance', groundRangeM);
  const rangeText = { ...range, unit: `${range.unit} at ${formatAzimuth(point.azimuthDeg)}` };
  const wideCells = (
    <>
      <ProductCell label="Class" product="HCA" point={point} isInline={hasFourColumns} />
      <Cell label="Range" text={rangeText} isInline={hasFourColumns} />
    </>
  );

  return (
    <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
      <CustomProductRows point={point} />
      <View role="group" aria-label="Inspector readings" style={styles.readout}>
        <View style={styles.columns}>
          <View style={styles.narrowColumn}>
            <ProductCell
              label={isDealiased ? 'Velocity' : 'Raw vel.'}
              product="VEL"
              point={point}
            />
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
          {!hasFourColumns && <View style={styles.wideColumn}>{wideCells}</View>}
        </View>
        {hasFourColumns && <View style={styles.lastRow}>{wideCells}</View>}
      </View>
    </MaxFontScaleContext>
  );
}

interface CellProps {
  label: string;
  text: ReadingText;
  isCompact?: boolean;
  /** Puts the label beside the value. */
  isInline?: boolean;
}

/** One row for each custom product in the panes, since their names are too long for a column. */
function CustomProductRows({ point }: { point: InspectedPoint }) {
  const products = useViewerState(
    useShallow(({ view }) => getPaneProducts(view).filter(isCustomProduct)),
  );
  return products.map((product, index) => (
    <View key={index} style={styles.customRow}>
      <ProductCell label={product.name} product={product} point={point} isInline />
    </View>
  ));
}

interface ProductCellProps extends Pick<CellProps, 'label' | 'isInline'> {
  product: Product;
  point: InspectedPoint;
}

function ProductCell({ product, point, ...cellProps }: ProductCellProps) {
  const text = formatReading(product, useGateReading(product, point), useViewerFormat());
  return <Cell {...cellProps} text={text} isCompact={product === 'HCA'} />;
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

function Cell({ label, text, isCompact, isInline }: CellProps) {
  const { value, unit, reason } = text;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${reason ?? `${value} ${unit ?? ''}`.trim()}`}
      style={isInline && styles.inlineCell}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant={isCompact || reason ? 'label' : 'bodyStrong'}
        color={reason ? 'muted' : 'text'}
        isTabular
        numberOfLines={1}
        style={styles.value}
      >
        {value}
        {unit ? (
          <Text variant="caption" color="muted">
            {` ${unit}`}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}

/** A column's flex is the width of its longest text on a 390-point phone. */
const styles = StyleSheet.create({
  readout: {
    paddingLeft: MARGIN.map,
    paddingTop: SPACING.xs,
  },
  customRow: { paddingHorizontal: MARGIN.map, paddingTop: SPACING.xs },
  columns: { flexDirection: 'row' },
  narrowColumn: { flex: 63, gap: SPACING.xxs },
  column: { flex: 80, gap: SPACING.xxs },
  wideColumn: { flex: 109, gap: SPACING.xxs },
  lastRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: MARGIN.map,
  },
  inlineCell: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  value: { lineHeight: 20 },
});
