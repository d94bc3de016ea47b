import type { Coordinates } from '../location/coordinates';
import type { SkyDirection } from '../math/vector';
import type { ChargingWindow } from '../power/dayOutlook';
import type { SolarTimeline } from '../sun/solarTimeline';
import { getSunPosition } from '../sun/sunPosition';
import { MS_PER_HOUR, type TimeRange } from '../time/timeRange';
import { getAimForRange, toPanelAim, type PanelAim } from './panelAim';

const MORNING_DURATION_MS = 3 * MS_PER_HOUR;

export const BAND_HOURS = [0, 3, 6] as const;

export type BandHours = (typeof BAND_HOURS)[number];
export type SunBand = { hoursAhead: BandHours; sun: SkyDirection };

/** What the user chose to aim at. */
export type AimTarget =
  | { kind: 'sun'; hoursAhead: BandHours }
  | { kind: 'window' }
  | { kind: 'planStep'; range: TimeRange; aim: PanelAim };

export type ResolvedTarget =
  | { kind: 'sun'; aim: PanelAim; timeMs: number }
  /** `morning` replaces a sun that is below the horizon. */
  | { kind: 'window' | 'planStep' | 'morning'; aim: PanelAim; range: TimeRange };

type TargetContext = {
  spot: Coordinates;
  timeline: SolarTimeline;
  nextWindow: ChargingWindow | null;
  nowMs: number;
};

export function getSunBands(nowMs: number, spot: Coordinates): SunBand[] {
  return BAND_HOURS.map((hoursAhead) => ({
    hoursAhead,
    sun: getSunPosition(nowMs + hoursAhead * MS_PER_HOUR, spot),
  }));
}

/** Returns the aim for the first 3 h of the daylight that follows `timeMs`. */
function findMorningTarget({ days, slices }: SolarTimeline, timeMs: number): ResolvedTarget | null {
  const sunTimes = days.find((day) => day.sunTimes.solarNoonMs > timeMs)?.sunTimes;
  if (sunTimes?.kind !== 'normal') return null;
  const range = { startMs: sunTimes.sunriseMs, endMs: sunTimes.sunriseMs + MORNING_DURATION_MS };
  const aim = getAimForRange(slices, range);
  return aim && { kind: 'morning', aim, range };
}

/** Returns null when there is no sun to aim at. */
export function resolveAimTarget(
  target: AimTarget,
  { spot, timeline, nextWindow, nowMs }: TargetContext,
): ResolvedTarget | null {
  if (target.kind === 'planStep') return target;
  if (target.kind === 'window') {
    return nextWindow && { kind: 'window', aim: nextWindow.aim, range: nextWindow };
  }
  const timeMs = nowMs + target.hoursAhead * MS_PER_HOUR;
  const sun = getSunPosition(timeMs, spot);
  if (sun.altitudeDeg <= 0) return findMorningTarget(timeline, timeMs);
  return { kind: 'sun', aim: toPanelAim(sun), timeMs };
}
