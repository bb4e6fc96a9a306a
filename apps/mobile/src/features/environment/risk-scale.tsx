import type { OutlookProduct } from '@tornado/model/outlook';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MAX_FONT_SCALE } from '../../ui/tokens';
import { RISK_LEVELS } from './outlook-levels';

export function RiskScale({ kind }: Pick<OutlookProduct, 'kind'>) {
  const themeName = useTheme().name;
  return (
    <View aria-hidden style={styles.scale}>
      {RISK_LEVELS[kind].map(({ name, colors }) => (
        <View key={name} style={styles.level}>
          <View style={[styles.bar, { backgroundColor: colors[themeName] }]} />
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 1 },
  level: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { height: 5, alignSelf: 'stretch' },
});
