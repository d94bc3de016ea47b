import type { BmsReading } from '@/domain/bms/bms.types';
import type { Clock } from '../clock/clock.types';

export const SAMPLE_INTERVAL_MS = 5000;

export type ProtocolHost = {
  clock: Clock;
  sendRequest: (bytes: Uint8Array) => void;
  /** Called when the device has replied in this protocol. */
  onIdentified: () => void;
  onReading: (reading: BmsReading) => void;
  onUnsupported: () => void;
};

export type RunningProtocol = {
  handleNotification: (bytes: Uint8Array) => void;
  stopTimers: () => void;
};

export type MonitorProtocol = {
  /** The read request whose reply identifies the protocol. */
  probeRequest: Uint8Array;
  startProtocol: (host: ProtocolHost) => RunningProtocol;
};
