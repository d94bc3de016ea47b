import type { ReactElement } from 'react';
import { useFormatter } from '@/lib/format/useFormatter';
import { Hint } from '@/shared/components/Hint';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';
import type { StopView } from '../hooks/useTripOutlook';

export function StopMetrics({ view }: { view: StopView }): ReactElement {
  const { formatNumber, formatEnergy } = useFormatter();
  const { meanDailyWh, meanOvercastWh, isClearSkyEstimate, charge } = view;
  return (
    <>
      <MetricRow>
        <Metric
          label={isClearSkyEstimate ? 'Solar, clear day' : 'Solar a day'}
          value={meanDailyWh === null ? null : formatNumber(meanDailyWh)}
          unit="Wh"
        />
        <Metric
          label="Lowest battery"
          value={charge && formatNumber(charge.lowestSoc)}
          unit="%"
          color={charge?.isLow ? 'danger' : undefined}
        />
      </MetricRow>
      {meanOvercastWh !== null && (
        <Hint icon="cloud-outline" text={`${formatEnergy(meanOvercastWh)} a day if overcast`} />
      )}
    </>
  );
}
