import type { BmsReading } from '@/domain/bms/bms.types';
import { JBD_BASIC_INFO_REQUEST } from '@/domain/bms/jbdDecoder';
import { JK_DEVICE_INFO_REQUEST, JK_START_STREAM_REQUEST } from '@/domain/bms/jkDecoder';
import type { BleDevice } from '@/services/ble/ble.types';
import { encodeJbdBasicInfo, encodeJkDeviceInfo, encodeJkMeasurements } from './frameEncoders';

const JK_SOFTWARE_VERSION = 11;

export const MONITOR_MODES = ['ok', 'corrupt', 'silent', 'outOfRange'] as const;
export const MONITOR_IDS = {
  jbd: 'A4:C1:37:00:00:01',
  jk: 'C8:47:80:00:00:02',
  unsupported: 'E0:9F:2A:00:00:03',
};

export type MonitorRadio = {
  sendFrame: (frame: Uint8Array) => void;
  startStream: (encodeFrame: () => Uint8Array) => void;
};

export type FakeMonitor = BleDevice & {
  /** 16-bit UUIDs, in hexadecimal. */
  uuids: { service: string; notify: string; write: string };
  mode: (typeof MONITOR_MODES)[number];
  reading: BmsReading;
  requests: Uint8Array[];
  answerRequest: (request: Uint8Array, radio: MonitorRadio) => void;
};

export type FakeMonitors = Record<keyof typeof MONITOR_IDS, FakeMonitor>;

function isSameRequest(a: Uint8Array, b: Uint8Array): boolean {
  return a.join() === b.join();
}

export function createFakeMonitors(): FakeMonitors {
  const jbd: FakeMonitor = {
    id: MONITOR_IDS.jbd,
    name: 'JBD-SP04S034',
    rssi: -58,
    uuids: { service: 'ff00', notify: 'ff01', write: 'ff02' },
    mode: 'ok',
    reading: { soc: 58, volts: 13.3, amps: 6.2, temperaturesC: [18] },
    requests: [],
    answerRequest(request, radio) {
      if (isSameRequest(request, JBD_BASIC_INFO_REQUEST))
        radio.sendFrame(encodeJbdBasicInfo(jbd.reading));
    },
  };

  const jk: FakeMonitor = {
    id: MONITOR_IDS.jk,
    name: 'JK-B2A8S20P',
    rssi: -66,
    uuids: { service: 'ffe0', notify: 'ffe1', write: 'ffe1' },
    mode: 'ok',
    reading: { soc: 81, volts: 13.2, amps: -2.4, temperaturesC: [21, 20.5] },
    requests: [],
    answerRequest(request, radio) {
      if (isSameRequest(request, JK_DEVICE_INFO_REQUEST))
        radio.sendFrame(encodeJkDeviceInfo(JK_SOFTWARE_VERSION));
      if (isSameRequest(request, JK_START_STREAM_REQUEST))
        radio.startStream(() => encodeJkMeasurements(jk.reading, JK_SOFTWARE_VERSION));
    },
  };

  const unsupported: FakeMonitor = {
    ...jk,
    id: MONITOR_IDS.unsupported,
    name: 'L-12100BNNA70',
    rssi: -84,
    requests: [],
    answerRequest: () => undefined,
  };

  return { jbd, jk, unsupported };
}
