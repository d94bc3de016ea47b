import { BIRDSVILLE } from '@dev/scenarios/campsites';
import { createChargeModel } from '@/domain/battery/chargeModel';
import type { ChargingRun } from '@/domain/charging/chargingRun.schema';
import type { Gear } from '@/domain/gear/gear.schema';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { getPowerSystem } from '@/domain/power/powerSystem';
import { buildSolarTimeline, type SolarTimeline } from '@/domain/sun/solarTimeline';

/** Converts a Birdsville time such as "07-01T10:30" in 2027. */
export function parseBirdsvilleTime(text: string) {
  return Date.parse(`2027-${text}+10:00`);
}

type TimelineOptions = { date?: string; spot?: ZonedCoordinates; cloudPct?: number };

/** By default, clear days at Birdsville from 1 July 2027. */
export function createTimeline({
  date = '2027-07-01',
  spot = BIRDSVILLE,
  cloudPct = 0,
}: TimelineOptions = {}) {
  return buildSolarTimeline(date, 8, spot, () => ({ source: 'forecast', cloudPct, tempC: 20 }));
}

export function createModel(gear: Gear, { slices }: SolarTimeline, runs: ChargingRun[] = []) {
  return createChargeModel(getPowerSystem(gear), slices, runs, Infinity)!;
}
