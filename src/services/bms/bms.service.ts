import type { Unsubscribe } from '@/lib/subscription';
import type { BleTransport } from '../ble/ble.types';
import type { Clock } from '../clock/clock.types';
import type { BmsLink, MonitorListeners } from './bms.types';
import { openMonitorSession } from './monitorSession';

/** The last delay repeats. */
const RETRY_DELAYS_MS = [5000, 10_000, 30_000];

export function createBmsLink(transport: BleTransport, clock: Clock): BmsLink {
  function connectMonitor(deviceId: string, { onState, onSample }: MonitorListeners): Unsubscribe {
    let failureCount = 0;
    /** Closes the open session, or cancels the pending retry. */
    let cancelAttempt: Unsubscribe;

    function startAttempt(): void {
      cancelAttempt = openMonitorSession(transport, clock, deviceId, {
        onReading(reading) {
          failureCount = 0;
          onSample(reading);
          onState('connected');
        },
        onEnd(reason) {
          const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)];
          failureCount += 1;
          cancelAttempt = clock.startTimer(startAttempt, delayMs);
          onState(reason);
        },
      });
    }

    startAttempt();
    return () => cancelAttempt();
  }

  return {
    requestPermission: transport.requestPermission,
    getBluetoothState: transport.getState,
    scan: transport.startScan,
    connect: connectMonitor,
  };
}
