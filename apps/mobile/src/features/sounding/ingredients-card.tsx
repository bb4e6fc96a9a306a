import type { SoundingIndices } from '@tornado/model/sounding';
import { formatStp } from '@tornado/science/sounding/stp';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFormat } from '../settings/use-format';
import { IngredientValue } from './ingredient-value';
import { formatIngredients } from './ingredients';
import { StpSheet } from './stp-sheet';
import { useChartTheme } from './use-chart-picture';

export function IngredientsCard({ indices }: { indices: SoundingIndices }) {
  const styles = useStyles();
  const { layers: layerColors } = useChartTheme();
  const ingredients = Object.values(formatIngredients(indices, useFormat()));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stpText = formatStp(indices.stp);

  return (
    <Card variant="rows" style={styles.card}>
      <Touchable
        aria-label={`STP ${stpText}`}
        accessibilityHint="Shows its five terms"
        style={styles.stpRow}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="label">STP</Text>
        <Icon icon={Info} color="accent" size={14} />
        <Text variant="display" isTabular style={styles.value}>
          {stpText}
        </Text>
      </Touchable>
      {ingredients.map(({ label, value, unit, layerTopKm }) => (
        <View key={label} testID="ingredient" accessible style={styles.row}>
          <Text
            variant="caption"
            color="muted"
            style={layerTopKm && { color: layerColors[layerTopKm] }}
          >
            {label}
          </Text>
          <IngredientValue variant="label" value={value} unit={unit} style={styles.value} />
        </View>
      ))}
      <StpSheet indices={indices} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
  stpRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  row: {
    minHeight: 33,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  value: { flexGrow: 1, textAlign: 'right' },
}));
