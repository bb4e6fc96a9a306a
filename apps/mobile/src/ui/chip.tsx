import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { getToggleStateProps } from './toggle-state';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** For example a chevron on a chip that opens a picker. */
  trailingIcon?: LucideIcon;
  /** Shown before the label, for example a colour key. */
  leading?: ReactNode;
  /** Shown after the label, for example a tier lock. */
  trailing?: ReactNode;
  /** `floating` is outlined, for use over a map. `unavailable` is dimmed, but can be pressed. */
  variant?: 'control' | 'floating' | 'unavailable';
  /** A chosen option or an active filter: text and page colours are swapped. */
  isSelected?: boolean;
  /** A tool that is switched on: tinted with the accent. */
  isOn?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  leading,
  trailing,
  variant = 'control',
  isSelected,
  isOn,
  ...props
}: ChipProps) {
  const styles = useStyles();
  let stateColor: ColorName | undefined;
  if (isSelected) stateColor = 'page';
  else if (isOn) stateColor = 'accent';
  else if (variant === 'unavailable') stateColor = 'muted';

  return (
    <Touchable {...getToggleStateProps(isSelected ?? isOn)} {...props}>
      <View
        style={[
          styles.shape,
          styles[variant],
          trailingIcon && styles.shapeWithTrailingIcon,
          isOn && styles.on,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} color={stateColor} size={SIZE.smallIcon} />}
        {leading}
        <Text
          variant="label"
          color={stateColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={[styles.label, trailingIcon && styles.labelBeforeIcon]}
        >
          {label}
        </Text>
        {trailing}
        {trailingIcon && (
          <Icon icon={trailingIcon} color={stateColor ?? 'muted'} size={SIZE.smallIcon} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shape: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  // The icon has a margin of its own.
  shapeWithTrailingIcon: { gap: SPACING.xxs, paddingRight: SPACING.sm },
  control: { backgroundColor: colors.control },
  floating: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  unavailable: { borderWidth: 1, borderColor: colors.line, paddingHorizontal: SPACING.sm },
  on: { backgroundColor: colors.toggleOn },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  labelBeforeIcon: { flexGrow: 1 },
}));
