import { sumBy } from '../math/numbers';
import { getDayOutlook, getFlatEnergyWh, type DayOutlook } from '../power/dayOutlook';
import type { PowerSystem } from '../power/powerSystem';
import type { WindowChoice } from '../settings/settings.schema';
import { toOvercastSlices } from '../sun/overcast';
import { getMeanSkyCondition } from '../sun/sliceSummary';
import { buildSolarDays, type SolarSlice } from '../sun/solarDay';
import { countDaysBetween, getLocalDate, type LocalDate } from '../time/localTime';
import type { SkyCondition } from '../weather/skyCondition';
import type { WeatherLookup } from '../weather/weatherLookup';
import type { Stop } from './trip.schema';

/** `overcastWh` accompanies a clear-sky estimate, and is otherwise null. */
type StopDay = DayOutlook & { overcastWh: number | null };

export type StopOutlook = {
  stop: Stop;
  /** The first date to departure, inclusive, in the stop's time zone. */
  days: StopDay[];
  slices: SolarSlice[];
  /** null without panels. */
  meanDailyWh: number | null;
  /** The mean when every day that lacks a forecast is overcast. */
  meanOvercastWh: number;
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
  system: PowerSystem,
  windowChoice: WindowChoice,
): StopOutlook {
  const solarDays = buildSolarDays(
    firstDate,
    countDaysBetween(firstDate, stop.depart) + 1,
    stop,
    getWeather,
  );
  const days = solarDays.map((day): StopDay => {
    const outlook = getDayOutlook(system, day, { ...windowChoice, mode: 'optimal' });
    const overcastWh = outlook.isClearSkyEstimate
      ? getFlatEnergyWh(system, toOvercastSlices(day.slices), day)
      : null;
    return { ...outlook, overcastWh };
  });
  const slices = solarDays.flatMap((day) => day.slices);
  const hasPanels = system.panels.length > 0;
  return {
    stop,
    days,
    slices,
    meanDailyWh: hasPanels ? sumBy(days, (day) => day.energyWh ?? 0) / days.length : null,
    meanOvercastWh: sumBy(days, (day) => day.overcastWh ?? day.energyWh ?? 0) / days.length,
    sky: getMeanSkyCondition(slices),
    isClearSkyEstimate: days.some((day) => day.isClearSkyEstimate),
    hasForecast: slices.some((slice) => slice.weather.source === 'forecast'),
  };
}
