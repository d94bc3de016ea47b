import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/entitlements/entitlements.types';
import type { SettingsStore } from './settings.store';
import type { StoreDependencies } from './store.types';

type StoreRequest = 'purchase' | 'restore';

export type StoreOutcome = PurchaseOutcome | RestoreOutcome | 'saveFailed';

type ProState = {
  isUnlockSheetOpen: boolean;
  price: string | null;
  activeRequest: StoreRequest | null;
  /** The result of the latest request. */
  outcome: StoreOutcome | null;
  openUnlockSheet: () => void;
  closeUnlockSheet: () => void;
  sendStoreRequest: (request: StoreRequest) => Promise<StoreOutcome>;
  /** Unlocks Pro when the store says that it is owned. It never locks it. */
  syncEntitlement: () => Promise<void>;
};

export type ProStore = StoreApi<ProState>;

export function createProStore(
  { entitlements }: StoreDependencies,
  stores: { settings: SettingsStore },
): ProStore {
  return createStore<ProState>((set, get) => {
    async function unlockPro(): Promise<void> {
      await stores.settings.getState().updateSettings({ proUnlocked: true });
      set({ isUnlockSheetOpen: false });
    }

    async function getOutcome(request: StoreRequest): Promise<StoreOutcome> {
      const outcome = await (request === 'purchase'
        ? entitlements.purchasePro()
        : entitlements.restore());
      if (outcome !== 'purchased' && outcome !== 'restored') return outcome;
      try {
        await unlockPro();
        return outcome;
      } catch {
        return 'saveFailed';
      }
    }

    return {
      isUnlockSheetOpen: false,
      price: null,
      activeRequest: null,
      outcome: null,
      openUnlockSheet() {
        set({ isUnlockSheetOpen: true, outcome: get().outcome === 'pending' ? 'pending' : null });
        entitlements.getPrice().then((price) => set({ price }));
      },
      closeUnlockSheet: () => set({ isUnlockSheetOpen: false }),
      async sendStoreRequest(request) {
        set({ activeRequest: request, outcome: null });
        const outcome = await getOutcome(request);
        set({ activeRequest: null, outcome });
        return outcome;
      },
      async syncEntitlement() {
        const isOwned = await entitlements.isPro();
        if (isOwned && !stores.settings.getState().settings.proUnlocked) await unlockPro();
      },
    };
  });
}
