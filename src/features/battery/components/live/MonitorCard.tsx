import { useState, type ReactElement } from 'react';
import type { Battery } from '@/domain/gear/gear.schema';
import { setBatteryMonitor } from '@/domain/gear/gearChanges';
import { useChangeGear } from '@/hooks/useChangeGear';
import { formatBrandAndModel } from '@/lib/format/gearText';
import { useStackNavigation } from '@/lib/routes';
import { Confirmation } from '@/shared/components/Confirmation';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';

export function MonitorCard({ battery }: { battery: Battery }): ReactElement {
  const navigation = useStackNavigation();
  const changeGear = useChangeGear();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  function unpairMonitor(): void {
    closeSheet();
    changeGear((gear) => setBatteryMonitor(gear, battery.id, null));
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="battery-half-outline"
          tone="success"
          title="Brand and model"
          subtitle={formatBrandAndModel(battery) || 'Not set'}
          onPress={() =>
            navigation.navigate('GearForm', { collection: 'batteries', itemId: battery.id })
          }
        />
        <ListRow
          icon="bluetooth-outline"
          tone="info"
          title="Pair again"
          subtitle="For a new phone or monitor"
          onPress={() => navigation.navigate('PairMonitor', { batteryId: battery.id })}
        />
        <ListRow
          icon="unlink-outline"
          tone="neutral"
          title="Unpair monitor"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <Sheet title="Unpair this monitor?" onClose={closeSheet}>
          <Confirmation
            message="Wattle stops reading it. Your history stays."
            confirmLabel="Unpair"
            onConfirm={unpairMonitor}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
