import { countNights } from '@/domain/trips/stopDates';
import { useDayForecast } from '@/hooks/useDayForecast';
import { formatCount, joinDetails } from '@/lib/format/listText';
import { formatYearSuffix } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useItinerary } from './useTrip';

/** "30 Jun – 19 Jul · 3 stops · 19 nights". */
export function useTripSummary(tripId: string): string {
  const { formatDateRange } = useFormatter();
  const { today } = useDayForecast();
  const itinerary = useItinerary(tripId);
  if (itinerary.length === 0) return 'No stops yet';

  const { arrive } = itinerary[0];
  const { depart } = itinerary[itinerary.length - 1];
  return joinDetails(
    formatDateRange(arrive, depart) + formatYearSuffix(depart, today),
    formatCount(itinerary.length, 'stop'),
    formatCount(countNights({ arrive, depart }), 'night'),
  );
}
