import { sumBy } from '../math/numbers';
import { deployPanels, type PowerSystem } from '../power/powerSystem';
import { getOvercastWh, getSolarWh } from '../power/solarOutput';
import { getMeanSkyCondition, hasClearSkyEstimate } from '../sun/sliceSummary';
import {
  buildSolarDays,
  concatSlices,
  getSunPathRange,
  type SolarDay,
  type SolarSlice,
} from '../sun/solarDay';
import { countDaysBetween, getLocalDate, type LocalDate } from '../time/localTime';
import type { SkyCondition } from '../weather/skyCondition';
import type { WeatherLookup } from '../weather/weatherLookup';
import type { Stop } from './trip.schema';

export type StopOutlook = {
  stop: Stop;
  /** The first date to departure, inclusive, in the stop's time zone. */
  days: SolarDay[];
  slices: SolarSlice[];
  /** null without panels. */
  meanDailyWh: number | null;
  /** Accompanies a clear-sky estimate, and is otherwise null. */
  meanOvercastWh: number | null;
  sky: SkyCondition | null;
  isClearSkyEstimate: boolean;
  hasForecast: boolean;
};

/** Returns today while the stop is under way, so that its outlook omits the days that have passed. */
export function getFirstOutlookDate({ arrive, depart, tz }: Stop, nowMs: number): LocalDate {
  const today = getLocalDate(nowMs, tz);
  if (today < arrive) return arrive;
  return today < depart ? today : depart;
}

export function getStopOutlook(
  stop: Stop,
  firstDate: LocalDate,
  getWeather: WeatherLookup,
  presentSystem: PowerSystem,
): StopOutlook {
  const system = deployPanels(presentSystem);
  const days = buildSolarDays(
    firstDate,
    countDaysBetween(firstDate, stop.depart) + 1,
    stop,
    getWeather,
  );
  const slices = concatSlices(days);
  const isClearSkyEstimate = hasClearSkyEstimate(slices);

  function getDailyMean(getEnergyWh: (day: SolarDay) => number): number | null {
    return system.panels.length > 0 ? sumBy(days, getEnergyWh) / days.length : null;
  }

  return {
    stop,
    days,
    slices,
    meanDailyWh: getDailyMean((day) => getSolarWh(system, day.slices, getSunPathRange(day))),
    meanOvercastWh: isClearSkyEstimate ? getDailyMean((day) => getOvercastWh(system, day)) : null,
    sky: getMeanSkyCondition(slices),
    isClearSkyEstimate,
    hasForecast: days[0].slices.some((slice) => slice.weather.source === 'forecast'),
  };
}
