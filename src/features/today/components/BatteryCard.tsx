import { useState, type ReactElement } from 'react';
import { getBatteryTracker } from '@/domain/battery/batteryTracker';
import { useBatteryProjection } from '@/hooks/useBatteryProjection';
import { useDayForecast } from '@/hooks/useDayForecast';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { CardRows } from '@/shared/components/CardRows';
import { ListCard } from '@/shared/components/ListCard';
import { TrackerCard } from '@/shared/components/TrackerCard';
import { BatteryOutlookRow } from './BatteryOutlookRow';
import { ChargeSheet } from './ChargeSheet';
import { MissingGearRow } from './MissingGearRow';

export function BatteryCard(): ReactElement | null {
  const { spot, timeline } = useDayForecast();
  const { bank, panels, loads } = usePowerSystem();
  const projection = useBatteryProjection();
  const [isEnteringCharge, setIsEnteringCharge] = useState(false);
  const openChargeSheet = (): void => setIsEnteringCharge(true);

  if (!bank) {
    // Without panels, the setup card already asks for a battery.
    return panels.length === 0 ? null : (
      <ListCard>
        <MissingGearRow collection="batteries" />
      </ListCard>
    );
  }

  return (
    <>
      {projection ? (
        <TrackerCard
          tracker={getBatteryTracker(projection.model, timeline, projection.start)}
          tz={spot.tz}
          isLive={projection.isLive}
          onEditCharge={projection.isLive ? undefined : openChargeSheet}
        >
          <CardRows>
            {loads.length > 0 ? (
              <BatteryOutlookRow projection={projection} />
            ) : (
              <MissingGearRow collection="loads" />
            )}
          </CardRows>
        </TrackerCard>
      ) : (
        <Card>
          <CardHeader title="Battery" />
          <AppText color="textSecondary">
            How full is it now? Wattle works out sundown and sunrise from there.
          </AppText>
          <Button
            variant="secondary"
            icon="battery-half-outline"
            label="Enter the charge"
            onPress={openChargeSheet}
          />
        </Card>
      )}
      {isEnteringCharge && <ChargeSheet onClose={() => setIsEnteringCharge(false)} />}
    </>
  );
}
