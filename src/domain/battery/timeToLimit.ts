import type { Battery } from '../gear/gear.schema';
import { MS_PER_HOUR } from '../time/timeRange';
import { WARNING_SOC } from './batteryBank';

/** Currents below this are within a monitor's noise. */
const IDLE_AMPS = 0.05;

type TimeToLimit = { targetSoc: number; durationMs: number };

export function getCurrentDirection(amps: number): 'charging' | 'discharging' | 'idle' {
  if (Math.abs(amps) < IDLE_AMPS) return 'idle';
  return amps > 0 ? 'charging' : 'discharging';
}

/** Returns the time to 100% or to the warning level at a constant current; null if not applicable. */
export function getTimeToLimit(
  battery: Battery,
  { soc, amps }: { soc: number; amps: number },
): TimeToLimit | null {
  if (getCurrentDirection(amps) === 'idle') return null;
  const targetSoc = amps > 0 ? 100 : WARNING_SOC[battery.chemistry];
  const hours = (((targetSoc - soc) / 100) * battery.capacityAh) / amps;
  return hours > 0 ? { targetSoc, durationMs: hours * MS_PER_HOUR } : null;
}
