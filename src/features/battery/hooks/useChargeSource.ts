import { useShallow } from 'zustand/react/shallow';
import { getCurrentDirection } from '@/domain/battery/timeToLimit';
import { getCreditingContext, splitChargeWatts } from '@/domain/energy/energyCrediting';
import { ENERGY_SOURCES, type EnergySource } from '@/domain/energy/energyTotals';
import { getBankPower } from '@/domain/energy/sampleIntegrator';
import { findMaxBy } from '@/domain/math/numbers';
import { useNow } from '@/hooks/useNow';
import { useSunPhase } from '@/hooks/useSunPhase';
import { useChargingStore, useGearStore, useMonitorStore } from '@/stores/context';
import { selectLiveSample } from '@/stores/monitor.store';

/** Returns the source that is credited with most of the present charge; null when there is none. */
export function useChargeSource(): { source: EnergySource | null; isDark: boolean } {
  const nowMs = useNow();
  const isDark = !useSunPhase().isSunUp;
  const gear = useGearStore((state) => state.gear);
  const runs = useChargingStore((state) => state.runs);
  const samples = useMonitorStore(
    useShallow((state) =>
      gear.batteries.flatMap((battery) => selectLiveSample(state, battery) ?? []),
    ),
  );
  if (samples.length === 0) return { source: null, isDark };

  const power = getBankPower(samples);
  if (getCurrentDirection(power.watts / power.volts) !== 'charging')
    return { source: null, isDark };
  const wattsBySource = splitChargeWatts(power, getCreditingContext(gear, runs, nowMs, isDark));
  return { source: findMaxBy(ENERGY_SOURCES, (source) => wattsBySource[source]) ?? null, isDark };
}
