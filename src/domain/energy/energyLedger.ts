import type { BmsSample } from '../bms/bms.types';
import type { ChargingRun } from '../charging/chargingRun.schema';
import { findActiveRig, getActiveGear } from '../gear/activeGear';
import type { Gear } from '../gear/gear.schema';
import { getGearName, listGearItems } from '../gear/gearCollections';
import type { ZonedCoordinates } from '../location/coordinates';
import { createDarknessCheck } from '../sun/darkness';
import { getDayRange, getLocalDate, getMinuteOfDay } from '../time/localTime';
import { getDurationMs, MS_PER_MINUTE } from '../time/timeRange';
import { ENERGY_TOTAL_FIELDS, type EnergyDayHeader, type EnergyTotals } from './energy.schema';
import { creditInterval, getCreditingContext } from './energyCrediting';
import { ZERO_TOTALS } from './energyTotals';
import { createSampleIntegrator, type PowerInterval } from './sampleIntegrator';

/** Longer than the 3 min that it takes to confirm a drive. */
const REVISION_WINDOW_MS = 5 * MS_PER_MINUTE;

/** Amounts to add to one stored hour. A correction has negative amounts. */
export type EnergyEntry = { day: EnergyDayHeader; hour: number; amounts: EnergyTotals };

type Observation = {
  interval: PowerInterval;
  gear: Gear;
  tz: string;
  isDark: boolean;
  credited: EnergyTotals;
};

type RecordingState = { gear: Gear; spot: ZonedCoordinates; runs: readonly ChargingRun[] };

type EnergyLedger = {
  creditSample: (sample: BmsSample, state: RecordingState) => EnergyEntry[];
  /** Returns corrections for recent energy, because a drive is known only after it began. */
  reviseCredits: (runs: readonly ChargingRun[]) => EnergyEntry[];
};

function createDayHeader(gear: Gear, tz: string, timeMs: number): EnergyDayHeader {
  const rig = findActiveRig(gear);
  if (!rig) throw new Error('Recording energy requires an active rig');
  const activeGear = getActiveGear(gear);
  const panels = activeGear.panels.filter((panel) => panel.deployed);
  const date = getLocalDate(timeMs, tz);
  return {
    date,
    lengthMinutes: getDurationMs(getDayRange(date, tz)) / MS_PER_MINUTE,
    rigId: rig.id,
    rigName: rig.name,
    gearTags: listGearItems({ ...activeGear, panels }).map(getGearName),
  };
}

/** Credits `observation` under `runs`, and returns the difference from its previous credit. */
function creditObservation(observation: Observation, runs: readonly ChargingRun[]): EnergyEntry[] {
  const { interval, gear, tz, isDark, credited: previous } = observation;
  const credited = creditInterval(
    interval,
    getCreditingContext(gear, runs, interval.startMs, isDark),
  );
  observation.credited = credited;

  const changedFields = ENERGY_TOTAL_FIELDS.filter((field) => credited[field] !== previous[field]);
  if (changedFields.length === 0) return [];
  const amounts = { ...ZERO_TOTALS };
  for (const field of changedFields) amounts[field] = credited[field] - previous[field];
  const hour = Math.floor(getMinuteOfDay(interval.startMs, tz) / 60);
  return [{ day: createDayHeader(gear, tz, interval.startMs), hour, amounts }];
}

export function createEnergyLedger(): EnergyLedger {
  const integrator = createSampleIntegrator();
  const isDarkAt = createDarknessCheck();
  let recentObservations: Observation[] = [];

  return {
    creditSample(sample, { gear, spot, runs }) {
      const observations = integrator.addSample(sample).map((interval) => ({
        interval,
        gear,
        tz: spot.tz,
        isDark: isDarkAt(interval.startMs, spot),
        credited: ZERO_TOTALS,
      }));
      recentObservations = [...recentObservations, ...observations].filter(
        ({ interval }) => Math.abs(sample.timeMs - interval.startMs) <= REVISION_WINDOW_MS,
      );
      return observations.flatMap((observation) => creditObservation(observation, runs));
    },
    reviseCredits(runs) {
      return recentObservations.flatMap((observation) => creditObservation(observation, runs));
    },
  };
}
