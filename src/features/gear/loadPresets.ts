import type { Load } from '@/domain/gear/gear.schema';
import type { IconName } from '@/shared/components/Icon';

export type LoadFigures = Pick<Load, 'name' | 'avgW' | 'hoursPerDay'>;

type LoadPreset = LoadFigures & { icon: IconName };

/** Typical figures that fill the form, where the user can edit them. */
export const LOAD_PRESETS: LoadPreset[] = [
  { name: 'Fridge', avgW: 45, hoursPerDay: 12, icon: 'snow-outline' },
  { name: 'Lights', avgW: 10, hoursPerDay: 4, icon: 'bulb-outline' },
  { name: 'Water pump', avgW: 60, hoursPerDay: 0.5, icon: 'water-outline' },
  { name: 'Satellite internet', avgW: 25, hoursPerDay: 4, icon: 'wifi-outline' },
  { name: 'CPAP', avgW: 30, hoursPerDay: 8, icon: 'bed-outline' },
  { name: 'Laptop', avgW: 50, hoursPerDay: 2, icon: 'laptop-outline' },
];

export function getLoadIcon({ name }: Load): IconName {
  const preset = LOAD_PRESETS.find((candidate) =>
    name.toLowerCase().includes(candidate.name.toLowerCase()),
  );
  return preset?.icon ?? 'flash-outline';
}
