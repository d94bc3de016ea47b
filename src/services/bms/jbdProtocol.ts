import { createJbdDecoder, JBD_BASIC_INFO_REQUEST } from '@/domain/bms/jbdDecoder';
import { startInterval } from '../clock/timers';
import {
  SAMPLE_INTERVAL_MS,
  type MonitorProtocol,
  type ProtocolHost,
  type RunningProtocol,
} from './protocol.types';

/** A JBD monitor answers each request once, so it is polled. */
function startProtocol(host: ProtocolHost): RunningProtocol {
  const decoder = createJbdDecoder();
  return {
    handleNotification(bytes) {
      for (const message of decoder.decodeNotification(bytes)) {
        host.onIdentified();
        if (message.kind === 'reading') host.onReading(message);
      }
    },
    stopTimers: startInterval(
      host.clock,
      () => host.sendRequest(JBD_BASIC_INFO_REQUEST),
      SAMPLE_INTERVAL_MS,
    ),
  };
}

export const JBD_PROTOCOL: MonitorProtocol = {
  probeRequest: JBD_BASIC_INFO_REQUEST,
  startProtocol,
};
