import { removeRecord, upsertRecord } from '../records/records';
import type { Gear, Rig } from './gear.schema';

export function createRigWithAllGear(gear: Gear, id: string, name: string): Rig {
  return {
    id,
    name,
    panelIds: gear.panels.map((panel) => panel.id),
    batteryIds: gear.batteries.map((battery) => battery.id),
    loadIds: gear.loads.map((load) => load.id),
    chargerIds: gear.chargers.map((charger) => charger.id),
    active: false,
  };
}

export function saveRig(gear: Gear, rig: Rig): Gear {
  return { ...gear, rigs: upsertRecord(gear.rigs, rig) };
}

export function canActivateRig(rig: Rig): boolean {
  return rig.batteryIds.length > 0;
}

export function activateRig(gear: Gear, rigId: string): Gear {
  if (!gear.rigs.some((rig) => rig.id === rigId && canActivateRig(rig))) {
    throw new Error(`Rig ${rigId} does not exist or has no battery`);
  }
  return { ...gear, rigs: gear.rigs.map((rig) => ({ ...rig, active: rig.id === rigId })) };
}

/** Returns the rig that is active once `rigId` is deleted; undefined blocks the deletion. */
export function findSuccessorRig(gear: Gear, rigId: string): Rig | undefined {
  const otherRigs = removeRecord(gear.rigs, rigId);
  return otherRigs.find((rig) => rig.active) ?? otherRigs.find(canActivateRig);
}

export function deleteRig(gear: Gear, rigId: string): Gear {
  const successor = findSuccessorRig(gear, rigId);
  if (!successor) throw new Error(`Rig ${rigId} is the only rig with a battery`);
  return activateRig({ ...gear, rigs: removeRecord(gear.rigs, rigId) }, successor.id);
}
