import type { ReactElement } from 'react';
import { GEAR_LIMITS } from '@/domain/gear/gear.schema';
import { useFormatter } from '@/lib/format/useFormatter';
import { ListCard } from '@/shared/components/ListCard';
import { PaddedRow } from '@/shared/components/PaddedRow';
import { Stepper } from '@/shared/components/Stepper';
import { SwitchRow } from '@/shared/components/SwitchRow';

const DEFAULT_START_HOUR = 18;

type Props = { startHour: number | null; onChange: (startHour: number | null) => void };

export function LoadScheduleCard({ startHour, onChange }: Props): ReactElement {
  const { formatMinuteOfDay } = useFormatter();
  return (
    <ListCard>
      <SwitchRow
        title="Runs at a set time"
        subtitle="So evening use counts against the night"
        isOn={startHour !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_START_HOUR : null)}
      />
      {startHour !== null && (
        <PaddedRow>
          <Stepper
            label="Starts at"
            text={formatMinuteOfDay(startHour * 60)}
            value={startHour}
            limits={GEAR_LIMITS.startHour}
            onChange={onChange}
          />
        </PaddedRow>
      )}
    </ListCard>
  );
}
