import type { Unsubscribe } from '@/lib/subscription';

export type BluetoothState = 'ready' | 'bluetoothOff' | 'denied' | 'unavailable';
export type ScanFailure = 'locationOff' | 'scanFailed';

export type BleDevice = { id: string; name: string; rssi: number | null };

/** UUIDs are in their 128-bit, lowercase form. Two characteristics can have the same UUID. */
export type BleCharacteristic = {
  serviceUuid: string;
  uuid: string;
  isNotifiable: boolean;
  isWritableWithoutResponse: boolean;
  watchNotifications: (listener: (bytes: Uint8Array) => void) => Unsubscribe;
  writeWithoutResponse: (bytes: Uint8Array) => Promise<void>;
};

export type BleTransport = {
  /** `getState` reports the answer. */
  requestPermission: () => Promise<void>;
  /** Waits until the adapter's state is known. */
  getState: () => Promise<BluetoothState>;
  /** Reports devices that advertise a name, possibly more than once. */
  startScan: (
    onDevice: (device: BleDevice) => void,
    onFailure: (failure: ScanFailure) => void,
  ) => Unsubscribe;
  /** Connects, and resolves to the characteristics of every service. */
  connectDevice: (deviceId: string) => Promise<BleCharacteristic[]>;
  /** Closes the connection, or cancels the attempt. It does nothing when there is neither. */
  disconnectDevice: (deviceId: string) => void;
  watchDisconnection: (deviceId: string, listener: () => void) => Unsubscribe;
};
