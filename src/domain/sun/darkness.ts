import type { ZonedCoordinates } from '../location/coordinates';
import { addDays, getLocalDate } from '../time/localTime';
import { getSunTimes, type SunTimes } from './sunTimes';

type DarknessCheck = (timeMs: number, spot: ZonedCoordinates) => boolean;

function isBetweenSunriseAndSunset(sunTimes: SunTimes, timeMs: number): boolean {
  return sunTimes.kind === 'normal' && timeMs >= sunTimes.sunriseMs && timeMs < sunTimes.sunsetMs;
}

/** Returns a check for frequent calls: it computes sun times once per date and position. */
export function createDarknessCheck(): DarknessCheck {
  let cache: { key: string; yesterday: SunTimes; today: SunTimes } | undefined;

  return (timeMs, spot) => {
    const date = getLocalDate(timeMs, spot.tz);
    const key = `${date} ${spot.lat} ${spot.lon}`;
    if (cache?.key !== key) {
      cache = {
        key,
        yesterday: getSunTimes(addDays(date, -1), spot),
        today: getSunTimes(date, spot),
      };
    }
    // Yesterday's sunset can follow midnight.
    const isSunUp =
      cache.today.kind === 'polarDay' ||
      isBetweenSunriseAndSunset(cache.today, timeMs) ||
      isBetweenSunriseAndSunset(cache.yesterday, timeMs);
    return !isSunUp;
  };
}
