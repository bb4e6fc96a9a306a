import { TIER_NAMES } from '@tornado/model/tiers';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { NetworkError } from '../../services/api-client';
import { Banner } from '../../ui/banner';
import { describeAccountError } from '../account/account-error';
import { useTier } from '../account/use-session';
import type { PurchaseMutation } from './use-store';

/** Reports how the last purchase or restore ended. */
export function PurchaseBanner({ purchase }: { purchase: PurchaseMutation }) {
  const tier = useTier();
  const { data: outcome, error, variables: action } = purchase;

  if (error instanceof NetworkError)
    return <Banner tone="offline" message={describeAccountError(error)} />;
  if (error) {
    const subject = action === 'restore' ? 'restore your purchases' : 'complete the purchase';
    return (
      <Banner tone="error" message={`The store couldn’t ${subject}. Try again in a moment.`} />
    );
  }

  // A pending or unconfirmed purchase can complete while this is on screen.
  switch (outcome && action === tier ? 'purchased' : outcome) {
    case 'purchased':
      return <Banner icon={CircleCheck} message={`You have ${TIER_NAMES[tier]}. Thank you!`} />;
    case 'restored':
      return <Banner icon={CircleCheck} message={`${TIER_NAMES[tier]} is restored.`} />;
    case 'scheduled':
      return (
        <Banner
          message={`You keep ${TIER_NAMES[tier]} until its period ends. Then your new plan starts.`}
        />
      );
    case 'pending':
      return (
        <Banner message="Waiting for approval or payment. Your plan starts once the store confirms it." />
      );
    case 'unconfirmed':
      return (
        <Banner
          tone="caution"
          message="We couldn’t confirm your purchase yet. Tap Restore purchases to try again; you won’t pay twice."
        />
      );
    case 'nothingToRestore':
      return <Banner message="This store account has no active subscription." />;
    case 'cancelled':
    case undefined:
      return null;
  }
}
