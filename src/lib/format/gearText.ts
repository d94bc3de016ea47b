import type { EnergySource } from '@/domain/energy/energyTotals';
import type { Battery } from '@/domain/gear/gear.schema';

export const CHEMISTRY_LABELS: Record<Battery['chemistry'], string> = {
  lifepo4: 'LiFePO4',
  agm: 'AGM',
};

export const SOURCE_LABELS: Record<EnergySource, string> = {
  solar: 'Solar',
  dcdc: 'DC-DC',
  generator: 'Generator',
  alternator: 'Alternator',
  other: 'Other',
};

/** Returns an empty string when neither is known. */
export function formatBrandAndModel({ brand, model }: Partial<Battery>): string {
  return [brand, model].filter(Boolean).join(' ');
}
