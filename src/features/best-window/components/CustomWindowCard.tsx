import { useState, type ReactElement } from 'react';
import type { WindowChoice } from '@/domain/settings/settings.schema';
import { MINUTES_PER_DAY } from '@/domain/time/timeRange';
import { useFormatter } from '@/lib/format/useFormatter';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Stepper } from '@/shared/components/Stepper';

const TIME_STEPS = { step: 30, limits: { min: 0, max: MINUTES_PER_DAY } };

type Props = { choice: WindowChoice; onChange: (choice: WindowChoice) => void };

/** Sets the custom start and end. An invalid range stays on screen and is not saved. */
export function CustomWindowCard({ choice, onChange }: Props): ReactElement {
  const { formatMinuteOfDay } = useFormatter();
  const [invalidChoice, setInvalidChoice] = useState<WindowChoice | null>(null);
  const shownChoice = invalidChoice ?? choice;

  function changeRange(changes: Partial<WindowChoice>): void {
    const nextChoice = { ...shownChoice, ...changes };
    const isValid = nextChoice.customStartMinute < nextChoice.customEndMinute;
    setInvalidChoice(isValid ? null : nextChoice);
    if (isValid) onChange(nextChoice);
  }

  return (
    <Card>
      <Stepper
        {...TIME_STEPS}
        label="Start"
        text={formatMinuteOfDay(shownChoice.customStartMinute)}
        value={shownChoice.customStartMinute}
        onChange={(customStartMinute) => changeRange({ customStartMinute })}
      />
      <Divider />
      <Stepper
        {...TIME_STEPS}
        label="End"
        text={formatMinuteOfDay(shownChoice.customEndMinute)}
        value={shownChoice.customEndMinute}
        error={invalidChoice ? 'The end must be after the start.' : undefined}
        onChange={(customEndMinute) => changeRange({ customEndMinute })}
      />
    </Card>
  );
}
