import { formatColor, sampleColorTable } from '@tornado/model/color-table';
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/text';
import { MARGIN, MAX_FONT_SCALE, SPACING } from '../../../ui/tokens';
import { createMeltingLayerQuery } from '../frames/scan-queries';
import { findCut } from '../frames/timeline';
import { useColorTable } from '../use-color-table';
import { useScanQuery } from '../use-scan-query';
import { useFrameState } from '../viewer-context';

const CLASSES_BY_HAZARD = Object.values(HYDROMETEOR_CLASSES).reverse();
const LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE.control } as const;

export function ClassLegend() {
  const colorTable = useColorTable('HCA');
  const frame = useFrameState((state) => state.picture?.frame);
  const cut = frame && findCut(frame);
  const { data: meltingLayer } = useScanQuery(
    (source, siteId, scan) => createMeltingLayerQuery(source, siteId, scan, cut?.cutIndex ?? 0),
    cut && 'HCA' in cut.sweepTimesMs ? frame.scan : undefined,
    { keepsPreviousValue: true },
  );
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      {CLASSES_BY_HAZARD.map(({ value, label }) => (
        <View key={value} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: formatColor(sampleColorTable(colorTable, value)) },
            ]}
          />
          <Text {...LABEL_PROPS} color="muted">
            {label}
          </Text>
        </View>
      ))}
      {meltingLayer?.source === 'climatology' && (
        <Text {...LABEL_PROPS} color="caution">
          Melting level assumed from the season: rain and snow may be confused.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: 2,
    paddingHorizontal: MARGIN.map,
    paddingTop: SPACING.xs,
    paddingBottom: 2,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
