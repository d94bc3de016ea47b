import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/lib/theme';
import type { BleDevice } from '@/services/ble/ble.types';
import { ListRow } from '@/shared/components/ListRow';
import { usePowerSystem } from '@/hooks/usePowerSystem';

const STRONG_SIGNAL_DBM = -70;

type Props = { device: BleDevice; batteryId: string; isConnecting: boolean; onPress: () => void };

function describeSignal(rssi: number | null): string | undefined {
  if (rssi === null) return undefined;
  return rssi >= STRONG_SIGNAL_DBM ? 'Close by' : 'Further away';
}

export function DeviceRow({ device, batteryId, isConnecting, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const owner = usePowerSystem().batteries.find(
    ({ id, bleDeviceId }) => bleDeviceId === device.id && id !== batteryId,
  );
  if (owner) {
    return (
      <ListRow
        icon="bluetooth"
        tone="neutral"
        title={device.name}
        subtitle={`Paired with ${owner.name}`}
      />
    );
  }
  return (
    <ListRow
      icon="bluetooth"
      tone="info"
      title={device.name}
      subtitle={isConnecting ? 'Connecting…' : describeSignal(device.rssi)}
      trailing={
        isConnecting && <ActivityIndicator aria-label="Connecting" color={colors.textSecondary} />
      }
      onPress={onPress}
    />
  );
}
