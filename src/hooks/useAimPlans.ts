import { getAimPlans, type AimPlan } from '@/domain/aim/aimPlan';
import { getRemainingDaylight } from '@/domain/sun/sunPhase';
import { useDayForecast } from './useDayForecast';
import { useNow } from './useNow';
import { usePowerSystem } from './usePowerSystem';
import { useSunPhase } from './useSunPhase';

/** Returns the plans for the daylight that is left; empty without sun or a portable panel. */
export function useAimPlans(): AimPlan[] {
  const { slices } = useDayForecast().timeline;
  const system = usePowerSystem();
  const phase = useSunPhase();
  const nowMs = useNow();
  return system.portableW > 0
    ? getAimPlans(system, slices, getRemainingDaylight(phase, nowMs))
    : [];
}
