import { logFailure } from '@/lib/logging';
import type { Entitlements, PurchaseOutcome, StoreBillingModule } from './entitlements.types';

export const PRO_PRODUCT_ID = 'app.wattle.solar.pro';

/** Any other status of the module, such as `unverified`, is a failure. */
const OUTCOMES_BY_STATUS: Record<string, PurchaseOutcome | undefined> = {
  verified: 'purchased',
  pending: 'pending',
  cancelled: 'cancelled',
  productNotFound: 'unavailable',
};

const UNAVAILABLE_ENTITLEMENTS: Entitlements = {
  hasStore: false,
  getPrice: async () => null,
  purchasePro: async () => 'unavailable',
  restore: async () => 'unavailable',
  isPro: async () => false,
  watchTransactions: () => () => undefined,
};

/** `storeBilling` is null on a platform that has no store module. */
export function createEntitlements(storeBilling: StoreBillingModule | null): Entitlements {
  return storeBilling ? createStoreEntitlements(storeBilling) : UNAVAILABLE_ENTITLEMENTS;
}

function createStoreEntitlements(storeBilling: StoreBillingModule): Entitlements {
  /** A finished non-consumable stays in the owned products, so finishing first cannot lose it. */
  function finishTransactions(): Promise<void> {
    return storeBilling.finishTransactions().catch(logFailure('finishTransactions'));
  }

  async function isPro(): Promise<boolean> {
    const ownedProductIds = await storeBilling.getOwnedProductIds().catch((): string[] => []);
    const isOwned = ownedProductIds.includes(PRO_PRODUCT_ID);
    if (isOwned) await finishTransactions();
    return isOwned;
  }

  return {
    hasStore: true,
    getPrice: () => storeBilling.getDisplayPrice(PRO_PRODUCT_ID).catch(() => null),
    async purchasePro() {
      const status = await storeBilling.purchaseProduct(PRO_PRODUCT_ID).catch(() => 'error');
      const outcome = OUTCOMES_BY_STATUS[status] ?? 'failed';
      if (outcome === 'purchased') await finishTransactions();
      return outcome;
    },
    async restore() {
      // Syncing asks for the user's password, so the cached entitlements are tried first.
      if (await isPro()) return 'restored';
      try {
        await storeBilling.syncPurchases();
      } catch {
        return 'restoreFailed';
      }
      return (await isPro()) ? 'restored' : 'nothingToRestore';
    },
    isPro,
    watchTransactions(listener) {
      const subscription = storeBilling.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
