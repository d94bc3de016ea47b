import { useEffect, useState } from 'react';
import type { BleDevice, BluetoothState, ScanFailure } from '@/services/ble/ble.types';
import { useLifecycleStore, useServices } from '@/stores/context';

const SCAN_DURATION_MS = 12_000;

export type ScanStatus =
  'preparing' | 'scanning' | 'finished' | Exclude<BluetoothState, 'ready'> | ScanFailure;

type MonitorScan = {
  status: ScanStatus;
  devices: BleDevice[];
  restartScan: () => void;
  stopScan: () => void;
};

/** Asks for Bluetooth and lists every named device, because only its reply identifies a monitor. */
export function useMonitorScan(): MonitorScan {
  const { bmsLink, clock } = useServices();
  const runWithSystemDialog = useLifecycleStore((state) => state.runWithSystemDialog);
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const [status, setStatus] = useState<ScanStatus>('preparing');
  const [devices, setDevices] = useState<BleDevice[]>([]);

  useEffect(() => {
    if (status !== 'preparing') return;
    runWithSystemDialog(bmsLink.requestPermission)
      .then(bmsLink.getBluetoothState)
      .then((state) => setStatus(state === 'ready' ? 'scanning' : state))
      .catch(() => setStatus('scanFailed'));
  }, [bmsLink, runWithSystemDialog, status]);

  useEffect(() => {
    if (status !== 'scanning' || !isForeground) return;
    const stopScanning = bmsLink.scan((device) => {
      setDevices((current) =>
        current.some(({ id }) => id === device.id) ? current : [...current, device],
      );
    }, setStatus);
    const cancelTimer = clock.startTimer(() => setStatus('finished'), SCAN_DURATION_MS);
    return () => {
      stopScanning();
      cancelTimer();
    };
  }, [bmsLink, clock, isForeground, status]);

  return {
    status,
    devices,
    restartScan: () => setStatus('preparing'),
    stopScan: () => setStatus('finished'),
  };
}
