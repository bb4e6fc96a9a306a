import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import type { Figure } from './describe-event';

export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="title">
            {value}
            {unit ? (
              <Text variant="detail" color="muted" style={styles.unit}>{` ${unit}`}</Text>
            ) : null}
          </Text>
          <Text variant="detail" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
  unit: { letterSpacing: 0 },
});
