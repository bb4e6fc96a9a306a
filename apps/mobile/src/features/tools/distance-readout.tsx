import type { LatLon } from '@tornado/model/geo';
import { formatHeading } from '@tornado/science/compass';
import { getBearingDeg, getDistanceM } from '@tornado/science/geodesy';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { MARGIN, MAX_FONT_SCALE, SPACING } from '../../ui/tokens';
import { useViewerFormat, useViewerSession } from '../viewer/viewer-context';
import { useCrosshair } from './use-crosshair';

/** A shorter line rounds to zero, and its direction means nothing. */
const MIN_DISTANCE_M = 50;

export function DistanceReadout({ origin }: { origin: LatLon }) {
  const { viewerStore } = useViewerSession();
  const { formatDistance } = useViewerFormat();
  const { position } = useCrosshair();
  const distanceM = getDistanceM(origin, position);
  const hasMoved = distanceM >= MIN_DISTANCE_M;

  return (
    <View style={styles.row}>
      <View accessible testID="distance" style={styles.text}>
        <Text variant="heading" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {formatDistance(distanceM)}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {hasMoved
            ? formatHeading(getBearingDeg(origin, position))
            : 'Move or tap the map to measure'}
        </Text>
      </View>
      <Chip
        label="Start here"
        disabled={!hasMoved}
        onPress={() => viewerStore.setState({ tool: { kind: 'distance', origin: position } })}
      />
      <Chip label="Done" onPress={() => viewerStore.setState({ tool: null })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: MARGIN.map,
  },
  text: { flex: 1 },
});
