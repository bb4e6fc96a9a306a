import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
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
  /** Replaces the plain track. Its top 8 points lie behind the thumb. */
  track?: ReactNode;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step,
  track,
  onChange,
}: SliderProps) {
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
      {track && (
        <View aria-hidden style={styles.track}>
          {track}
        </View>
      )}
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
        minimumTrackTintColor={track ? 'transparent' : colors.accent}
        maximumTrackTintColor={track ? 'transparent' : colors.line}
        thumbTintColor={colors.text}
        style={styles.slider}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { position: 'absolute', right: 0, bottom: 0, left: 0, height: SIZE.touchTarget / 2 + 4 },
  slider: { height: SIZE.touchTarget },
});
