import type { ReactElement, ReactNode } from 'react';
import type { Battery } from '@/domain/gear/gear.schema';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useStackNavigation } from '@/lib/routes';
import { BatteryScene } from '@/shared/components/artwork/BatteryScene';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ChargingSwitches } from './ChargingSwitches';
import { MonitorCard } from './MonitorCard';
import { MonitorReadings } from './MonitorReadings';

type Props = {
  header: ReactNode;
  battery: Battery | undefined;
  onSelectBattery: (batteryId: string) => void;
};

export function LiveView({ header, battery, onSelectBattery }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { batteries } = usePowerSystem();

  if (!battery) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label="Add a battery"
            onPress={() => navigation.navigate('GearForm', { collection: 'batteries' })}
          />
        }
      >
        <EmptyState
          illustration={<BatteryScene />}
          title="No battery in your rig"
          message="Add one, or switch one on in Gear. Then pair its monitor to see it live."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {batteries.length > 1 && (
        <ChipGroup>
          {batteries.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === battery.id}
              onPress={() => onSelectBattery(id)}
            />
          ))}
        </ChipGroup>
      )}
      {battery.bleDeviceId === null ? (
        <EmptyState
          illustration={<BatteryScene width={180} />}
          title="See it live"
          message="Wattle reads the JBD and JK Bluetooth monitors built into many lithium batteries."
        >
          <Button
            icon="bluetooth"
            label="Pair a monitor"
            onPress={() => navigation.navigate('PairMonitor', { batteryId: battery.id })}
          />
        </EmptyState>
      ) : (
        <MonitorReadings battery={battery} />
      )}
      <ChargingSwitches />
      {battery.bleDeviceId !== null && <MonitorCard battery={battery} />}
    </Screen>
  );
}
