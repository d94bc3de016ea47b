import type { Unsubscribe } from '@/lib/subscription';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed' | 'pending' | 'unavailable';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed' | 'unavailable';

/** No method rejects. */
export type Entitlements = {
  hasStore: boolean;
  /** Resolves to the store's localized price; null when it is unknown. */
  getPrice: () => Promise<string | null>;
  purchasePro: () => Promise<PurchaseOutcome>;
  restore: () => Promise<RestoreOutcome>;
  /** False also means that the store could not be asked, so it never revokes Pro. */
  isPro: () => Promise<boolean>;
  /** Reports a transaction outside `purchasePro`, such as a pending purchase being approved. */
  watchTransactions: (listener: () => void) => Unsubscribe;
};

/** The native module in `modules/store-billing`. */
export type StoreBillingModule = {
  getDisplayPrice: (productId: string) => Promise<string | null>;
  purchaseProduct: (productId: string) => Promise<string>;
  syncPurchases: () => Promise<void>;
  getOwnedProductIds: () => Promise<string[]>;
  finishTransactions: () => Promise<void>;
  addListener: (eventName: 'onTransactionUpdate', listener: () => void) => { remove: () => void };
};
