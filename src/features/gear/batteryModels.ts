import type { Battery } from '@/domain/gear/gear.schema';
import { formatBrandAndModel } from '@/lib/format/gearText';

export type BatteryModel = Partial<Pick<Battery, 'chemistry' | 'capacityAh' | 'nominalV'>> & {
  brand: string;
  model?: string;
};

/** Each entry has only the values that its source states. docs/battery-monitors.md credits them. */
const BATTERY_MODELS: BatteryModel[] = [
  { brand: 'Accurat', capacityAh: 200, nominalV: 24 },
  { brand: 'ACES', model: 'AL24V300HFA', capacityAh: 300, nominalV: 24 },
  { brand: 'Amptron' },
  { brand: 'Basen Green', model: 'BG-24100', nominalV: 24 },
  {
    brand: 'Berger',
    model: 'Lithium Batterie Pro',
    chemistry: 'lifepo4',
    capacityAh: 200,
    nominalV: 12,
  },
  { brand: 'Bulltron' },
  { brand: 'Chins', capacityAh: 300, nominalV: 12 },
  { brand: 'Creabest', chemistry: 'lifepo4' },
  { brand: 'Dometic Büttner', model: 'Tempra' },
  { brand: 'ECO-WORTHY', chemistry: 'lifepo4', capacityAh: 100, nominalV: 12 },
  { brand: 'ECO-WORTHY', chemistry: 'lifepo4', capacityAh: 150, nominalV: 12 },
  { brand: 'Ective' },
  { brand: 'Eleksol', capacityAh: 300, nominalV: 12 },
  { brand: 'Enerdrive', model: 'B-TEC' },
  { brand: 'Epoch', model: 'Essential', capacityAh: 460, nominalV: 12 },
  { brand: 'Exotronic', model: 'JK Smart Bluetooth', capacityAh: 100, nominalV: 12 },
  { brand: 'Exotronic', model: 'JK Smart Bluetooth', capacityAh: 200, nominalV: 12 },
  { brand: 'Fogstar', model: 'Drift', capacityAh: 628 },
  { brand: 'iTechworld', model: 'iTECH120X PRO', chemistry: 'lifepo4', capacityAh: 135 },
  { brand: 'Kings' },
  { brand: 'LANPWR', chemistry: 'lifepo4', capacityAh: 100, nominalV: 12 },
  { brand: 'Lion Energy', model: 'Safari UT1300' },
  { brand: 'Liontron', model: 'LX', chemistry: 'lifepo4', capacityAh: 40, nominalV: 12 },
  { brand: 'Liontron', model: 'LX', chemistry: 'lifepo4', capacityAh: 55, nominalV: 12 },
  { brand: 'Liontron', model: 'LX', chemistry: 'lifepo4', capacityAh: 150, nominalV: 12 },
  { brand: 'Liontron', model: 'NG', chemistry: 'lifepo4', capacityAh: 150, nominalV: 12 },
  { brand: 'Lithionics' },
  { brand: 'LiTime', chemistry: 'lifepo4', capacityAh: 100, nominalV: 24 },
  { brand: 'Lossigy', chemistry: 'lifepo4', capacityAh: 100, nominalV: 48 },
  { brand: 'Muller Energy' },
  { brand: 'Overkill Solar' },
  { brand: 'Perfektium' },
  { brand: 'Power Queen', capacityAh: 100, nominalV: 24 },
  { brand: 'PowerUrus', chemistry: 'lifepo4', capacityAh: 100, nominalV: 12 },
  { brand: 'Redodo', capacityAh: 100, nominalV: 24 },
  { brand: 'Renogy', model: 'RBT100LFP12-BT', chemistry: 'lifepo4', capacityAh: 100, nominalV: 12 },
  { brand: 'RVPOWER', chemistry: 'lifepo4', capacityAh: 100, nominalV: 12 },
  { brand: 'SBL', model: 'Connect', chemistry: 'lifepo4', capacityAh: 150, nominalV: 12 },
  { brand: 'SOK' },
  { brand: 'Super-B', model: 'Epsilon' },
  { brand: 'Supervolt', model: 'Jumbo', capacityAh: 480 },
  { brand: 'Supervolt', model: 'Ultra', chemistry: 'lifepo4' },
  { brand: 'Titan', capacityAh: 120, nominalV: 12 },
  { brand: 'Ultimatron' },
  { brand: 'Vatrer', chemistry: 'lifepo4', capacityAh: 100, nominalV: 48 },
  { brand: 'VoltX' },
  { brand: 'WattCycle', model: 'Mini Super', chemistry: 'lifepo4', capacityAh: 314, nominalV: 12 },
  { brand: 'Wattstunde' },
];

/** Returns the models that contain every word of `query`, such as "eco worthy 100Ah". */
export function searchBatteryModels(query: string): BatteryModel[] {
  const words = query.toLowerCase().replaceAll('-', '').split(/\s+/);
  return BATTERY_MODELS.filter((model) => {
    const text = `${formatBrandAndModel(model)} ${model.capacityAh ?? ''}Ah ${model.nominalV ?? ''}V`;
    return words.every((word) => text.toLowerCase().replaceAll('-', '').includes(word));
  });
}
