import { BASE_PRODUCTS, type BaseProduct } from '@tornado/model/formula/syntax';
import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { DENSE_MAX_FONT_SCALE } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { PRODUCT_INFO } from '../../viewer/products';

interface Key {
  label: string;
  /** Each defaults to `label`. */
  insertion?: string;
  spokenLabel?: string;
  unit?: string;
}

/** A formula means the same for everyone, so these ignore the user's choice of units. */
const INPUT_UNITS: Record<BaseProduct, string> = {
  REF: 'dBZ',
  VEL: 'm/s',
  SW: 'm/s',
  ZDR: 'dB',
  CC: '0–1',
  KDP: '°/km',
};
/** Six keys share a row, and a larger label would not fit on a small phone. */
const LABEL_PROPS = { maxFontSizeMultiplier: DENSE_MAX_FONT_SCALE, numberOfLines: 1 };

function createProductKey(product: BaseProduct): Key {
  const unit = INPUT_UNITS[product];
  return {
    label: product,
    unit,
    spokenLabel: `${product}, ${unit}, ${PRODUCT_INFO[product].name}`,
  };
}

function createOperatorKey(label: string, spokenLabel: string): Key {
  return { label, spokenLabel, insertion: ` ${label} ` };
}

function createFunctionKey(label: string): Key {
  return { label, insertion: `${label}(` };
}

function createDigitKeys(...digits: number[]): Key[] {
  return digits.map((digit) => ({ label: String(digit) }));
}

const UPPER_ROWS: Key[][] = [
  BASE_PRODUCTS.map(createProductKey),
  [
    ...createDigitKeys(7, 8, 9),
    createOperatorKey('÷', 'Divided by'),
    { label: '(', spokenLabel: 'Open bracket' },
    { label: ')', spokenLabel: 'Close bracket' },
  ],
  [
    ...createDigitKeys(4, 5, 6),
    createOperatorKey('×', 'Times'),
    createFunctionKey('min'),
    createFunctionKey('max'),
  ],
  [
    ...createDigitKeys(1, 2, 3),
    createOperatorKey('−', 'Minus'),
    createFunctionKey('abs'),
    { label: ',', insertion: ', ', spokenLabel: 'Comma' },
  ],
];
const POINT_KEY: Key = { label: '.', spokenLabel: 'Decimal point' };
const PLUS_KEY = createOperatorKey('+', 'Plus');

interface FormulaKeysProps {
  onInsert: (insertion: string) => void;
  onDelete: () => void;
}

/** Every token of the grammar, so that a formula can be written with the preview in sight. */
export function FormulaKeys({ onInsert, onDelete }: FormulaKeysProps) {
  const styles = useStyles();

  function renderKey({ label, insertion = label, spokenLabel, unit }: Key, isWide = false) {
    return (
      <View key={label} style={[styles.cell, isWide && styles.wideCell]}>
        <Touchable
          aria-label={spokenLabel}
          style={[
            styles.key,
            /[\d.]/.test(label) && styles.digitKey,
            unit !== undefined && styles.productKey,
          ]}
          onPress={() => onInsert(insertion)}
        >
          <Text
            {...LABEL_PROPS}
            variant={label.length > 1 ? 'bodyStrong' : 'heading'}
            color={unit ? 'accent' : 'text'}
          >
            {label}
          </Text>
          {unit !== undefined && (
            <Text {...LABEL_PROPS} variant="caption" color="muted">
              {unit}
            </Text>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <View role="group" aria-label="Formula keys" style={styles.keys}>
      {UPPER_ROWS.map((keys, index) => (
        <View key={index} style={styles.row}>
          {keys.map((key) => renderKey(key))}
        </View>
      ))}
      <View style={styles.row}>
        {renderKey({ label: '0' }, true)}
        {renderKey(POINT_KEY)}
        {renderKey(PLUS_KEY)}
        <View style={[styles.cell, styles.wideCell]}>
          <Touchable aria-label="Backspace" style={styles.key} onPress={onDelete}>
            <Icon icon={Delete} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keys: { gap: SPACING.xxs },
  row: { flexDirection: 'row' },
  cell: { width: `${100 / 6}%`, paddingHorizontal: SPACING.xxs / 2 },
  wideCell: { width: `${100 / 3}%` },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.control,
  },
  digitKey: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  productKey: { backgroundColor: colors.toggleOn },
}));
