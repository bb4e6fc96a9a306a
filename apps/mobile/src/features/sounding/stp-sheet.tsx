import type { SoundingIndices } from '@tornado/model/sounding';
import {
  formatStp,
  getStpTerms,
  STP_INGREDIENTS,
  type StpIngredient,
} from '@tornado/science/sounding/stp';
import { View } from 'react-native';

import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import { formatIngredients } from './ingredients';

const TERM_TEXTS: Record<StpIngredient, { name: string; rule: string }> = {
  mlcape: { name: 'Instability', rule: 'CAPE ÷ 1,500' },
  lclM: { name: 'Cloud base', rule: '(2,000 − LCL) ÷ 1,000, from 0 to 1' },
  srh01: { name: 'Low-level turning', rule: 'SRH 0–1 km ÷ 150, at least 0' },
  shear06Kt: {
    name: 'Deep shear',
    rule: 'Shear 0–6 km ÷ 20 m/s (38.9 kt), at most 1.5; 0 below 12.5 m/s (24.3 kt)',
  },
  mlcin: { name: 'Cap', rule: '(200 + CIN) ÷ 150, from 0 to 1' },
};

interface StpSheetProps {
  indices: SoundingIndices;
  isOpen: boolean;
  onClose: () => void;
}

export function StpSheet({ indices, ...sheetProps }: StpSheetProps) {
  const styles = useStyles();
  const terms = getStpTerms(indices);
  const ingredients = formatIngredients(indices, useFormat());
  return (
    <Sheet
      title={`STP ${formatStp(indices.stp)}`}
      subtitle="Significant tornado parameter: five terms multiplied"
      {...sheetProps}
    >
      {STP_INGREDIENTS.map((ingredient, index) => (
        <View key={ingredient} accessible style={styles.row}>
          <View style={styles.description}>
            <Text variant="bodyStrong">
              {TERM_TEXTS[ingredient].name}{' '}
              <Text color="muted">
                · {ingredients[ingredient].value} {ingredients[ingredient].unit}
              </Text>
            </Text>
            <Text variant="detail" color="muted">
              {TERM_TEXTS[ingredient].rule}
            </Text>
          </View>
          {index > 0 && <Text color="muted">×</Text>}
          <Text testID="stp-term" variant="heading" isTabular>
            {terms[ingredient].toFixed(2)}
          </Text>
        </View>
      ))}
      <Text variant="detail" color="muted" style={styles.note}>
        Most strong tornadoes have formed where STP was above 1, but it cannot say whether storms
        will form. This version lifts the lowest 100 hPa of air and uses fixed layers, so it differs
        from the Storm Prediction Center’s.
      </Text>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  description: { flex: 1 },
  note: { marginTop: SPACING.md },
}));
