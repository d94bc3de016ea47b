import { getDayOutlook, type DayOutlook } from '@/domain/power/dayOutlook';
import { getOvercastWh } from '@/domain/power/solarOutput';
import type { SolarDay } from '@/domain/sun/solarDay';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useSetting } from '@/hooks/useSetting';

/** `overcastWh` accompanies a clear-sky estimate, and is otherwise null. */
type StopDayOutlook = DayOutlook & { overcastWh: number | null };

/** Returns a function that computes one day of a stop, with its optimal window. */
export function useStopDayOutlook(): (day: SolarDay) => StopDayOutlook {
  const system = usePowerSystem();
  const windowChoice = useSetting('windowChoice');
  return (day) => {
    const outlook = getDayOutlook(system, day, { ...windowChoice, mode: 'optimal' });
    const needsOvercastFigure = outlook.isClearSkyEstimate && outlook.energyWh !== null;
    return { ...outlook, overcastWh: needsOvercastFigure ? getOvercastWh(system, day) : null };
  };
}
