import { FEATURE_TIERS, TIER_NAMES, TIERS, type Feature, type Tier } from '@tornado/model/tiers';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { StoreOffer } from '../../services/store';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { FEATURE_DESCRIPTIONS, TIER_DESCRIPTIONS } from './tier-descriptions';

const FEATURES = Object.keys(FEATURE_TIERS) as Feature[];

interface TierCardProps {
  tier: Tier;
  offer: StoreOffer | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function TierCard({ tier, offer, isCurrent, isSelected, onPress }: TierCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={onPress}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon icon={Check} color="onAccent" size={14} />}
      </View>
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="heading">{TIER_NAMES[tier]}</Text>
          {isCurrent && (
            <Text variant="detail" color="muted">
              Your plan
            </Text>
          )}
          {!isCurrent && offer && (
            <Text variant="detail" color="muted">
              <Text variant="bodyStrong">{offer.price}</Text> / {offer.period}
            </Text>
          )}
        </View>
        {isSelected ? (
          <FeatureList tier={tier} />
        ) : (
          <Text variant="detail" color="muted">
            {TIER_DESCRIPTIONS[tier].summary}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function FeatureList({ tier }: { tier: Tier }) {
  const styles = useStyles();
  const lowerTier = TIERS[TIERS.indexOf(tier) - 1];
  const features = FEATURES.filter((feature) => FEATURE_TIERS[feature] === tier);
  return (
    <>
      {lowerTier && (
        <Text variant="detail" color="muted">
          Everything in {TIER_NAMES[lowerTier]}, and
        </Text>
      )}
      <View style={styles.features}>
        {features.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon icon={FEATURE_DESCRIPTIONS[feature].icon} color="accent" size={SIZE.smallIcon} />
            <Text variant="detail" style={styles.featureLabel}>
              {FEATURE_DESCRIPTIONS[feature].label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.toggleOn },
  radio: {
    width: SIZE.icon,
    height: SIZE.icon,
    marginTop: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.muted,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
  content: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  features: { flexDirection: 'row', flexWrap: 'wrap' },
  feature: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xxs,
  },
  featureLabel: { flexShrink: 1 },
}));
