import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { getToggleStateProps } from './toggle-state';
import { RADIUS, SIZE } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `control` matches the height of a chip; `floating` is outlined, for use over a map. */
  variant?: 'plain' | 'control' | 'floating';
  /** Makes the button a toggle. */
  isOn?: boolean;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isOn,
  isIconFilled,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...getToggleStateProps(isOn)} {...props}>
      <View style={[styles.shape, styles[variant], isOn && styles.on]}>
        <Icon icon={icon} color={isOn ? 'accent' : 'text'} isFilled={isIconFilled} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shape: {
    width: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  plain: { height: SIZE.touchTarget },
  control: { height: SIZE.chip, backgroundColor: colors.control },
  floating: {
    height: SIZE.touchTarget,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  on: { backgroundColor: colors.toggleOn },
}));
