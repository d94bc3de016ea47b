import {
  findRemainingWindow,
  getDayOutlook,
  OUTLOOK_DAY_COUNT,
  type ChargingWindow,
  type DayOutlook,
} from '@/domain/power/dayOutlook';
import { useDayForecast } from './useDayForecast';
import { useNow } from './useNow';
import { usePowerSystem } from './usePowerSystem';
import { useSetting } from './useSetting';

type ChargingWindows = {
  /** Today and the next two days. */
  outlooks: DayOutlook[];
  /** Today's window until it ends; then the best remaining one, or tomorrow's. */
  nextWindow: ChargingWindow | null;
};

export function useChargingWindows(): ChargingWindows {
  const { days } = useDayForecast().timeline;
  const system = usePowerSystem();
  const choice = useSetting('windowChoice');
  const nowMs = useNow();

  const outlooks = days
    .slice(0, OUTLOOK_DAY_COUNT)
    .map((day) => getDayOutlook(system, day, choice));
  const [today, tomorrow] = outlooks;
  if (today.window && nowMs < today.window.endMs) return { outlooks, nextWindow: today.window };
  return {
    outlooks,
    nextWindow: findRemainingWindow(system, today.day, choice, nowMs) ?? tomorrow.window,
  };
}
