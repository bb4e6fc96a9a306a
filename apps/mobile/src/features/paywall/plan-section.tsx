import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { TIER_NAMES } from '@tornado/model/tiers';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tornado from 'lucide-react-native/icons/tornado';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useSessionState } from '../account/use-session';
import { useFormat } from '../settings/use-format';
import { PurchaseBanner } from './purchase-banner';
import { useHasStorePurchase, usePurchaseMutation } from './use-store';

export function PlanSection() {
  const navigation = useNavigation();
  const { store } = useServices();
  const { tier, tierExpiresAt } = useSessionState();
  const { formatDate } = useFormat();
  const hasStorePurchase = useHasStorePurchase();
  const purchase = usePurchaseMutation();
  const management = useMutation({ mutationFn: async () => store?.openSubscriptionSettings() });

  return (
    <Section title="Plan">
      <Card variant="rows">
        <ListRow
          icon={Tornado}
          title={`${TIER_NAMES[tier]} plan`}
          subtitle={
            tierExpiresAt
              ? `Active through ${formatDate(Date.parse(tierExpiresAt))}`
              : 'Live radar and warnings'
          }
          value="See plans"
          onPress={() => navigation.navigate('Paywall', { tier: tier === 'free' ? 'pro' : tier })}
        />
        {hasStorePurchase && (
          <ListRow
            hasDivider
            icon={CreditCard}
            title="Manage subscription"
            onPress={() => management.mutate()}
          />
        )}
        {store && (
          <ListRow
            hasDivider
            icon={RotateCcw}
            title="Restore purchases"
            value={purchase.isPending ? 'Restoring…' : undefined}
            trailing={null}
            disabled={purchase.isPending}
            onPress={() => purchase.mutate('restore')}
          />
        )}
      </Card>
      <PurchaseBanner purchase={purchase} />
      {management.isError && (
        <Banner
          tone="error"
          message="The store didn’t open. Look under Subscriptions in your store account."
        />
      )}
    </Section>
  );
}
