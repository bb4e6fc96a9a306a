import type { OutbreakEvent } from '@tornado/model/historic-event';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { getIntensityColors } from '../archive/intensity-colors';

const LABEL_WIDTH = 28;
const OUTBREAK_RULE =
  'We count an outbreak as ten or more tornadoes rated 2 or higher, in a run with no gap of over six hours between those rated 1 or higher.';

export function RatingChart({ event }: { event: OutbreakEvent }) {
  const theme = useTheme();
  const labelStyle = {
    minWidth: LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.content),
  };
  const maxCount = Math.max(...event.countsByMagnitude);
  const rows = event.countsByMagnitude.map((count, magnitude) => (
    <View key={magnitude} accessible style={styles.row}>
      <Text variant="label" style={labelStyle}>
        {event.rating.slice(0, -1) + magnitude}
      </Text>
      <View style={styles.lane}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * count) / maxCount}%`,
              backgroundColor: getIntensityColors(magnitude)[theme.name],
            },
          ]}
        />
      </View>
      <Text variant="detail" isTabular style={[labelStyle, styles.count]}>
        {count}
      </Text>
    </View>
  ));
  return (
    <Card>
      <Section title="Tornadoes by rating" footnote={OUTBREAK_RULE}>
        {rows.reverse()}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { textAlign: 'right' },
  lane: { flex: 1 },
  bar: { height: 10, borderRadius: RADIUS.pill },
});
