import { useDeferredValue } from 'react';
import { shallow } from 'zustand/shallow';
import type { Gear } from '@/domain/gear/gear.schema';
import { getPowerSystem } from '@/domain/power/powerSystem';
import type { CloudOverride } from '@/domain/settings/settings.schema';
import type { LocalDate } from '@/domain/time/localTime';
import { getFirstOutlookDate, getStopOutlook, type StopOutlook } from '@/domain/trips/stopOutlook';
import type { Stop } from '@/domain/trips/trip.schema';
import type { Forecast } from '@/domain/weather/forecast';
import { findNearestForecast } from '@/domain/weather/forecastCache';
import { createWeatherLookup } from '@/domain/weather/weatherLookup';
import { useNow } from '@/hooks/useNow';
import { useSetting } from '@/hooks/useSetting';
import { useValidForecasts } from '@/hooks/useValidForecasts';
import { useGearStore } from '@/stores/context';

type OutlookInputs = {
  firstDate: LocalDate;
  gear: Gear;
  forecast: Forecast | null;
  cloudOverride: CloudOverride | null;
};

/** One forecast arriving recomputes one stop, and opening a stop from its trip recomputes none. */
const outlookCache = new WeakMap<Stop, { inputs: OutlookInputs; outlook: StopOutlook }>();

function getCachedOutlook(stop: Stop, inputs: OutlookInputs): StopOutlook {
  const cached = outlookCache.get(stop);
  if (cached && shallow(cached.inputs, inputs)) return cached.outlook;
  const getWeather = createWeatherLookup(stop, inputs.forecast, inputs.cloudOverride);
  const outlook = getStopOutlook(stop, inputs.firstDate, getWeather, getPowerSystem(inputs.gear));
  outlookCache.set(stop, { inputs, outlook });
  return outlook;
}

/** Returns null on the first render, so that a long trip's screen opens before it is computed. */
export function useStopOutlooks(itinerary: Stop[]): StopOutlook[] | null {
  const gear = useGearStore((state) => state.gear);
  const cloudOverride = useSetting('cloudOverride');
  const nowMs = useNow();
  const forecasts = useValidForecasts();
  const stops = useDeferredValue<Stop[] | null>(itinerary, null);
  if (!stops) return null;
  return stops.map((stop) =>
    getCachedOutlook(stop, {
      firstDate: getFirstOutlookDate(stop, nowMs),
      gear,
      cloudOverride,
      forecast: findNearestForecast(forecasts, stop),
    }),
  );
}
