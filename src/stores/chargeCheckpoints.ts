import { logFailure } from '@/lib/logging';
import type { ChargeStore } from './charge.store';
import type { GearStore } from './gear.store';
import type { SettingsStore } from './settings.store';

/** Keeps a new position or cloud override from revising the charge that is already estimated. */
export function subscribeChargeCheckpoints(stores: {
  settings: SettingsStore;
  gear: GearStore;
  charge: ChargeStore;
}): void {
  stores.settings.subscribe(({ settings }, { settings: previousSettings }) => {
    const hasChanged =
      settings.position !== previousSettings.position ||
      settings.cloudOverride !== previousSettings.cloudOverride;
    if (!hasChanged) return;
    const { checkpointRecords } = stores.charge.getState();
    const { gear } = stores.gear.getState();
    checkpointRecords(gear, previousSettings).catch(logFailure('Writing a charge checkpoint'));
  });
}
