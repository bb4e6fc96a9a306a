import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  /** The main action beside hazard colours, where the accent would compete with them. */
  neutral: { background: 'text', foreground: 'page' },
  secondary: { background: 'control', foreground: 'text' },
  destructive: { background: 'danger', foreground: 'onAccent' },
  plain: { background: undefined, foreground: 'accent' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** 44 pt tall instead of 52 pt. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...props}
      style={[
        styles.button,
        !isCompact && styles.main,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} />}
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  main: { minHeight: SIZE.mainButton, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, textAlign: 'center' },
});
