import { FEATURE_TIERS, hasFeature, TIER_NAMES, type Feature } from '@tornado/model/tiers';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { DENSE_MAX_FONT_SCALE } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useTier } from '../../account/use-session';

export interface ViewerAction {
  /** One short word. */
  label: string;
  icon: LucideIcon;
  isDisabled?: boolean;
  /** Shows a lock to users whose tier lacks this feature. */
  feature?: Feature;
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
      {actions.map((action) => (
        <ActionButton key={action.label} {...action} />
      ))}
    </View>
  );
}

function ActionButton({ label, icon, isDisabled, feature, onPress }: ViewerAction) {
  const styles = useStyles();
  const tier = useTier();
  const isLocked = feature !== undefined && !hasFeature(tier, feature);
  return (
    <Touchable
      accessibilityHint={isLocked ? `Needs ${TIER_NAMES[FEATURE_TIERS[feature]]}` : undefined}
      disabled={isDisabled}
      style={styles.action}
      onPress={onPress}
    >
      <View>
        <Icon icon={icon} />
        {isLocked && (
          <View style={styles.lock}>
            <Icon icon={Lock} color="accent" size={9} />
          </View>
        )}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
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
  action: { flexGrow: 1, alignItems: 'center', gap: 2, padding: SPACING.xxs },
  lock: {
    position: 'absolute',
    right: -9,
    bottom: -2,
    padding: 2.5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.toggleOn,
  },
}));
