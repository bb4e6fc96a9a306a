import { findProductTier, PRODUCT_IDS } from '@tornado/model/purchase-api';
import { compareTiers, type PaidTier } from '@tornado/model/tiers';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import type { Store, StorePurchase } from './store';
import { toStoreOffer } from './store-offer';

function getErrorCode(error: unknown): Iap.ErrorCode | undefined {
  return (error as { code?: Iap.ErrorCode }).code;
}

/** Returns undefined for a purchase that is unpaid or is not a tier. */
function toStorePurchase(purchase: Iap.Purchase): StorePurchase | undefined {
  const tier = findProductTier(purchase.productId);
  if (!tier || purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return undefined;
  return {
    tier,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    receipt: purchase.purchaseToken,
    needsAcknowledgement:
      'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false,
    finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

export function createPlatformStore(): Store | undefined {
  let connection: Promise<unknown> | undefined;
  let isSheetOpen = false;

  async function connectToStore() {
    try {
      await (connection ??= Iap.initConnection());
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  async function listOffers() {
    await connectToStore();
    const products = await Iap.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' });
    return (products ?? []).flatMap((product) =>
      product.type === 'subs' ? (toStoreOffer(product) ?? []) : [],
    );
  }

  async function listPurchases() {
    await connectToStore();
    const purchases = await Iap.getAvailablePurchases();
    return purchases.flatMap((purchase) => toStorePurchase(purchase) ?? []);
  }

  /** Apple replaces a plan within its group by itself; Google bills both unless told otherwise. */
  async function createGoogleRequest(tier: PaidTier): Promise<Iap.RequestSubscriptionAndroidProps> {
    const sku = PRODUCT_IDS[tier];
    const offerToken = (await listOffers()).find((offer) => offer.tier === tier)?.offerToken;
    if (!offerToken) throw new Error(`Google Play has no base plan for ${sku}`);
    const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };

    const currentPurchase = (await listPurchases()).find((purchase) => purchase.tier !== tier);
    if (!currentPurchase) return request;
    return {
      ...request,
      purchaseToken: currentPurchase.receipt,
      subscriptionProductReplacementParams: {
        oldProductId: PRODUCT_IDS[currentPurchase.tier],
        replacementMode:
          compareTiers(tier, currentPurchase.tier) > 0 ? 'with-time-proration' : 'deferred',
      },
    };
  }

  async function showPurchaseSheet(tier: PaidTier) {
    await connectToStore();
    const request =
      Platform.OS === 'ios'
        ? { apple: { sku: PRODUCT_IDS[tier] } }
        : { google: await createGoogleRequest(tier) };
    isSheetOpen = true;
    try {
      const [purchase] = [await Iap.requestPurchase({ type: 'subs', request })].flat();
      return purchase ? toStorePurchase(purchase) : undefined;
    } finally {
      isSheetOpen = false;
    }
  }

  async function findPurchase(tier: PaidTier) {
    return (await listPurchases()).find((purchase) => purchase.tier === tier);
  }

  return {
    listOffers,
    listPurchases,
    async requestPurchase(tier) {
      try {
        return (await showPurchaseSheet(tier)) ?? (await findPurchase(tier)) ?? 'pending';
      } catch (error) {
        const code = getErrorCode(error);
        if (code === Iap.ErrorCode.UserCancelled) return 'cancelled';
        if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending)
          return 'pending';
        const ownedPurchase = code === Iap.ErrorCode.AlreadyOwned && (await findPurchase(tier));
        if (ownedPurchase) return ownedPurchase;
        throw error;
      }
    },
    async restorePurchases() {
      await connectToStore();
      try {
        await Iap.restorePurchases();
      } catch (error) {
        if (getErrorCode(error) === Iap.ErrorCode.UserCancelled) return 'cancelled';
        throw error;
      }
      return listPurchases();
    },
    subscribe(listener) {
      const subscription = Iap.purchaseUpdatedListener((event) => {
        const purchase = toStorePurchase(event);
        // A purchase from the open sheet is also the result of `requestPurchase`.
        if (purchase && !isSheetOpen) listener(purchase);
      });
      return () => subscription.remove();
    },
    async openSubscriptionSettings() {
      const [purchase] = await listPurchases();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: purchase && PRODUCT_IDS[purchase.tier],
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
