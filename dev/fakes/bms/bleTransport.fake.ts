import { createSequence } from '@/domain/math/numbers';
import { createEmitter, type Unsubscribe } from '@/lib/subscription';
import type { BleCharacteristic, BleTransport, BluetoothState } from '@/services/ble/ble.types';
import type { Clock } from '@/services/clock/clock.types';
import { startInterval } from '@/services/clock/timers';
import {
  createFakeMonitors,
  type FakeMonitor,
  type FakeMonitors,
  type MonitorRadio,
} from './monitors.fake';

const NOTIFICATION_LENGTH = 20;
const ADVERTISING_INTERVAL_MS = 300;
const STREAM_INTERVAL_MS = 500;

export const BLUETOOTH_MODES = ['ready', 'bluetoothOff', 'denied', 'unavailable'] as const;

export type FakeBleTransport = BleTransport & {
  mode: BluetoothState;
  monitors: FakeMonitors;
  /** The time of each connection attempt. */
  attemptTimesMs: number[];
  isConnected: (deviceId: string) => boolean;
  /** Reports that the radio link to a device was lost. */
  dropConnection: (deviceId: string) => void;
};

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** Returns the characteristics of a connected monitor, and a function that stops its stream. */
function openConnection(
  monitor: FakeMonitor,
  clock: Clock,
): { characteristics: BleCharacteristic[]; closeConnection: Unsubscribe } {
  const notifications = createEmitter<Uint8Array>();
  let stopStream: Unsubscribe | undefined;

  const radio: MonitorRadio = {
    sendFrame(frame) {
      if (monitor.mode === 'silent' || monitor.mode === 'outOfRange') return;
      if (monitor.mode === 'corrupt') frame[10] ^= 0xff;
      for (const offset of createSequence(0, frame.length - 1, NOTIFICATION_LENGTH)) {
        notifications.emitEvent(frame.slice(offset, offset + NOTIFICATION_LENGTH));
      }
    },
    startStream(encodeFrame) {
      stopStream ??= startInterval(clock, () => radio.sendFrame(encodeFrame()), STREAM_INTERVAL_MS);
    },
  };

  const characteristic = {
    serviceUuid: expandUuid(monitor.uuids.service),
    watchNotifications: notifications.addListener,
    async writeWithoutResponse(request: Uint8Array): Promise<void> {
      monitor.requests.push(request);
      monitor.answerRequest(request, radio);
    },
  };
  return {
    characteristics: [
      {
        ...characteristic,
        uuid: expandUuid(monitor.uuids.write),
        isNotifiable: false,
        isWritableWithoutResponse: true,
      },
      {
        ...characteristic,
        uuid: expandUuid(monitor.uuids.notify),
        isNotifiable: true,
        isWritableWithoutResponse: false,
      },
    ],
    closeConnection: () => stopStream?.(),
  };
}

/** A radio with a JBD, a JK and an unsupported device in range. */
export function createFakeBleTransport(clock: Clock): FakeBleTransport {
  const monitors = createFakeMonitors();
  const closersByDeviceId = new Map<string, Unsubscribe>();
  const disconnections = createEmitter<string>();

  function listMonitorsInRange(): FakeMonitor[] {
    return Object.values(monitors).filter((monitor) => monitor.mode !== 'outOfRange');
  }

  const transport: FakeBleTransport = {
    mode: 'ready',
    monitors,
    attemptTimesMs: [],
    isConnected: (deviceId) => closersByDeviceId.has(deviceId),
    dropConnection: disconnections.emitEvent,
    requestPermission: async () => undefined,
    getState: async () => transport.mode,
    startScan: (onDevice) =>
      startInterval(
        clock,
        () => listMonitorsInRange().forEach(({ id, name, rssi }) => onDevice({ id, name, rssi })),
        ADVERTISING_INTERVAL_MS,
      ),
    async connectDevice(deviceId) {
      transport.attemptTimesMs.push(clock.getNowMs());
      const monitor = listMonitorsInRange().find(({ id }) => id === deviceId);
      if (!monitor) throw new Error(`Device ${deviceId} is out of range`);
      const { characteristics, closeConnection } = openConnection(monitor, clock);
      closersByDeviceId.set(deviceId, closeConnection);
      return characteristics;
    },
    disconnectDevice(deviceId) {
      closersByDeviceId.get(deviceId)?.();
      closersByDeviceId.delete(deviceId);
    },
    watchDisconnection: (deviceId, listener) =>
      disconnections.addListener((droppedId) => {
        if (droppedId === deviceId) listener();
      }),
  };
  return transport;
}
