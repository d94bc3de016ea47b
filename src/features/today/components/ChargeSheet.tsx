import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { SOC_LIMITS } from '@/domain/battery/batteryBank';
import { useBatteryProjection } from '@/hooks/useBatteryProjection';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { formatAge } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { createNumberField } from '@/lib/forms/numberField';
import { useFormState } from '@/lib/forms/useFormState';
import { AppText } from '@/shared/components/AppText';
import { FormSheet } from '@/shared/components/FormSheet';
import { NumberField } from '@/shared/components/NumberField';
import { useChargeStore, useClockStore, useMonitorStore } from '@/stores/context';
import { selectLiveSample } from '@/stores/monitor.store';

/** Asks for the charge of each battery that has no connected monitor. */
export function ChargeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const formatter = useFormatter();
  const system = usePowerSystem();
  const projection = useBatteryProjection();
  const saveReadings = useChargeStore((state) => state.saveReadings);
  const syncClock = useClockStore((state) => state.syncClock);
  const offlineBatteries = useMonitorStore(
    useShallow((state) => system.batteries.filter((battery) => !selectLiveSample(state, battery))),
  );
  // The fields stay the same when a monitor connects while the user types.
  const [batteries] = useState(offlineBatteries);

  const form = useFormState({
    initialValues: Object.fromEntries(batteries.map(({ id }) => [id, ''])),
    schema: z.record(z.string(), createNumberField(SOC_LIMITS, '%', formatter)),
    onSubmit: (socByBatteryId) => saveReadings(socByBatteryId, syncClock()),
  });

  return (
    <FormSheet title="Charge now" submitLabel="Save charge" form={form} onClose={onClose}>
      <AppText color="textSecondary">
        {projection
          ? `Wattle’s estimate comes from a reading taken ${formatAge(projection.start.timeMs - projection.readAtMs)}.`
          : 'Read it from your battery’s display or app. Wattle asks again after a day.'}
      </AppText>
      {batteries.map(({ id, name }, index) => (
        <NumberField
          key={id}
          label={name}
          unit="%"
          autoFocus={index === 0}
          {...form.getFieldProps(id)}
        />
      ))}
    </FormSheet>
  );
}
