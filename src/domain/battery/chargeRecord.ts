import { MS_PER_DAY } from '../time/timeRange';
import { getCapacityWh } from './batteryBank';
import { getLastPoint } from './chargeCurve';
import { projectCharge, type ChargeModel } from './chargeProjection';

/** A battery's last known charge. */
export type ChargeRecord = {
  batteryId: string;
  /** When the user or a monitor last gave a reading. */
  readAtMs: number;
  /** The reading, or its projection to the latest gear change. */
  soc: number;
  socAtMs: number;
};

type BankCharge = {
  soc: number;
  /** The time of the oldest reading that `soc` derives from. */
  readAtMs: number;
};

/** Projects `record` to `nowMs`. A battery outside the bank keeps its charge. */
export function carryRecordForward(
  record: ChargeRecord,
  model: ChargeModel | null,
  nowMs: number,
): ChargeRecord {
  if (!model?.system.batteries.some(({ id }) => id === record.batteryId)) {
    return { ...record, socAtMs: nowMs };
  }
  const points = projectCharge(model, record.soc, { startMs: record.socAtMs, endMs: nowMs });
  return { ...record, soc: getLastPoint(points).soc, socAtMs: nowMs };
}

/**
 * Returns the bank's charge at `nowMs`, weighted by capacity.
 * Returns null when any battery has no reading from the last 24 h.
 */
export function getBankCharge(
  model: ChargeModel,
  records: readonly ChargeRecord[],
  nowMs: number,
): BankCharge | null {
  let weightedSoc = 0;
  let readAtMs = Infinity;
  for (const battery of model.system.batteries) {
    const record = records.find(({ batteryId }) => batteryId === battery.id);
    if (!record || Math.abs(nowMs - record.readAtMs) > MS_PER_DAY) return null;
    weightedSoc += carryRecordForward(record, model, nowMs).soc * getCapacityWh(battery);
    readAtMs = Math.min(readAtMs, record.readAtMs);
  }
  return { soc: Math.min(100, weightedSoc / model.system.bank.capacityWh), readAtMs };
}
