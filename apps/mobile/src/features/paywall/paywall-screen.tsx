import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Tier } from '@tornado/model/tiers';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootStackParamList } from '../../navigation/routes';
import { IconButton } from '../../ui/icon-button';
import { createThemedStyles } from '../../ui/theme';
import { MARGIN, PAGE_COLUMN, SPACING } from '../../ui/tokens';
import { useScreenFit } from '../../ui/use-screen-fit';
import { PaywallAction, PaywallLinks } from './paywall-footer';
import { PaywallHero } from './paywall-hero';
import { TierList } from './tier-list';
import { usePurchaseMutation } from './use-store';

/** The hero takes the height that the plans leave, within these limits. */
const HERO_HEIGHT = { min: 72, max: 420 };

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Paywall'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isNarrow, isShort } = useScreenFit();
  const purchase = usePurchaseMutation();
  const selectedTier = route.params.tier;

  function selectTier(tier: Tier) {
    if (purchase.isPending) return;
    purchase.reset();
    navigation.setParams({ tier });
  }

  const hero = (
    <View style={[styles.hero, { minHeight: insets.top + HERO_HEIGHT.min }]}>
      <PaywallHero />
    </View>
  );
  const links = <PaywallLinks purchase={purchase} />;
  const hasScrollingLinks = isNarrow && !isShort;
  const footer = (
    <View style={PAGE_COLUMN}>
      <PaywallAction selectedTier={selectedTier} purchase={purchase} />
      {!hasScrollingLinks && links}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {isShort ? (
        <View style={[styles.panes, { paddingLeft: insets.left, paddingRight: insets.right }]}>
          <View style={styles.heroPane}>
            <ScrollView contentContainerStyle={styles.heroContent}>
              {hero}
              {footer}
            </ScrollView>
          </View>
          <View style={[styles.listPane, { paddingTop: insets.top }]}>
            <TierList
              selectedTier={selectedTier}
              onSelect={selectTier}
              header={<View style={styles.spacer} />}
            />
          </View>
        </View>
      ) : (
        <>
          <TierList
            selectedTier={selectedTier}
            onSelect={selectTier}
            header={hero}
            footer={hasScrollingLinks && links}
          />
          {footer}
          {hasScrollingLinks && <View style={styles.spacer} />}
        </>
      )}
      <IconButton
        icon={X}
        label="Close"
        variant="floating"
        style={[
          styles.close,
          { top: insets.top + SPACING.sm },
          isShort ? { left: insets.left + MARGIN.map } : { right: insets.right + MARGIN.map },
        ]}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  hero: { flexGrow: 1, maxHeight: HERO_HEIGHT.max },
  panes: { flex: 1, flexDirection: 'row' },
  heroPane: { flex: 4 },
  heroContent: { flexGrow: 1 },
  listPane: { flex: 5 },
  spacer: { height: SPACING.md },
  close: { position: 'absolute' },
}));
