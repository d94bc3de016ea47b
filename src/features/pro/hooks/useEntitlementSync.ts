import { useEffect } from 'react';
import { reportFailedWrite } from '@/lib/toast';
import { useLifecycleStore, useProStore, useServices } from '@/stores/context';

/** Unlocks a purchase that completes later, whether the app is open then or not. */
export function useEntitlementSync(): void {
  const { entitlements } = useServices();
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const syncEntitlement = useProStore((state) => state.syncEntitlement);

  useEffect(() => {
    if (!isForeground) return;
    reportFailedWrite(syncEntitlement());
    return entitlements.watchTransactions(() => reportFailedWrite(syncEntitlement()));
  }, [entitlements, isForeground, syncEntitlement]);
}
