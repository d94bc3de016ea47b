import { removeRecord, upsertRecord } from '../records/records';
import { arePanelsPacked, findActiveRig } from './activeGear';
import type { Gear, PanelOrientation, Rig } from './gear.schema';
import {
  RIG_ID_FIELDS,
  type GearCollection,
  type GearItem,
  type GearItemByCollection,
} from './gearCollections';
import { createRigWithAllGear } from './rigChanges';

const FIRST_RIG_NAME = 'My rig';

/** Packs or deploys every portable panel. Packing also clears the stored aim. */
export function setPanelsPacked(gear: Gear, isPacked: boolean): Gear {
  return {
    ...gear,
    panels: gear.panels.map((panel) => ({ ...panel, deployed: panel.isFixedMount || !isPacked })),
    panelOrientation: isPacked ? null : gear.panelOrientation,
  };
}

/** Stores or clears the aim of the portable panels. Aiming them also deploys them. */
export function setPanelOrientation(gear: Gear, panelOrientation: PanelOrientation | null): Gear {
  return { ...(panelOrientation ? setPanelsPacked(gear, false) : gear), panelOrientation };
}

function addToActiveRig(rigs: Rig[], collection: GearCollection, id: string): Rig[] {
  const idField = RIG_ID_FIELDS[collection];
  return rigs.map((rig) => (rig.active ? { ...rig, [idField]: [...rig[idField], id] } : rig));
}

/**
 * Adds or replaces `item`. A new item joins the active rig, a panel takes the packed state of the
 * others, and the first battery creates a rig, whose id comes from `generateId`.
 */
export function saveGearItem<Collection extends GearCollection>(
  gear: Gear,
  collection: Collection,
  item: GearItemByCollection[Collection],
  generateId: () => string,
): Gear {
  const items: GearItem[] = gear[collection];
  const isNew = !items.some(({ id }) => id === item.id);
  const savedGear: Gear = {
    ...gear,
    [collection]: upsertRecord(items, item),
    rigs: isNew ? addToActiveRig(gear.rigs, collection, item.id) : gear.rigs,
  };
  if (collection === 'panels') return setPanelsPacked(savedGear, arePanelsPacked(gear.panels));
  if (collection !== 'batteries' || gear.rigs.length > 0) return savedGear;
  const firstRig = createRigWithAllGear(savedGear, generateId(), FIRST_RIG_NAME);
  return { ...savedGear, rigs: [{ ...firstRig, active: true }] };
}

export function setGearEnabled(
  gear: Gear,
  collection: GearCollection,
  id: string,
  enabled: boolean,
): Gear {
  const items: GearItem[] = gear[collection];
  return {
    ...gear,
    [collection]: items.map((item) => (item.id === id ? { ...item, enabled } : item)),
  };
}

/** Pairs a monitor with one battery, or unpairs that battery when `bleDeviceId` is null. */
export function setBatteryMonitor(gear: Gear, batteryId: string, bleDeviceId: string | null): Gear {
  const batteries = gear.batteries.map((battery) => {
    if (battery.id === batteryId) return { ...battery, bleDeviceId };
    return battery.bleDeviceId === bleDeviceId ? { ...battery, bleDeviceId: null } : battery;
  });
  return { ...gear, batteries };
}

/** The last battery of the active rig cannot be deleted. */
export function canDeleteGearItem(gear: Gear, id: string): boolean {
  const batteryIds = findActiveRig(gear)?.batteryIds ?? [];
  return !(batteryIds.length === 1 && batteryIds[0] === id);
}

/** Deletes an item and removes it from every rig. */
export function deleteGearItem(gear: Gear, collection: GearCollection, id: string): Gear {
  if (!canDeleteGearItem(gear, id)) throw new Error(`Battery ${id} is the active rig's last`);
  const idField = RIG_ID_FIELDS[collection];
  return {
    ...gear,
    [collection]: removeRecord<GearItem>(gear[collection], id),
    rigs: gear.rigs.map((rig) => ({
      ...rig,
      [idField]: rig[idField].filter((itemId) => itemId !== id),
    })),
  };
}
