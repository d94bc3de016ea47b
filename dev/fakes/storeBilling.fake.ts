import { createEmitter } from '@/lib/subscription';
import { PRO_PRODUCT_ID } from '@/services/entitlements/entitlements.service';
import type { StoreBillingModule } from '@/services/entitlements/entitlements.types';
import { createPendingPromise } from './pendingPromise';

export const STORE_MODES = [
  'verified',
  'cancelled',
  'pending',
  'fail',
  'hang',
  'productNotFound',
] as const;

/** The store account, which outlives a reinstall of the app. */
export type StoreAccount = { ownsPro: boolean };

export type FakeStoreBilling = StoreBillingModule & {
  mode: (typeof STORE_MODES)[number];
  account: StoreAccount;
  /** Whether this install has received the account's purchases, by buying or by syncing. */
  isSynced: boolean;
  approvePurchase: () => void;
};

/** Stands in for the native module, so the real `Entitlements` logic runs over it. */
export function createFakeStoreBilling(account: StoreAccount): FakeStoreBilling {
  const updates = createEmitter();

  function recordPurchase(): void {
    account.ownsPro = true;
    store.isSynced = true;
  }

  async function contactStore(): Promise<void> {
    if (store.mode === 'hang') await createPendingPromise();
    if (store.mode === 'fail') throw new Error('The fake store is in mode "fail"');
  }

  const store: FakeStoreBilling = {
    mode: 'verified',
    account,
    isSynced: false,
    getDisplayPrice: async () => '$19.99',
    async purchaseProduct() {
      await contactStore();
      if (store.mode === 'verified') recordPurchase();
      return store.mode;
    },
    async syncPurchases() {
      await contactStore();
      store.isSynced = true;
    },
    getOwnedProductIds: async () => (account.ownsPro && store.isSynced ? [PRO_PRODUCT_ID] : []),
    finishTransactions: async () => undefined,
    addListener: (_eventName, listener) => ({ remove: updates.addListener(listener) }),
    approvePurchase() {
      recordPurchase();
      updates.emitEvent();
    },
  };
  return store;
}
