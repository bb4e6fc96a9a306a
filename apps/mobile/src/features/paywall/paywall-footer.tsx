import { useNavigation } from '@react-navigation/native';
import { TIER_NAMES, type Tier } from '@tornado/model/tiers';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { MAX_FONT_SCALE, SPACING } from '../../ui/tokens';
import { Touchable, type TouchableProps } from '../../ui/touchable';
import { useSessionState } from '../account/use-session';
import { PurchaseBanner } from './purchase-banner';
import { useHasStorePurchase, useStoreOffers, type PurchaseMutation } from './use-store';

interface PaywallActionProps {
  selectedTier: Tier;
  purchase: PurchaseMutation;
}

interface MainAction {
  label: string;
  note: string;
  isBusy?: boolean;
  onPress: () => void;
}

const RENEWAL_NOTE = 'Renews until you cancel in your store account.';

function useMainAction({ selectedTier, purchase }: PaywallActionProps): MainAction {
  const navigation = useNavigation();
  const { store } = useServices();
  const { tier, email } = useSessionState();
  const offers = useStoreOffers();
  const hasStorePurchase = useHasStorePurchase();
  const closeAction = { label: 'Done', onPress: () => navigation.goBack() };

  if (selectedTier === tier) return { ...closeAction, note: `${TIER_NAMES[tier]} is your plan.` };
  if (selectedTier === 'free') {
    return { ...closeAction, note: 'To go back to Free, cancel in your store account.' };
  }
  if (!store) {
    const note = 'Tiers are bought in the phone app.';
    if (email)
      return { ...closeAction, note: `${note} Sign in there as ${email} to use yours here.` };
    return {
      label: 'Sign in',
      note: `${note} Sign in to use yours here.`,
      onPress: () => navigation.navigate('SignIn'),
    };
  }
  if (!offers.isPending && !offers.data?.some((offer) => offer.tier === selectedTier)) {
    return {
      label: 'Try again',
      note: 'The store’s prices didn’t load. Check your connection.',
      isBusy: offers.isFetching,
      onPress: () => void offers.refetch(),
    };
  }
  const isBilledElsewhere = tier !== 'free' && hasStorePurchase === false;
  return {
    label: `Continue with ${TIER_NAMES[selectedTier]}`,
    note: isBilledElsewhere
      ? `${RENEWAL_NOTE} ${TIER_NAMES[tier]} is billed to another store account: cancel it there, or you’ll pay for both.`
      : RENEWAL_NOTE,
    isBusy: offers.isPending || purchase.isPending,
    onPress: () => purchase.mutate(selectedTier),
  };
}

export function PaywallAction({ selectedTier, purchase }: PaywallActionProps) {
  const { note, ...buttonProps } = useMainAction({ selectedTier, purchase });
  return (
    <View style={styles.action}>
      <PurchaseBanner purchase={purchase} />
      <Button {...buttonProps} />
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.note}
      >
        {note}
      </Text>
    </View>
  );
}

export function PaywallLinks({ purchase }: { purchase: PurchaseMutation }) {
  const navigation = useNavigation();
  const { store } = useServices();
  return (
    <View style={styles.links}>
      {store && (
        <FooterLink
          label="Restore purchases"
          disabled={purchase.isPending}
          onPress={() => purchase.mutate('restore')}
        />
      )}
      <FooterLink
        label="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <FooterLink
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );
}

function FooterLink({ label, ...props }: TouchableProps & { label: string }) {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { gap: SPACING.sm, paddingTop: SPACING.sm },
  note: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: SPACING.md },
});
