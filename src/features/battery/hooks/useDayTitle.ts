import type { LocalDate } from '@/domain/time/localTime';
import { useDayForecast } from '@/hooks/useDayForecast';
import { findRelativeDayName, formatYearSuffix } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';

/** "Today", "Wed 30 Jun", or "Tue 30 Jun 2026" in another year. */
export function useDayTitle(date: LocalDate): string {
  const { today } = useDayForecast();
  const { formatDateWithWeekday } = useFormatter();
  return (
    findRelativeDayName(date, today) ?? formatDateWithWeekday(date) + formatYearSuffix(date, today)
  );
}
