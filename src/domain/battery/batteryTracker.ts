import { getLoadW } from '../power/loadProfile';
import { getSolarW } from '../power/powerSystem';
import { hasClearSkyEstimate } from '../sun/sliceSummary';
import type { SolarTimeline } from '../sun/solarTimeline';
import { getSunPhase } from '../sun/sunPhase';
import { getMinuteOfDay } from '../time/localTime';
import { filterOverlapping, MS_PER_DAY, type TimeRange } from '../time/timeRange';
import { findArrivalTime, findFirstTimeBelow, getLowestSoc, getSocAt } from './chargeCurve';
import { projectCharge, type ChargeModel, type ChargePoint } from './chargeProjection';

export type BatteryTracker = {
  /** From now to the next sunrise, or for 24 h when there is none. */
  points: ChargePoint[];
  /** null after dark and in polar conditions. */
  sundown: ChargePoint | null;
  /** null in polar conditions. */
  sunrise: ChargePoint | null;
  lowestSoc: number;
  warningSoc: number;
  /** The present load. */
  loadW: number;
  /** When the charge falls below the warning level, up to the morning's recovery. */
  lowAtMs: number | null;
  fullAtMs: number | null;
  emptyAtMs: number | null;
  verdict: 'sufficient' | 'low' | 'noLoads';
  isClearSkyEstimate: boolean;
};

/** Returns the next sunrise to its solar noon; null in polar conditions. */
function findNextMorning(timeline: SolarTimeline, nowMs: number): TimeRange | null {
  const { kind, day } = getSunPhase(timeline, nowMs);
  const nextDay = kind === 'day' ? timeline.days.find(({ date }) => date > day.date) : day;
  if (nextDay?.sunTimes.kind !== 'normal') return null;
  return { startMs: nextDay.sunTimes.sunriseMs, endMs: nextDay.sunTimes.solarNoonMs };
}

/** Returns when solar output first exceeds the load, or the end of `morning` if it never does. */
function getRecoveryTimeMs({ system, slices }: ChargeModel, morning: TimeRange): number {
  const surplusSlice = filterOverlapping(slices, morning).find(
    (slice) => getSolarW(system, slice) > getLoadW(system.loadProfile, slice.minuteOfDay),
  );
  return Math.max(morning.startMs, surplusSlice?.startMs ?? morning.endMs);
}

function getVerdict({ system }: ChargeModel, lowAtMs: number | null): BatteryTracker['verdict'] {
  if (lowAtMs !== null) return 'low';
  return system.loads.length === 0 ? 'noLoads' : 'sufficient';
}

export function getBatteryTracker(
  model: ChargeModel,
  timeline: SolarTimeline,
  { timeMs: nowMs, soc }: ChargePoint,
): BatteryTracker {
  const phase = getSunPhase(timeline, nowMs);
  const morning = findNextMorning(timeline, nowMs);
  const chartEndMs = morning?.startMs ?? nowMs + MS_PER_DAY;
  const range = { startMs: nowMs, endMs: morning ? getRecoveryTimeMs(model, morning) : chartEndMs };
  const points = projectCharge(model, soc, range);
  const getPoint = (timeMs: number): ChargePoint => ({ timeMs, soc: getSocAt(points, timeMs) });

  const sundown = phase.kind === 'day' && morning ? getPoint(phase.range.endMs) : null;
  // A low charge that recovers by sundown does not fail the sunrise check.
  const { warningSoc } = model.system.bank;
  const checkStartMs = sundown && sundown.soc >= warningSoc ? sundown.timeMs : nowMs;
  const checkedPoints = points.filter((point) => point.timeMs >= checkStartMs);
  const lowAtMs = findFirstTimeBelow(checkedPoints, warningSoc);

  return {
    points: [...points.filter((point) => point.timeMs < chartEndMs), getPoint(chartEndMs)],
    sundown,
    sunrise: morning && getPoint(morning.startMs),
    lowestSoc: getLowestSoc(points),
    warningSoc,
    loadW: getLoadW(model.system.loadProfile, getMinuteOfDay(nowMs, phase.day.tz)),
    lowAtMs,
    fullAtMs: findArrivalTime(points, 100),
    emptyAtMs: findArrivalTime(points, 0),
    verdict: getVerdict(model, lowAtMs),
    isClearSkyEstimate: hasClearSkyEstimate(filterOverlapping(model.slices, range)),
  };
}
