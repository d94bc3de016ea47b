import type { Battery } from '../gear/gear.schema';
import { sumBy } from '../math/numbers';
import { MS_PER_DAY, type TimeRange } from '../time/timeRange';
import { getCapacityWh } from './batteryBank';
import { getLastPoint } from './chargeCurve';
import { projectCharge, type ChargeModel } from './chargeProjection';

/** A battery's last known charge. */
export type ChargeRecord = {
  batteryId: string;
  /** When the user or a monitor last gave a reading. */
  readAtMs: number;
  /** The reading, or its projection to the latest checkpoint. */
  soc: number;
  socAtMs: number;
};

type BankCharge = {
  soc: number;
  /** The time of the oldest reading that `soc` derives from. */
  readAtMs: number;
};

type BankMember = ChargeRecord & { capacityWh: number };

/** Omits each battery that has no record. */
function listBankMembers(
  batteries: readonly Battery[],
  records: readonly ChargeRecord[],
): BankMember[] {
  return batteries.flatMap((battery) => {
    const record = records.find(({ batteryId }) => batteryId === battery.id);
    return record ? { ...record, capacityWh: getCapacityWh(battery) } : [];
  });
}

function getWeightedSoc(members: readonly BankMember[]): number {
  const weightedSum = sumBy(members, ({ soc, capacityWh }) => soc * capacityWh);
  return Math.min(100, weightedSum / sumBy(members, ({ capacityWh }) => capacityWh));
}

function projectSoc(model: ChargeModel, startSoc: number, range: TimeRange): number {
  return getLastPoint(projectCharge(model, startSoc, range)).soc;
}

/** A battery supplies in proportion to its charge, and absorbs in proportion to its headroom. */
function applyBankChange(soc: number, bankStartSoc: number, bankEndSoc: number): number {
  if (bankEndSoc === bankStartSoc) return soc;
  return bankEndSoc < bankStartSoc
    ? bankEndSoc * (soc / bankStartSoc)
    : 100 - (100 - bankEndSoc) * ((100 - soc) / (100 - bankStartSoc));
}

/** Aligns `members` to the time of the latest one, then projects them to `nowMs` as one bank. */
function projectMembers(
  members: readonly BankMember[],
  model: ChargeModel,
  nowMs: number,
): BankMember[] {
  if (members.length === 0) return [];
  const latestMs = Math.max(...members.map(({ socAtMs }) => socAtMs));
  const alignedMembers = members.map((member) => ({
    ...member,
    soc: projectSoc(model, member.soc, { startMs: member.socAtMs, endMs: latestMs }),
  }));
  const startSoc = getWeightedSoc(alignedMembers);
  const endSoc = projectSoc(model, startSoc, { startMs: latestMs, endMs: nowMs });
  return alignedMembers.map((member) => ({
    ...member,
    soc: applyBankChange(member.soc, startSoc, endSoc),
  }));
}

/** Projects `records` to `nowMs`. A battery outside the bank keeps its charge. */
export function carryRecordsForward(
  records: readonly ChargeRecord[],
  model: ChargeModel | null,
  nowMs: number,
): ChargeRecord[] {
  const members = model
    ? projectMembers(listBankMembers(model.system.batteries, records), model, nowMs)
    : [];
  return records.map((record) => {
    const { soc } = members.find(({ batteryId }) => batteryId === record.batteryId) ?? record;
    return { ...record, soc, socAtMs: nowMs };
  });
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
  const { batteries } = model.system;
  const recentRecords = records.filter(({ readAtMs }) => Math.abs(nowMs - readAtMs) <= MS_PER_DAY);
  const members = listBankMembers(batteries, recentRecords);
  if (members.length < batteries.length) return null;
  return {
    soc: getWeightedSoc(projectMembers(members, model, nowMs)),
    readAtMs: Math.min(...members.map(({ readAtMs }) => readAtMs)),
  };
}
