import { useState, type ReactElement } from 'react';
import { getEfficiencyPct } from '@/domain/sun/solarConditions';
import { useCurrentConditions } from '@/hooks/useCurrentConditions';
import { useFormatter } from '@/lib/format/useFormatter';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';
import { Sheet } from '@/shared/components/Sheet';
import { CloudSheet } from './CloudSheet';

export function ConditionsCard(): ReactElement {
  const { formatNumber, formatTemperature, temperatureSymbol } = useFormatter();
  const conditions = useCurrentConditions();
  const [openSheet, setOpenSheet] = useState<'efficiency' | 'cloud' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { source, cloudPct, tempC } = conditions.weather;
  const efficiencyPct = getEfficiencyPct(conditions);

  return (
    <Card>
      <MetricRow>
        <Metric
          label="Efficiency"
          value={efficiencyPct === null ? null : formatNumber(efficiencyPct)}
          unit="%"
          onPress={() => setOpenSheet('efficiency')}
        />
        <Metric
          label={source === 'manual' ? 'Your cloud' : 'Cloud'}
          value={cloudPct === null ? null : formatNumber(cloudPct)}
          unit="%"
          icon="pencil"
          onPress={() => setOpenSheet('cloud')}
        />
        <Metric
          label="Temperature"
          value={tempC === null ? null : formatTemperature(tempC)}
          unit={temperatureSymbol}
        />
      </MetricRow>
      {openSheet === 'cloud' && <CloudSheet onClose={closeSheet} />}
      {openSheet === 'efficiency' && (
        <Sheet title="Efficiency" onClose={closeSheet}>
          <AppText color="textSecondary">
            The sun that reaches flat ground now, as a share of what a clear sky would give here at
            this time.
          </AppText>
          <MetricRow>
            <Metric label="Now" value={formatNumber(conditions.irradianceWPerM2)} unit="W/m²" />
            <Metric
              label="With a clear sky"
              value={formatNumber(conditions.clearSkyWPerM2)}
              unit="W/m²"
            />
          </MetricRow>
        </Sheet>
      )}
    </Card>
  );
}
