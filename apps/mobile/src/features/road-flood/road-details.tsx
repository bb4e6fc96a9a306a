import type { RoadStretch } from '@tornado/render/flood/road-risk';
import { StyleSheet, View } from 'react-native';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useViewerFormat } from '../viewer/viewer-context';
import { EXPIRY_CHECK_INTERVAL_MS } from '../warnings/use-map-time';
import { LevelSwatch } from './flood-swatch';
import { LEVEL_NAMES, listReasons } from './flood-text';

/** The level of one stretch of road, and the reasons for it. */
export function RoadDetails({ stretch }: { stretch: RoadStretch }) {
  const format = useViewerFormat();
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  return (
    <View style={styles.details}>
      <View style={styles.level}>
        <LevelSwatch level={stretch.level} />
        <Text variant="heading" style={styles.levelText}>
          {LEVEL_NAMES[stretch.level]} estimated flood risk
        </Text>
      </View>
      {listReasons(stretch, nowMs, format).map(({ title, detail }) => (
        <View key={title} accessible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  level: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  levelText: { flexShrink: 1 },
});
