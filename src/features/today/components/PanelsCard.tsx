import type { ReactElement } from 'react';
import { setPanelsPacked } from '@/domain/gear/gearChanges';
import type { PowerSystem } from '@/domain/power/powerSystem';
import { getEstimatedOutput } from '@/domain/power/solarOutput';
import { hasClearSkyEstimate } from '@/domain/sun/sliceSummary';
import { useChangeGear } from '@/hooks/useChangeGear';
import { useCurrentConditions } from '@/hooks/useCurrentConditions';
import { useDayForecast } from '@/hooks/useDayForecast';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useSavePanelAim } from '@/hooks/useSavePanelAim';
import { formatAim } from '@/lib/format/directionText';
import { joinDetails } from '@/lib/format/listText';
import { CLEAR_SKY_LABEL } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { Chip } from '@/shared/components/Chip';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SplitRow } from '@/shared/components/SplitRow';
import { RigSetupCard } from './RigSetupCard';

const PANEL_STATES = [
  { value: 'out', label: 'Out' },
  { value: 'packed', label: 'Packed' },
] as const;

function describePanelState({ portableW, fixedW, isPacked, aim }: PowerSystem): string {
  if (portableW === 0) return 'Fixed to the vehicle';
  if (isPacked) return fixedW > 0 ? 'Fixed panels only' : 'Packed away';
  return aim ? `Aimed ${formatAim(aim)}` : 'Lying flat';
}

export function PanelsCard(): ReactElement {
  const { formatNumber, formatSignedNumber, formatEnergy } = useFormatter();
  const [today] = useDayForecast().timeline.days;
  const conditions = useCurrentConditions();
  const system = usePowerSystem();
  const changeGear = useChangeGear();
  const savePanelAim = useSavePanelAim();
  if (system.panels.length === 0) return <RigSetupCard />;

  const { solarW, rechargePctPerHour, dailyWh, remainingWh } = getEstimatedOutput(
    system,
    today,
    conditions,
    conditions.timeMs,
  );
  const stateControl = (
    <SegmentedControl
      isCompact
      label="Portable panels"
      options={PANEL_STATES}
      value={system.isPacked ? 'packed' : 'out'}
      onChange={(state) => changeGear((gear) => setPanelsPacked(gear, state === 'packed'))}
    />
  );

  return (
    <Card isHighlighted>
      <CardHeader title="Your panels" trailing={system.portableW > 0 && stateControl} />
      <MetricRow>
        <Metric label="Output now" value={formatNumber(solarW)} unit="W" />
        {rechargePctPerHour !== null && (
          <Metric label="Recharge" value={formatSignedNumber(rechargePctPerHour, 1)} unit="%/h" />
        )}
        <Metric label="Today" value={formatNumber(dailyWh)} unit="Wh" />
      </MetricRow>
      <SplitRow
        trailing={system.aim && <Chip label="Lay flat" onPress={() => savePanelAim(null)} />}
      >
        <Caption>
          {joinDetails(
            describePanelState(system),
            remainingWh >= 1 && `${formatEnergy(remainingWh)} still to come`,
            hasClearSkyEstimate(today.slices) && CLEAR_SKY_LABEL,
          )}
        </Caption>
      </SplitRow>
    </Card>
  );
}
