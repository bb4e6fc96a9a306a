import type { SoundingIndices } from '@tornado/model/sounding';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { describeConditions, DISCLAIMER } from './readout-text';
import { useChartTheme } from './use-chart-picture';

export function ReadoutCard({ indices }: { indices: SoundingIndices }) {
  const styles = useStyles();
  const theme = useChartTheme();
  const { rating, title, explanation } = describeConditions(indices);
  // The lowest rating is grey, because green would read as safe.
  const meter = {
    unfavourable: { barCount: 1, color: theme.mutedText },
    marginal: { barCount: 2, color: theme.layers[3] },
    supportive: { barCount: 3, color: theme.cape },
  }[rating];

  return (
    <Card testID="sounding-readout" style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.meter}>
          {[0, 1, 2].map((index) => (
            <View
              key={index}
              style={[styles.bar, index < meter.barCount && { backgroundColor: meter.color }]}
            />
          ))}
        </View>
      </View>
      <Text variant="detail" color="muted">
        {explanation} <Text variant="detail">{DISCLAIMER}</Text>
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.md, gap: SPACING.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xxs },
  title: { flexGrow: 1 },
  meter: { flexDirection: 'row', gap: 3 },
  bar: { width: 22, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.line },
}));
