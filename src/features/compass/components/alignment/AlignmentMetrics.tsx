import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isNearlyFlat } from '@/domain/aim/panelAim';
import { formatAngle, formatBearing } from '@/lib/format/directionText';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';
import type { Alignment } from '../../alignment.types';

export function AlignmentMetrics({ readout, target }: Alignment): ReactElement {
  // No panel faces below the horizon.
  const aim = useStore(readout, (state) =>
    state.aim && state.aim.tiltDeg <= 90 ? state.aim : null,
  );
  const direction = aim && !isNearlyFlat(aim) ? formatBearing(aim.azimuthDeg) : null;
  const tilt = aim && formatAngle(aim.tiltDeg);
  return (
    <MetricRow>
      <Metric
        label="Direction"
        value={direction}
        unit={isNearlyFlat(target) ? undefined : `of ${formatBearing(target.azimuthDeg)}`}
      />
      <Metric label="Panel tilt" value={tilt} unit={`of ${formatAngle(target.tiltDeg)}`} />
    </MetricRow>
  );
}
