import { use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from './max-font-scale';
import { useTheme } from './theme';
import { TYPOGRAPHY, type ColorName } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Gives all digits one width, so that a changing readout does not shift. */
  isTabular?: boolean;
  /** The level of a heading. Only react-native-web reads it. */
  'aria-level'?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier ?? maxFontScale, maxFontScale)}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
