import { useEffect, useEffectEvent, useState } from 'react';
import { setBatteryMonitor } from '@/domain/gear/gearChanges';
import { useChangeGear } from '@/hooks/useChangeGear';
import type { SessionEnd } from '@/services/bms/bms.types';
import { useMonitorStore } from '@/stores/context';
import type { ConnectionResult } from '@/stores/monitor.store';

type MonitorPairing = {
  /** The device that is being tried. */
  candidateId: string | null;
  failure: SessionEnd | null;
  tryDevice: (deviceId: string) => void;
};

/** Connects to a device on trial, and pairs it with the battery once it sends a reading. */
export function useMonitorPairing(batteryId: string, onPaired: () => void): MonitorPairing {
  const tryCandidate = useMonitorStore((state) => state.tryCandidate);
  const changeGear = useChangeGear();
  const [candidateId, setCandidateId] = useState<string | null>(null);
  const [failure, setFailure] = useState<SessionEnd | null>(null);

  const handleResult = useEffectEvent(async (deviceId: string, result: ConnectionResult) => {
    if (result !== 'connected') setFailure(result);
    else if (await changeGear((gear) => setBatteryMonitor(gear, batteryId, deviceId))) onPaired();
    setCandidateId(null);
  });

  useEffect(() => {
    if (candidateId === null) return;
    return tryCandidate({ deviceId: candidateId, batteryId }, (result) =>
      handleResult(candidateId, result),
    );
  }, [batteryId, candidateId, tryCandidate]);

  return {
    candidateId,
    failure,
    tryDevice(deviceId) {
      setFailure(null);
      setCandidateId(deviceId);
    },
  };
}
