import type { ReactElement } from 'react';
import { getSliceStartMs } from '@/domain/time/sliceGrid';
import { SKY_CLOUD_PCT, SKY_CONDITIONS, type SkyCondition } from '@/domain/weather/skyCondition';
import { useCurrentConditions } from '@/hooks/useCurrentConditions';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useSaveSettings } from '@/hooks/useSetting';
import { useSunPhase } from '@/hooks/useSunPhase';
import { SKY_ICONS, SKY_LABELS } from '@/lib/format/skyText';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ChoiceRow } from '@/shared/components/ChoiceRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { useServices } from '@/stores/context';

/** Sets the cloud cover by hand, until the next sunset. */
export function CloudSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { weatherSource } = useServices();
  const { lat, lon } = useDayForecast().spot;
  const { timeMs, weather } = useCurrentConditions();
  const { endMs } = useSunPhase().range;
  const saveSettings = useSaveSettings();
  const isManual = weather.source === 'manual';

  function chooseSky(sky: SkyCondition | null): void {
    const startMs = getSliceStartMs(timeMs);
    onClose();
    saveSettings({
      cloudOverride: sky && { cloudPct: SKY_CLOUD_PCT[sky], lat, lon, startMs, endMs },
    });
  }

  return (
    <Sheet title="How’s the sky?" onClose={onClose}>
      <AppText color="textSecondary">
        Wattle uses your answer until sunset{weatherSource && ', or until it gets a new forecast'}.
      </AppText>
      <RowGroup>
        {SKY_CONDITIONS.map((sky) => (
          <ChoiceRow
            key={sky}
            icon={SKY_ICONS[sky]}
            title={SKY_LABELS[sky]}
            isChecked={isManual && weather.cloudPct === SKY_CLOUD_PCT[sky]}
            onPress={() => chooseSky(sky)}
          />
        ))}
      </RowGroup>
      {isManual && (
        <Button variant="secondary" label="Remove my answer" onPress={() => chooseSky(null)} />
      )}
    </Sheet>
  );
}
