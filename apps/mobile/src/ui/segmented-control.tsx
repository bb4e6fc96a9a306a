import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** `undefined` selects no segment. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'page' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE.control}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xxs },
  segment: {
    minHeight: SIZE.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.text },
  label: { textAlign: 'center' },
}));
