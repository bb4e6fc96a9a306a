import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { SIZE, type ColorName } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control that contains it carries the accessible label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZE.icon,
  isFilled,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});
