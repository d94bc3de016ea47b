import { getDayOutlook, type DayOutlook } from '@/domain/power/dayOutlook';
import type { SolarDay } from '@/domain/sun/solarDay';
import { usePowerSystem } from './usePowerSystem';
import { useSetting } from './useSetting';

/** Returns the outlook of `day`. Without Pro, it has no energy and no window. */
export function useDayOutlook(day: SolarDay): DayOutlook {
  const system = usePowerSystem();
  const choice = useSetting('windowChoice');
  const isPro = useSetting('proUnlocked');
  const outlook = getDayOutlook(system, day, choice);
  return isPro ? outlook : { ...outlook, energyWh: null, window: null };
}
