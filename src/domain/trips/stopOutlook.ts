import { sumBy } from '../math/numbers';
import { getDayOutlook, getFlatEnergyWh, type DayOutlook } from '../power/dayOutlook';
import type { PowerSystem } from '../power/powerSystem';
import type { WindowChoice } from '../settings/settings.schema';
import { toOvercastSlices } from '../sun/overcast';
import { getMeanSkyCondition } from '../sun/sliceSummary';
import { buildSolarDays, type SolarSlice } from '../sun/solarDay';
import type { SkyCondition } from '../weather/skyCondition';
import type { WeatherLookup } from '../weather/weatherLookup';
import { countNights } from './stopDates';
import type { Stop } from './trip.schema';

/** `overcastWh` accompanies a clear-sky estimate, and is otherwise null. */
type StopDay = DayOutlook & { overcastWh: number | null };

export type StopOutlook = {
  stop: Stop;
  /** Arrival to departure, inclusive, in the stop's time zone. */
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

export function getStopOutlook(
  stop: Stop,
  getWeather: WeatherLookup,
  system: PowerSystem,
  windowChoice: WindowChoice,
): StopOutlook {
  const solarDays = buildSolarDays(stop.arrive, countNights(stop) + 1, stop, getWeather);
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
