import type { BmsReading } from '@/domain/bms/bms.types';
import type { Unsubscribe } from '@/lib/subscription';
import type { BleTransport, BluetoothState } from '../ble/ble.types';

/** Why a session ended. `unsupported` means that the device gave no known reply. */
export type SessionEnd = 'disconnected' | 'unsupported' | Exclude<BluetoothState, 'ready'>;

export type MonitorState = 'connecting' | 'connected' | SessionEnd;

export type MonitorListeners = {
  onState: (state: MonitorState) => void;
  /** Called every 5 s while the monitor is connected. */
  onSample: (reading: BmsReading) => void;
};

export type BmsLink = {
  requestPermission: BleTransport['requestPermission'];
  getBluetoothState: BleTransport['getState'];
  scan: BleTransport['startScan'];
  /** Keeps a monitor connected, with retries, until the returned function is called. */
  connect: (deviceId: string, listeners: MonitorListeners) => Unsubscribe;
};
