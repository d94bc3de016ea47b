import { createChargeModel } from '@/domain/battery/chargeModel';
import type { ChargeModel, ChargePoint } from '@/domain/battery/chargeProjection';
import { getBankCharge } from '@/domain/battery/chargeRecord';
import { useChargeStore, useChargingStore, useMonitorStore } from '@/stores/context';
import { selectLiveSample } from '@/stores/monitor.store';
import { useDayForecast } from './useDayForecast';
import { useNow } from './useNow';
import { usePowerSystem } from './usePowerSystem';

export type BatteryProjection = {
  model: ChargeModel;
  /** The bank's present charge. */
  start: ChargePoint;
  readAtMs: number;
  /** Whether every battery's monitor is connected. Otherwise the charge is an estimate. */
  isLive: boolean;
};

/** Returns the inputs of every projection; null without a battery or a recent charge reading. */
export function useBatteryProjection(): BatteryProjection | null {
  const { slices } = useDayForecast().timeline;
  const system = usePowerSystem();
  const nowMs = useNow();
  const runs = useChargingStore((state) => state.runs);
  const records = useChargeStore((state) => state.records);
  const isLive = useMonitorStore((state) =>
    system.batteries.every((battery) => selectLiveSample(state, battery)),
  );

  const model = createChargeModel(system, slices, runs, nowMs);
  const charge = model && getBankCharge(model, records, nowMs);
  if (!model || !charge) return null;
  return { model, start: { timeMs: nowMs, soc: charge.soc }, readAtMs: charge.readAtMs, isLive };
}
