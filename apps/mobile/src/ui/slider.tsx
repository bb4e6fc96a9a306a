import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { SIZE } from './tokens';

interface SliderProps {
  label: string;
  /** The value with its unit, for example "10 dBZ". */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, valueText, value, minimum, maximum, step, onChange }: SliderProps) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.labelLine}>
        <Text variant="detail" color="muted">
          {label}
        </Text>
        <Text variant="label" isTabular>
          {valueText}
        </Text>
      </View>
      <NativeSlider
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.text}
        style={styles.slider}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  slider: { height: SIZE.touchTarget },
});
