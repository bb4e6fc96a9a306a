import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './tokens';

/** Labelled values that wrap in a row, by label. An empty value is left out. */
export function FactList({ facts }: { facts: Record<string, string | null> }) {
  return (
    <View style={styles.list}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.md },
  fact: { flexGrow: 1, maxWidth: '100%' },
});
