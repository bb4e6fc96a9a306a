import { TIERS, type Tier } from '@tornado/model/tiers';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { Text } from '../../ui/text';
import { MAX_FONT_SCALE, PAGE_COLUMN, SPACING } from '../../ui/tokens';
import { useTier } from '../account/use-session';
import { TierCard } from './tier-card';
import { TIER_DESCRIPTIONS } from './tier-descriptions';
import { useStoreOffers } from './use-store';

type Layouts = Partial<Record<Tier | 'viewport' | 'cards', LayoutRectangle>>;

interface TierListProps {
  selectedTier: Tier;
  onSelect: (tier: Tier) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The least scroll offset that shows the card of `tier`, or its top if it does not fit. */
function getRevealOffset({ viewport, cards, ...layouts }: Layouts, tier: Tier): number {
  const card = layouts[tier];
  if (!viewport || !cards || !card) return 0;
  const top = cards.y + card.y;
  return Math.max(0, Math.min(top - SPACING.sm, top + card.height + SPACING.sm - viewport.height));
}

/** The headline and the four tiers. It keeps the selected tier, which the button buys, in view. */
export function TierList({ selectedTier, onSelect, header, footer }: TierListProps) {
  const currentTier = useTier();
  const offers = useStoreOffers();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [layouts, setLayouts] = useState<Layouts>({});
  const setLayout = (name: keyof Layouts, layout: LayoutRectangle) =>
    setLayouts((current) => ({ ...current, [name]: layout }));

  const revealOffset = getRevealOffset(layouts, selectedTier);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: revealOffset });
  }, [revealOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.scrollContent}
      onLayout={({ nativeEvent }) => setLayout('viewport', nativeEvent.layout)}
    >
      {header}
      <View style={PAGE_COLUMN}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {TIER_DESCRIPTIONS[selectedTier].headline}
        </Text>
        <Text color="muted">No ads and no advertising ID, on any tier.</Text>
      </View>
      <View
        role="radiogroup"
        aria-label="Plans"
        style={[PAGE_COLUMN, styles.cards]}
        onLayout={({ nativeEvent }) => setLayout('cards', nativeEvent.layout)}
      >
        {TIERS.map((tier) => (
          <View key={tier} onLayout={({ nativeEvent }) => setLayout(tier, nativeEvent.layout)}>
            <TierCard
              tier={tier}
              offer={offers.data?.find((offer) => offer.tier === tier)}
              isCurrent={tier === currentTier}
              isSelected={tier === selectedTier}
              onPress={() => onSelect(tier)}
            />
          </View>
        ))}
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  cards: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
