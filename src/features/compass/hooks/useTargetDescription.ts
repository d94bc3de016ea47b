import type { ResolvedTarget } from '@/domain/aim/aimTarget';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useSunPhase } from '@/hooks/useSunPhase';
import { useFormatter } from '@/lib/format/useFormatter';

/** Says which time an aim is for, or why there is no aim. */
export function useTargetDescription(target: ResolvedTarget | null): string {
  const { formatTime, formatTimeRange } = useFormatter();
  const [today] = useDayForecast().timeline.days;
  const phase = useSunPhase();
  if (!target) {
    return phase.kind === 'polarNight'
      ? 'Polar night: the sun doesn’t rise'
      : 'The sun is down for that whole time';
  }
  if (target.kind === 'sun') return `For the sun at ${formatTime(target.timeMs, today.tz)}`;

  const dayText = target.range.startMs >= today.endMs ? 'tomorrow, ' : '';
  const rangeText = dayText + formatTimeRange(target.range, today.tz);
  if (target.kind !== 'morning') return `For ${rangeText}`;
  return `${phase.isSunUp ? 'Dark by then' : 'Sun is down'}. For ${rangeText}`;
}
