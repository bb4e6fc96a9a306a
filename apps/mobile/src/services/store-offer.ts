import { findProductTier } from '@tornado/model/purchase-api';
import type { ProductSubscription } from 'expo-iap';

import type { StoreOffer } from './store';

const ISO_PERIOD_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

interface PlatformOffer extends StoreOffer {
  /** Selects the base plan on Google Play. */
  offerToken?: string;
}

function formatPeriod(count: string, unit: string): string {
  return count === '1' ? unit : `${count} ${unit}s`;
}

/** Returns undefined unless the product is a tier whose price and period are both known. */
export function toStoreOffer(product: ProductSubscription): PlatformOffer | undefined {
  const tier = findProductTier(product.id);
  if (!tier) return undefined;

  if (product.platform === 'ios') {
    const { subscriptionPeriodNumberIOS: count, subscriptionPeriodUnitIOS: unit } = product;
    if (!count || !unit || unit === 'empty') return undefined;
    return { tier, price: product.displayPrice, period: formatPeriod(count, unit) };
  }

  // The base plan has one pricing phase; a promotional offer adds phases before it.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, count, unitCode = ''] = phase?.billingPeriod.match(/^P(\d+)([DWMY])$/) ?? [];
  const unit = ISO_PERIOD_UNITS[unitCode];
  if (!phase || !count || !unit || !basePlan.offerTokenAndroid) return undefined;
  return {
    tier,
    price: phase.formattedPrice,
    period: formatPeriod(count, unit),
    offerToken: basePlan.offerTokenAndroid,
  };
}
