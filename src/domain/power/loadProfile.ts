import type { Load } from '../gear/gear.schema';
import { sumBy } from '../math/numbers';
import { SLICE_MINUTES } from '../time/sliceGrid';
import { MINUTES_PER_DAY } from '../time/timeRange';

const SLICES_PER_HOUR = 60 / SLICE_MINUTES;
const SLICES_PER_DAY = MINUTES_PER_DAY / SLICE_MINUTES;

/** The mean load in watts for each slice of the local day, from midnight. */
export type LoadProfile = readonly number[];

export function getDailyLoadWh({ avgW, hoursPerDay }: Load): number {
  return avgW * hoursPerDay;
}

/** A load runs for `hoursPerDay` from its `startHour`, or is spread evenly when it has none. */
export function buildLoadProfile(loads: readonly Load[]): LoadProfile {
  const unscheduledLoads = loads.filter((load) => load.startHour === null);
  const baseW = sumBy(unscheduledLoads, getDailyLoadWh) / 24;
  const profile = new Array<number>(SLICES_PER_DAY).fill(baseW);
  for (const { avgW, hoursPerDay, startHour } of loads) {
    if (startHour === null) continue;
    const sliceCount = hoursPerDay * SLICES_PER_HOUR;
    for (let offset = 0; offset < sliceCount; offset += 1) {
      const index = (startHour * SLICES_PER_HOUR + offset) % SLICES_PER_DAY;
      profile[index] += avgW * Math.min(1, sliceCount - offset);
    }
  }
  return profile;
}

export function getLoadW(profile: LoadProfile, minuteOfDay: number): number {
  return profile[Math.floor(minuteOfDay / SLICE_MINUTES)];
}
