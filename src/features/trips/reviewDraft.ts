import type { EnergyDay } from '@/domain/energy/energy.schema';
import { getChargeWh, sumTotals } from '@/domain/energy/energyTotals';
import type { StopRecord } from '@/domain/trips/trip.schema';
import type { Formatter } from '@/lib/format/formatter';
import { joinLines } from '@/lib/format/listText';
import { formatObservedTime } from '@/lib/format/timeText';

/** Writes a paragraph per stop: its notes and recorded energy. A travel day goes to the next stop. */
export function draftReview(
  stops: StopRecord[],
  energyDays: EnergyDay[],
  { formatDateRange, formatEnergy }: Formatter,
): string {
  const paragraphs = stops.map(({ name, arrive, depart, notes }, index) => {
    const nextArrival = stops.at(index + 1)?.arrive;
    const totals = sumTotals(
      energyDays.filter(({ date }) => date >= arrive && date <= depart && date !== nextArrival),
    );
    return joinLines(
      `${name}, ${formatDateRange(arrive, depart)}`,
      notes.trim(),
      totals.observedMs > 0 &&
        `${formatEnergy(getChargeWh(totals))} into the battery and ${formatEnergy(totals.drawWh)} out, in ${formatObservedTime(totals.observedMs)}.`,
    );
  });
  return paragraphs.join('\n\n');
}
