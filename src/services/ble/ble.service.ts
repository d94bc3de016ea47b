import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Characteristic,
} from 'react-native-ble-plx';
import { logFailure } from '@/lib/logging';
import type { BleCharacteristic, BleTransport, BluetoothState } from './ble.types';
import { hasBlePermissions, requestBlePermissions } from './blePermissions';

/** iOS never abandons a connection attempt by itself. */
const CONNECT_TIMEOUT_MS = 15_000;

/** `Unknown` and `Resetting` are transient, so they have no entry. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unavailable',
};

function waitForAdapterState(manager: BleManager): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((adapterState) => {
      const state = BLUETOOTH_STATES[adapterState];
      if (!state) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

/** The object's own methods address it by instance id, which distinguishes duplicate UUIDs. */
function toBleCharacteristic(characteristic: Characteristic): BleCharacteristic {
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    isNotifiable: characteristic.isNotifiable,
    isWritableWithoutResponse: characteristic.isWritableWithoutResponse,
    watchNotifications(listener) {
      // An error ends the notifications, which the link detects as silence.
      const subscription = characteristic.monitor((_error, update) => {
        if (!update?.value) return;
        listener(Uint8Array.from(atob(update.value), (character) => character.charCodeAt(0)));
      });
      return () => subscription.remove();
    },
    async writeWithoutResponse(bytes) {
      await characteristic.writeWithoutResponse(btoa(String.fromCharCode(...bytes)));
    },
  };
}

export function createBleTransport(): BleTransport {
  let manager: BleManager | undefined;

  /** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    requestPermission: requestBlePermissions,
    async getState() {
      // Android's adapter state never reports a missing permission.
      return (await hasBlePermissions()) ? waitForAdapterState(getManager()) : 'denied';
    },
    startScan(onDevice, onFailure) {
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (device && name) onDevice({ id: device.id, name, rssi: device.rssi });
          if (error?.errorCode === BleErrorCode.LocationServicesDisabled) onFailure('locationOff');
          else if (error) onFailure('scanFailed');
        })
        .catch(() => onFailure('scanFailed'));
      return () => void getManager().stopDeviceScan().catch(logFailure('stopDeviceScan'));
    },
    async connectDevice(deviceId) {
      const device = await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
      await device.discoverAllServicesAndCharacteristics();
      const services = await device.services();
      const characteristics = await Promise.all(
        services.map((service) => service.characteristics()),
      );
      return characteristics.flat().map(toBleCharacteristic);
    },
    disconnectDevice(deviceId) {
      // It rejects when the device is not connected, which is the intended state.
      getManager()
        .cancelDeviceConnection(deviceId)
        .catch(() => undefined);
    },
    watchDisconnection(deviceId, listener) {
      const subscription = getManager().onDeviceDisconnected(deviceId, listener);
      return () => subscription.remove();
    },
  };
}
