import type { BmsMessage, BmsReading } from '@/domain/bms/bms.types';
import {
  createJkDecoder,
  JK_DEVICE_INFO_REQUEST,
  JK_START_STREAM_REQUEST,
} from '@/domain/bms/jkDecoder';
import type { Unsubscribe } from '@/lib/subscription';
import { startInterval } from '../clock/timers';
import {
  SAMPLE_INTERVAL_MS,
  type MonitorProtocol,
  type ProtocolHost,
  type RunningProtocol,
} from './protocol.types';

/** The monitor acknowledges a request within this time. */
const ACKNOWLEDGEMENT_DELAY_MS = 500;
const STREAM_TIMEOUT_MS = 10_000;

/**
 * A JK monitor beeps at every request and then streams. So the stream is requested once, and once
 * more if it stalls, and the newest frame is published every 5 s.
 */
function startProtocol(host: ProtocolHost): RunningProtocol {
  const decoder = createJkDecoder();
  let unpublishedReading: BmsReading | null = null;
  let stopPublishing: Unsubscribe | undefined;
  let cancelRequestTimer: Unsubscribe | undefined;

  function restartStreamTimeout(): void {
    cancelRequestTimer?.();
    cancelRequestTimer = host.clock.startTimer(
      () => host.sendRequest(JK_START_STREAM_REQUEST),
      STREAM_TIMEOUT_MS,
    );
  }

  function requestStream(): void {
    restartStreamTimeout();
    host.sendRequest(JK_START_STREAM_REQUEST);
  }

  function publishReading(): void {
    if (unpublishedReading) host.onReading(unpublishedReading);
    unpublishedReading = null;
  }

  function handleReading(reading: BmsReading): void {
    restartStreamTimeout();
    unpublishedReading = reading;
    if (stopPublishing) return;
    stopPublishing = startInterval(host.clock, publishReading, SAMPLE_INTERVAL_MS);
    publishReading();
  }

  function handleMessage(message: BmsMessage): void {
    switch (message.kind) {
      case 'deviceInfo':
        cancelRequestTimer ??= host.clock.startTimer(requestStream, ACKNOWLEDGEMENT_DELAY_MS);
        return host.onIdentified();
      case 'reading':
        return handleReading(message);
      case 'unsupportedLayout':
        return host.onUnsupported();
    }
  }

  return {
    handleNotification: (bytes) => decoder.decodeNotification(bytes).forEach(handleMessage),
    stopTimers() {
      stopPublishing?.();
      cancelRequestTimer?.();
    },
  };
}

export const JK_PROTOCOL: MonitorProtocol = { probeRequest: JK_DEVICE_INFO_REQUEST, startProtocol };
