import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { resolveCurrentSpot, type CurrentSpot } from '@/domain/location/currentSpot';
import type { Position } from '@/domain/location/spot.schema';
import { buildSolarTimeline, type SolarTimeline } from '@/domain/sun/solarTimeline';
import type { LocalDate } from '@/domain/time/localTime';
import { FORECAST_DAY_COUNT, type Forecast } from '@/domain/weather/forecast';
import { findNearestForecast } from '@/domain/weather/forecastCache';
import { createWeatherLookup, type WeatherLookup } from '@/domain/weather/weatherLookup';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { useSpotStore } from '@/stores/context';
import { useLocalDate } from './useLocalDate';
import { useSetting } from './useSetting';
import { useValidForecasts } from './useValidForecasts';

type DayForecast = {
  spot: CurrentSpot;
  today: LocalDate;
  forecast: Forecast | null;
  getWeather: WeatherLookup;
  timeline: SolarTimeline;
};

const DayForecastContext = createContext<DayForecast | null>(null);

/** Returns the current spot, with its sun and weather from yesterday through the next 7 days. */
export function useDayForecast(): DayForecast {
  return useRequiredContext(DayForecastContext, 'DayForecastContext');
}

type Props = { position: Position; children: ReactNode };

/** Computes the slices once for every screen, and again when the spot, date or weather changes. */
export function DayForecastProvider({ position, children }: Props): ReactElement {
  const spots = useSpotStore((state) => state.spots);
  const spot = useMemo(() => resolveCurrentSpot(position, spots), [position, spots]);
  const today = useLocalDate(spot.tz);
  const forecasts = useValidForecasts();
  const cloudOverride = useSetting('cloudOverride');

  const dayForecast = useMemo(() => {
    const forecast = findNearestForecast(forecasts, spot);
    const getWeather = createWeatherLookup(spot, forecast, cloudOverride);
    const timeline = buildSolarTimeline(today, FORECAST_DAY_COUNT, spot, getWeather);
    return { spot, today, forecast, getWeather, timeline };
  }, [spot, today, forecasts, cloudOverride]);

  return <DayForecastContext value={dayForecast}>{children}</DayForecastContext>;
}
