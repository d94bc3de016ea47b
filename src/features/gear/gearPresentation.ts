import type { GearCollection, GearItem } from '@/domain/gear/gearCollections';
import { getDailyLoadWh } from '@/domain/power/loadProfile';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/listText';
import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import { getLoadIcon } from './loadPresets';

type CollectionPresentation = {
  title: string;
  addLabel: string;
  noun: string;
  examples: string;
  icon: IconName;
  tone: Tone;
};

export const COLLECTION_PRESENTATION: Record<GearCollection, CollectionPresentation> = {
  panels: {
    title: 'Panels',
    addLabel: 'Add a panel',
    noun: 'panel',
    examples: 'Rigid, folding or a blanket',
    icon: 'grid-outline',
    tone: 'accent',
  },
  batteries: {
    title: 'Batteries',
    addLabel: 'Add a battery',
    noun: 'battery',
    examples: 'LiFePO4 or AGM',
    icon: 'battery-half-outline',
    tone: 'success',
  },
  loads: {
    title: 'Camp gear',
    addLabel: 'Add camp gear',
    noun: 'camp gear',
    examples: 'Fridge, lights, laptop and more',
    icon: 'snow-outline',
    tone: 'info',
  },
  chargers: {
    title: 'Chargers',
    addLabel: 'Add a charger',
    noun: 'charger',
    examples: 'DC-DC, generator or alternator',
    icon: 'speedometer-outline',
    tone: 'warning',
  },
};

export function getGearIcon(collection: GearCollection, item: GearItem): IconName {
  if ('avgW' in item) return getLoadIcon(item);
  if ('kind' in item && item.kind !== 'generator') return 'car-outline';
  return COLLECTION_PRESENTATION[collection].icon;
}

export function describeGearItem(item: GearItem, formatter: Formatter): string {
  const { formatExactNumber, formatEnergy, formatHourLabel } = formatter;
  if ('ratedW' in item) {
    return joinDetails(
      `${item.ratedW} W`,
      item.isFixedMount ? 'fixed to the vehicle' : 'portable',
      !item.deployed && 'packed',
    );
  }
  if ('capacityAh' in item) {
    return joinDetails(`${formatExactNumber(item.capacityAh)} Ah`, `${item.nominalV} V`);
  }
  if ('ratedA' in item) return `Up to ${formatExactNumber(item.ratedA)} A`;
  const schedule = item.startHour === null ? '' : ` from ${formatHourLabel(item.startHour * 60)}`;
  return joinDetails(
    `${formatExactNumber(item.avgW)} W for ${formatExactNumber(item.hoursPerDay)} h${schedule}`,
    `${formatEnergy(getDailyLoadWh(item))} a day`,
  );
}
