import type { Gear, Panel, Rig } from './gear.schema';
import type { GearItem, GearItems } from './gearCollections';

export function findActiveRig(gear: Gear): Rig | undefined {
  return gear.rigs.find((rig) => rig.active);
}

function filterActive<Item extends GearItem>(items: Item[], rigIds: string[] | undefined): Item[] {
  return items.filter((item) => item.enabled && (rigIds === undefined || rigIds.includes(item.id)));
}

/** Returns the enabled items of the active rig, or every enabled item while there is no rig. */
export function getActiveGear(gear: Gear): GearItems {
  const rig = findActiveRig(gear);
  return {
    panels: filterActive(gear.panels, rig?.panelIds),
    batteries: filterActive(gear.batteries, rig?.batteryIds),
    loads: filterActive(gear.loads, rig?.loadIds),
    chargers: filterActive(gear.chargers, rig?.chargerIds),
  };
}

/** Portable panels are packed and deployed together. A fixed panel is always deployed. */
export function arePanelsPacked(panels: readonly Panel[]): boolean {
  return panels.some((panel) => !panel.deployed);
}
