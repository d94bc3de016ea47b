import type { ReactElement } from 'react';
import { getTimeToLimit } from '@/domain/battery/timeToLimit';
import type { Battery } from '@/domain/gear/gear.schema';
import { SOURCE_LABELS } from '@/lib/format/gearText';
import { formatTimeSpan } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Card } from '@/shared/components/Card';
import { Hint } from '@/shared/components/Hint';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';
import { Notice } from '@/shared/components/Notice';
import { useEnergyStore, useMonitorStore } from '@/stores/context';
import { selectMonitorState } from '@/stores/monitor.store';
import { useChargeSource } from '../../hooks/useChargeSource';
import { AfterDarkPrompt } from './AfterDarkPrompt';
import { ChargeRing } from './ChargeRing';
import { ConnectionNotice } from './ConnectionNotice';
import { CurrentTiles } from './CurrentTiles';

export function MonitorReadings({ battery }: { battery: Battery }): ReactElement {
  const { formatNumber, formatTemperature, temperatureSymbol } = useFormatter();
  const state = useMonitorStore((monitors) => selectMonitorState(monitors, battery));
  const lastSample = useMonitorStore((monitors) => monitors.sampleByBatteryId[battery.id]);
  const hasWriteFailed = useEnergyStore((energy) => energy.hasWriteFailed);
  const { source, isDark } = useChargeSource();
  const sample = state === 'connected' ? lastSample : undefined;
  const tempC = sample?.tempC ?? null;
  const isSourceUnknown = source === 'solar' && isDark;
  const limit = sample && getTimeToLimit(battery, sample);

  return (
    <>
      <ConnectionNotice batteryId={battery.id} state={state} lastSample={lastSample} />
      {hasWriteFailed && (
        <Notice tone="danger" message="History isn’t being saved. Check your phone’s storage." />
      )}
      {isSourceUnknown && <AfterDarkPrompt />}
      <ChargeRing battery={battery} soc={lastSample?.soc ?? null} isLive={sample !== undefined} />
      <CurrentTiles sample={sample} />
      <Card>
        <MetricRow>
          <Metric label="Voltage" value={sample ? formatNumber(sample.volts, 1) : null} unit="V" />
          <Metric
            label="Temperature"
            value={tempC === null ? null : formatTemperature(tempC)}
            unit={temperatureSymbol}
          />
          <Metric
            label="Source"
            value={sample && source && !isSourceUnknown ? SOURCE_LABELS[source] : null}
          />
        </MetricRow>
        {limit && (
          <Hint
            icon="time-outline"
            text={`${limit.targetSoc === 100 ? 'Full' : `Down to ${limit.targetSoc}%`} in ${formatTimeSpan(limit.durationMs)} at this rate`}
          />
        )}
      </Card>
    </>
  );
}
