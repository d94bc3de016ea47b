import type { BmsReading } from '@/domain/bms/bms.types';
import type { Unsubscribe } from '@/lib/subscription';
import type { BleCharacteristic, BleTransport } from '../ble/ble.types';
import type { Clock } from '../clock/clock.types';
import type { SessionEnd } from './bms.types';
import type { RunningProtocol } from './protocol.types';
import { listProtocolProbes, type ProtocolProbe } from './protocolProbes';

/** The transport does not report when a subscription is active, so a request waits this long. */
const SUBSCRIPTION_DELAY_MS = 250;
const PROBE_TIMEOUT_MS = 2500;
const SILENCE_TIMEOUT_MS = 30_000;

type SessionListeners = {
  onReading: (reading: BmsReading) => void;
  /** Called at most once, and not after the session was closed by its owner. */
  onEnd: (reason: SessionEnd) => void;
};

/** Makes one connection attempt, detects the protocol by its reply, and reads until it fails. */
export function openMonitorSession(
  transport: BleTransport,
  clock: Clock,
  deviceId: string,
  listeners: SessionListeners,
): Unsubscribe {
  const subscriptions = new Map<BleCharacteristic, Unsubscribe>();
  let activeProbe: (RunningProtocol & { notifier: BleCharacteristic }) | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let releaseDevice: Unsubscribe | undefined;
  let stopWatchingDevice: Unsubscribe | undefined;
  let isClosed = false;

  function closeSession(): void {
    isClosed = true;
    cancelTimer?.();
    activeProbe?.stopTimers();
    activeProbe = undefined;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopWatchingDevice?.();
    releaseDevice?.();
  }

  function endSession(reason: SessionEnd): void {
    if (isClosed) return;
    closeSession();
    listeners.onEnd(reason);
  }

  /** The session waits for one thing at a time, so each timer replaces the previous one. */
  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function restartSilenceTimeout(): void {
    replaceTimer(() => endSession('disconnected'), SILENCE_TIMEOUT_MS);
  }

  function subscribeOnce(notifier: BleCharacteristic): void {
    if (subscriptions.has(notifier)) return;
    const unsubscribe = notifier.watchNotifications((bytes) => {
      if (activeProbe?.notifier === notifier) activeProbe.handleNotification(bytes);
    });
    subscriptions.set(notifier, unsubscribe);
  }

  function runProbes(probes: ProtocolProbe[]): void {
    activeProbe?.stopTimers();
    if (probes.length === 0) return endSession('unsupported');
    const [{ protocol, notifier, writer }, ...remainingProbes] = probes;

    function sendRequest(bytes: Uint8Array): void {
      writer.writeWithoutResponse(bytes).catch(() => endSession('disconnected'));
    }

    const runningProtocol = protocol.startProtocol({
      clock,
      sendRequest,
      onIdentified: restartSilenceTimeout,
      onReading(reading) {
        restartSilenceTimeout();
        listeners.onReading(reading);
      },
      onUnsupported: () => endSession('unsupported'),
    });
    activeProbe = { ...runningProtocol, notifier };
    subscribeOnce(notifier);
    replaceTimer(() => {
      replaceTimer(() => runProbes(remainingProbes), PROBE_TIMEOUT_MS);
      sendRequest(protocol.probeRequest);
    }, SUBSCRIPTION_DELAY_MS);
  }

  async function connectDevice(): Promise<void> {
    const bluetoothState = await transport.getState();
    if (isClosed) return;
    if (bluetoothState !== 'ready') return endSession(bluetoothState);

    releaseDevice = () => transport.disconnectDevice(deviceId);
    const characteristics = await transport.connectDevice(deviceId);
    if (isClosed) return;
    stopWatchingDevice = transport.watchDisconnection(deviceId, () => endSession('disconnected'));
    runProbes(listProtocolProbes(characteristics));
  }

  restartSilenceTimeout();
  connectDevice().catch(() => endSession('disconnected'));
  return closeSession;
}
