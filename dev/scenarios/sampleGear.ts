import type { AltCharger, Battery, Gear, Load, Panel } from '@/domain/gear/gear.schema';
import { EMPTY_GEAR } from '@/domain/gear/gearCollections';
import { createRigWithAllGear } from '@/domain/gear/rigChanges';
import { MONITOR_IDS } from '../fakes/bms/monitors.fake';
import { createSerialId } from '../fakes/ids.fake';

export const BLANKET: Panel = {
  id: createSerialId(1),
  name: 'Blanket',
  ratedW: 200,
  type: 'blanket',
  efficiencyLossPct: 15,
  isFixedMount: false,
  deployed: true,
  enabled: true,
};
export const FOLDING_PANEL: Panel = {
  ...BLANKET,
  id: createSerialId(2),
  name: 'Folding panel',
  ratedW: 120,
  type: 'rigid',
};

export const HOUSE_BATTERY: Battery = {
  id: createSerialId(11),
  name: 'House battery',
  chemistry: 'lifepo4',
  capacityAh: 200,
  nominalV: 12,
  brand: null,
  model: null,
  bleDeviceId: null,
  enabled: true,
};
export const PAIRED_BATTERY: Battery = {
  ...HOUSE_BATTERY,
  brand: 'Berger',
  model: 'Lithium Batterie Pro',
  bleDeviceId: MONITOR_IDS.jbd,
};
export const TRAILER_BATTERY: Battery = {
  ...HOUSE_BATTERY,
  id: createSerialId(12),
  name: 'Trailer battery',
  capacityAh: 100,
};

export const FRIDGE: Load = {
  id: createSerialId(21),
  name: 'Fridge',
  avgW: 45,
  hoursPerDay: 12,
  startHour: null,
  enabled: true,
};
export const LIGHTS: Load = {
  ...FRIDGE,
  id: createSerialId(22),
  name: 'Lights',
  avgW: 10,
  hoursPerDay: 4,
};
export const SATELLITE: Load = {
  ...FRIDGE,
  id: createSerialId(23),
  name: 'Satellite internet',
  avgW: 25,
  hoursPerDay: 8,
};

export const DCDC_CHARGER: AltCharger = {
  id: createSerialId(31),
  kind: 'dcdc',
  ratedA: 25,
  enabled: true,
};
export const GENERATOR: AltCharger = {
  id: createSerialId(32),
  kind: 'generator',
  ratedA: 20,
  enabled: true,
};

/** Returns gear whose items are all in one active rig. */
export function createRigGear(items: Partial<Gear>, rigName = 'My rig'): Gear {
  const gear = { ...EMPTY_GEAR, ...items };
  return {
    ...gear,
    rigs: [{ ...createRigWithAllGear(gear, createSerialId(41), rigName), active: true }],
  };
}

export const BASIC_GEAR = createRigGear({
  panels: [BLANKET],
  batteries: [HOUSE_BATTERY],
  loads: [FRIDGE],
});

const BIG_LAP_GEAR = createRigGear(
  {
    panels: [BLANKET, FOLDING_PANEL],
    batteries: [PAIRED_BATTERY],
    loads: [FRIDGE, LIGHTS, { ...SATELLITE, enabled: false }],
    chargers: [DCDC_CHARGER, GENERATOR],
  },
  'Big lap',
);

export const SAMPLE_GEAR: Gear = {
  ...BIG_LAP_GEAR,
  rigs: [...BIG_LAP_GEAR.rigs, createRigWithAllGear(BASIC_GEAR, createSerialId(42), 'Weekender')],
};
