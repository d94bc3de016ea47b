import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/lib/routes';
import { BatteryScene } from '@/shared/components/artwork/BatteryScene';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListCard } from '@/shared/components/ListCard';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { StackHeader } from '@/shared/components/StackHeader';
import { useServices } from '@/stores/context';
import { DeviceRow } from '../components/DeviceRow';
import { useMonitorPairing } from '../hooks/useMonitorPairing';
import { useMonitorScan, type ScanStatus } from '../hooks/useMonitorScan';

const SEARCHING_TEXT = {
  title: 'Looking for monitors…',
  message: 'Stand near the battery, and close its own app.',
};

const EMPTY_TEXTS: Record<ScanStatus, { title: string; message: string }> = {
  preparing: SEARCHING_TEXT,
  scanning: SEARCHING_TEXT,
  finished: {
    title: 'No monitors found',
    message: 'Close the battery’s own app, and switch on a load or charger to wake the monitor.',
  },
  bluetoothOff: { title: 'Bluetooth is off', message: 'Turn it on, then scan again.' },
  denied: {
    title: 'Bluetooth isn’t allowed',
    message: 'Wattle needs it to read your battery. Allow it in Settings, then scan again.',
  },
  unavailable: {
    title: 'No Bluetooth',
    message: 'This phone can’t read a monitor. You can enter the charge on Today instead.',
  },
  locationOff: {
    title: 'Location is off',
    message: 'This version of Android needs Location on to find Bluetooth devices.',
  },
  scanFailed: { title: 'The scan didn’t start', message: 'Wait half a minute, then scan again.' },
};

export function PairMonitorScreen({
  route,
  navigation,
}: StackScreenProps<'PairMonitor'>): ReactElement {
  const { batteryId } = route.params;
  const { appLifecycle } = useServices();
  const { status, devices, restartScan, stopScan } = useMonitorScan();
  const { candidateId, failure, tryDevice } = useMonitorPairing(batteryId, () =>
    navigation.goBack(),
  );
  const isScanning = status === 'preparing' || status === 'scanning';
  const hasDevices = devices.length > 0 && (isScanning || status === 'finished');

  function chooseDevice(deviceId: string): void {
    stopScan();
    tryDevice(deviceId);
  }

  return (
    <Screen
      header={<StackHeader title="Pair a monitor" />}
      footer={
        <>
          {status === 'denied' && (
            <Button label="Open Settings" onPress={appLifecycle.openSystemSettings} />
          )}
          <Button
            variant="secondary"
            label={isScanning ? 'Scanning…' : 'Scan again'}
            isBusy={isScanning}
            isDisabled={candidateId !== null}
            onPress={restartScan}
          />
        </>
      }
    >
      {failure === 'unsupported' && (
        <Notice message="Monitor not supported yet. If it’s a JBD or JK, it may have a PIN set or another app connected." />
      )}
      {failure !== null && failure !== 'unsupported' && (
        <Notice message="Wattle couldn’t connect to it. Move closer and try again." />
      )}
      {hasDevices ? (
        <>
          <SectionTitle title="Nearby devices" />
          <ListCard>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                batteryId={batteryId}
                isConnecting={device.id === candidateId}
                onPress={() => chooseDevice(device.id)}
              />
            ))}
          </ListCard>
          <EmptyState
            illustration={<BatteryScene width={150} />}
            title="Which one is yours?"
            message="It has the same name as in its own app. Wattle only reads it, and never changes its settings."
          />
        </>
      ) : (
        <EmptyState illustration={<BatteryScene />} {...EMPTY_TEXTS[status]} />
      )}
    </Screen>
  );
}
