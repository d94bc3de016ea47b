import { getBatteryOutlook, type BatteryOutlook } from '@/domain/advice/batteryOutlook';
import type { BatteryProjection } from '@/hooks/useBatteryProjection';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useFormatter } from '@/lib/format/useFormatter';
import type { OutlookTextContext } from '../batteryOutlookText';

export function useBatteryOutlook({ model, start }: BatteryProjection): {
  outlook: BatteryOutlook;
  textContext: OutlookTextContext;
} {
  const { tz } = useDayForecast().spot;
  const formatter = useFormatter();
  return {
    outlook: getBatteryOutlook(model, start),
    textContext: { warningSoc: model.system.bank.warningSoc, nowMs: start.timeMs, tz, formatter },
  };
}
