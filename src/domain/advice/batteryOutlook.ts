import { findFirstTimeBelow, getLowestSoc } from '../battery/chargeCurve';
import { projectCharge, type ChargeModel, type ChargePoint } from '../battery/chargeProjection';
import { toOvercastSlices } from '../sun/overcast';
import { hasClearSkyEstimate } from '../sun/sliceSummary';
import { filterOverlapping, MS_PER_DAY, type TimeRange } from '../time/timeRange';

const OUTLOOK_DURATION_MS = 7 * MS_PER_DAY;

export type ChargeScenario = {
  points: ChargePoint[];
  lowestSoc: number;
  /** When the charge first falls below the warning level. */
  lowAtMs: number | null;
};

export type BatteryOutlook = TimeRange & {
  forecast: ChargeScenario;
  overcast: ChargeScenario;
  isClearSkyEstimate: boolean;
};

export function getOutlookRange({ timeMs }: ChargePoint): TimeRange {
  return { startMs: timeMs, endMs: timeMs + OUTLOOK_DURATION_MS };
}

function projectScenario(model: ChargeModel, start: ChargePoint): ChargeScenario {
  const points = projectCharge(model, start.soc, getOutlookRange(start));
  const lowAtMs = findFirstTimeBelow(points, model.system.bank.warningSoc);
  return { points, lowestSoc: getLowestSoc(points), lowAtMs };
}

/** Projects 7 days from `start`, under the forecast and under full overcast. */
export function getBatteryOutlook(model: ChargeModel, start: ChargePoint): BatteryOutlook {
  const range = getOutlookRange(start);
  const slices = filterOverlapping(model.slices, range);
  return {
    ...range,
    forecast: projectScenario(model, start),
    overcast: projectScenario({ ...model, slices: toOvercastSlices(slices) }, start),
    isClearSkyEstimate: hasClearSkyEstimate(slices),
  };
}
