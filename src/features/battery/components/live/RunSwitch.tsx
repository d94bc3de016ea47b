import type { ReactElement } from 'react';
import type { ChargingRunKind } from '@/domain/charging/chargingRun.schema';
import { findActiveRun } from '@/domain/charging/chargingRuns';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useNow } from '@/hooks/useNow';
import { useFormatter } from '@/lib/format/useFormatter';
import { reportFailedWrite } from '@/lib/toast';
import type { ListRowProps } from '@/shared/components/ListRow';
import { PaddedRow } from '@/shared/components/PaddedRow';
import { Stepper } from '@/shared/components/Stepper';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useChargingStore } from '@/stores/context';

const END_STEP_MS = 30 * MS_PER_MINUTE;
const MAX_RUN_MS = 12 * MS_PER_HOUR;

type Props = Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'> & { kind: ChargingRunKind };

/** Starts and stops a run, and sets the time at which it ends by itself. */
export function RunSwitch({ kind, ...rowProps }: Props): ReactElement {
  const { formatTime } = useFormatter();
  const { tz } = useDayForecast().spot;
  const nowMs = useNow();
  const run = useChargingStore((state) => findActiveRun(state.runs, kind, nowMs));
  const isDetected = useChargingStore((state) => state.detectedDriveStartMs === run?.startMs);
  const setRunActive = useChargingStore((state) => state.setRunActive);
  const saveRun = useChargingStore((state) => state.saveRun);

  return (
    <>
      <SwitchRow
        {...rowProps}
        subtitle={isDetected ? 'Detected from motion' : rowProps.subtitle}
        isOn={run !== undefined}
        onChange={(isOn) => reportFailedWrite(setRunActive(kind, isOn))}
      />
      {run && !isDetected && (
        <PaddedRow>
          <Stepper
            label={`${rowProps.title} until`}
            text={formatTime(run.endMs, tz)}
            value={run.endMs}
            step={END_STEP_MS}
            limits={{ min: run.startMs + END_STEP_MS, max: run.startMs + MAX_RUN_MS }}
            onChange={(endMs) => reportFailedWrite(saveRun({ ...run, endMs }))}
          />
        </PaddedRow>
      )}
    </>
  );
}
