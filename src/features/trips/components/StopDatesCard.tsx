import { useState, type ReactElement } from 'react';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/time/localTime';
import { countNights, shiftDates } from '@/domain/trips/stopDates';
import { MAX_NIGHT_COUNT, type StopDates } from '@/domain/trips/trip.schema';
import { formatCount } from '@/lib/format/listText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Stepper } from '@/shared/components/Stepper';
import { DatePicker } from './DatePicker';

const PICKER_TITLES = { arrive: 'Arrive on', depart: 'Leave on' };

type Props = { dates: StopDates; errors: Partial<StopDates>; onChange: (dates: StopDates) => void };

/** Moving the arrival keeps the number of nights. A tap on either figure opens the date picker. */
export function StopDatesCard({
  dates: { arrive, depart },
  errors,
  onChange,
}: Props): ReactElement {
  const { formatDateWithWeekday } = useFormatter();
  const [pickedField, setPickedField] = useState<keyof StopDates | null>(null);
  const dates = { arrive, depart };
  const nightCount = countNights(dates);

  function applyPickedDate(date: LocalDate): void {
    onChange(
      pickedField === 'arrive'
        ? shiftDates(dates, countDaysBetween(arrive, date))
        : { arrive, depart: date },
    );
  }

  return (
    <Card>
      <Stepper
        label="Arrive"
        icon="calendar-outline"
        text={formatDateWithWeekday(arrive)}
        value={0}
        error={errors.arrive}
        onChange={(dayOffset) => onChange(shiftDates(dates, dayOffset))}
        onPress={() => setPickedField('arrive')}
      />
      <Divider />
      <Stepper
        label="Leave"
        icon="calendar-outline"
        text={formatDateWithWeekday(depart)}
        unit={nightCount >= 0 ? formatCount(nightCount, 'night') : undefined}
        value={nightCount}
        limits={{ min: 0, max: MAX_NIGHT_COUNT }}
        error={errors.depart}
        onChange={(nights) => onChange({ arrive, depart: addDays(arrive, nights) })}
        onPress={() => setPickedField('depart')}
      />
      {pickedField && (
        <DatePicker
          title={PICKER_TITLES[pickedField]}
          date={dates[pickedField]}
          onPick={applyPickedDate}
          onClose={() => setPickedField(null)}
        />
      )}
    </Card>
  );
}
