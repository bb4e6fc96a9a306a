import { FEATURE_TIERS, hasFeature, TIER_NAMES, type Feature } from '@tornado/model/tiers';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { useTier } from '../account/use-session';

/** Names the tier that unlocks `feature`. Renders nothing when the user has it. */
export function LockBadge({ feature }: { feature: Feature }) {
  const styles = useStyles();
  const tier = useTier();
  if (hasFeature(tier, feature)) return null;

  const tierName = TIER_NAMES[FEATURE_TIERS[feature]];
  return (
    <View accessible role="img" aria-label={`Needs ${tierName}`} style={styles.badge}>
      <Icon icon={Lock} color="accent" size={11} />
      <Text variant="caption" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
        {tierName}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.toggleOn,
  },
}));
