import type { AltCharger, Battery, Gear, Load, Panel, Rig } from './gear.schema';

export type GearItemByCollection = {
  panels: Panel;
  batteries: Battery;
  loads: Load;
  chargers: AltCharger;
};

export type GearCollection = keyof GearItemByCollection;
export type GearItem = GearItemByCollection[GearCollection];
export type GearItems = { [Collection in GearCollection]: GearItemByCollection[Collection][] };

export const GEAR_COLLECTIONS = ['panels', 'batteries', 'loads', 'chargers'] as const;

/** The field of a rig that lists the ids of each collection. */
export const RIG_ID_FIELDS = {
  panels: 'panelIds',
  batteries: 'batteryIds',
  loads: 'loadIds',
  chargers: 'chargerIds',
} as const satisfies Record<GearCollection, keyof Rig>;

export const EMPTY_GEAR: Gear = {
  panels: [],
  batteries: [],
  loads: [],
  chargers: [],
  rigs: [],
  panelOrientation: null,
};

const CHARGER_NAMES: Record<AltCharger['kind'], string> = {
  dcdc: 'DC-DC charger',
  generator: 'Generator',
  alternator: 'Alternator',
};

export function getGearName(item: GearItem): string {
  return 'name' in item ? item.name : CHARGER_NAMES[item.kind];
}

export function listGearItems({ panels, batteries, loads, chargers }: GearItems): GearItem[] {
  return [...panels, ...batteries, ...loads, ...chargers];
}
