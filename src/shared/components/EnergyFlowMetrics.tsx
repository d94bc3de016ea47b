import type { ReactElement } from 'react';
import { useFormatter } from '@/lib/format/useFormatter';
import { Metric } from './Metric';
import { MetricRow } from './MetricRow';

type Props = { flow: { chargeWh: number; drawWh: number } | null };

/** A monitor sees charge minus load, so the labels name the battery and not the panels. */
export function EnergyFlowMetrics({ flow }: Props): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <MetricRow>
      <Metric label="Into battery" value={flow && formatNumber(flow.chargeWh)} unit="Wh" />
      <Metric label="Out of battery" value={flow && formatNumber(flow.drawWh)} unit="Wh" />
    </MetricRow>
  );
}
