import { resolveAimTarget, type AimTarget, type ResolvedTarget } from '@/domain/aim/aimTarget';
import { useChargingWindows } from '@/hooks/useChargingWindows';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useNow } from '@/hooks/useNow';

export function useResolvedTarget(target: AimTarget): ResolvedTarget | null {
  const { spot, timeline } = useDayForecast();
  const { nextWindow } = useChargingWindows();
  const nowMs = useNow();
  return resolveAimTarget(target, { spot, timeline, nextWindow, nowMs });
}
