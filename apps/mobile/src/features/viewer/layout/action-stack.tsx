import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

export interface ViewerAction {
  /** One short word. */
  label: string;
  icon: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionStack({
  actions,
  isHorizontal,
}: {
  actions: ViewerAction[];
  isHorizontal?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.stack, isHorizontal && styles.horizontal]}>
      {actions.map(({ label, icon, isDisabled, onPress }) => (
        <Touchable key={label} disabled={isDisabled} style={styles.action} onPress={onPress}>
          <Icon icon={icon} />
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: {
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  horizontal: { flexDirection: 'row', paddingVertical: 0, paddingHorizontal: SPACING.xs },
  action: { alignItems: 'center', gap: 2, padding: SPACING.xxs },
}));
