import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { TIERS, type Tier } from '@tornado/model/tiers';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootStackParamList } from '../../navigation/routes';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MARGIN, MAX_FONT_SCALE, SIZE, SPACING } from '../../ui/tokens';
import { useTier } from '../account/use-session';
import { PaywallFooter } from './paywall-footer';
import { PaywallHero } from './paywall-hero';
import { TierCard } from './tier-card';
import { TIER_DESCRIPTIONS } from './tier-descriptions';
import { usePurchaseMutation, useStoreOffers } from './use-store';

/** The hero takes the height that the plans leave, within these limits. */
const HERO_HEIGHT = { min: 72, max: 420 };

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const currentTier = useTier();
  const offers = useStoreOffers();
  const purchase = usePurchaseMutation();
  const selectedTier = route.params.tier;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  /** On a small phone the last card starts outside the viewport. */
  const revealSelectedTier = useCallback(() => {
    if (selectedTier === TIERS.at(-1)) scrollViewRef.current?.scrollToEnd();
  }, [selectedTier]);
  useEffect(revealSelectedTier, [revealSelectedTier]);

  function selectTier(tier: Tier) {
    if (purchase.isPending) return;
    purchase.reset();
    navigation.setParams({ tier });
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={revealSelectedTier}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.hero, { minHeight: insets.top + HERO_HEIGHT.min }]}>
          <PaywallHero />
        </View>
        <View style={styles.column}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {TIER_DESCRIPTIONS[selectedTier].headline}
          </Text>
          <Text color="muted">No ads and no advertising ID, on any tier.</Text>
          <View role="radiogroup" aria-label="Plans" style={styles.cards}>
            {TIERS.map((tier) => (
              <TierCard
                key={tier}
                tier={tier}
                offer={offers.data?.find((offer) => offer.tier === tier)}
                isCurrent={tier === currentTier}
                isSelected={tier === selectedTier}
                onPress={() => selectTier(tier)}
              />
            ))}
          </View>
        </View>
      </ScrollView>
      <View style={styles.column}>
        <PaywallFooter selectedTier={selectedTier} purchase={purchase} />
      </View>
      <IconButton
        icon={X}
        label="Close"
        variant="floating"
        style={[styles.close, { top: insets.top + SPACING.sm, right: insets.right + MARGIN.map }]}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, maxHeight: HERO_HEIGHT.max },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: MARGIN.page,
  },
  cards: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  close: { position: 'absolute' },
}));
