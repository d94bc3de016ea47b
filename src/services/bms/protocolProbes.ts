import type { BleCharacteristic } from '../ble/ble.types';
import { JBD_PROTOCOL } from './jbdProtocol';
import { JK_PROTOCOL } from './jkProtocol';
import type { MonitorProtocol } from './protocol.types';

/** Serial modules use 16-bit services 0xFFxx. Others, such as firmware update, get no request. */
const SERIAL_SERVICE_PREFIX = '0000ff';
const JK_SERVICE_PREFIX = '0000ffe0';

export type ProtocolProbe = {
  protocol: MonitorProtocol;
  notifier: BleCharacteristic;
  writer: BleCharacteristic;
};

/** Returns the writable characteristics in the service of `notifier`, those with its UUID first. */
function listWriters(
  characteristics: BleCharacteristic[],
  notifier: BleCharacteristic,
): BleCharacteristic[] {
  const writers = characteristics.filter(
    ({ serviceUuid, isWritableWithoutResponse }) =>
      isWritableWithoutResponse && serviceUuid === notifier.serviceUuid,
  );
  return [
    ...writers.filter(({ uuid }) => uuid === notifier.uuid),
    ...writers.filter(({ uuid }) => uuid !== notifier.uuid),
  ];
}

/** Lists each protocol on each notify and write pair. UUIDs only decide the order. */
export function listProtocolProbes(characteristics: BleCharacteristic[]): ProtocolProbe[] {
  const notifiers = characteristics.filter(
    ({ isNotifiable, serviceUuid }) =>
      isNotifiable && serviceUuid.startsWith(SERIAL_SERVICE_PREFIX),
  );
  return notifiers.flatMap((notifier) => {
    const protocols = notifier.serviceUuid.startsWith(JK_SERVICE_PREFIX)
      ? [JK_PROTOCOL, JBD_PROTOCOL]
      : [JBD_PROTOCOL, JK_PROTOCOL];
    return listWriters(characteristics, notifier).flatMap((writer) =>
      protocols.map((protocol) => ({ protocol, notifier, writer })),
    );
  });
}
