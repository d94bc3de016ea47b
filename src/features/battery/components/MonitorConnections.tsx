import { useEffect, type ReactElement } from 'react';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useSetting } from '@/hooks/useSetting';
import { useLifecycleStore, useMonitorStore } from '@/stores/context';

/** Keeps the active rig's monitors and the pairing candidate connected while the app is in use. */
export function MonitorConnections(): ReactElement | null {
  const isPro = useSetting('proUnlocked');
  const shouldKeepScreenOn = useSetting('keepScreenOn');
  const isInUse = useLifecycleStore((state) => state.isInUse);
  const candidateId = useMonitorStore((state) => state.pairingCandidate?.deviceId ?? null);
  const pairedIds = usePowerSystem().batteries.map((battery) => battery.bleDeviceId);
  const deviceIds = [...new Set([...pairedIds, candidateId])].filter((id) => id !== null);
  useKeepScreenAwake(isPro && shouldKeepScreenOn);

  if (!isPro || !isInUse) return null;
  return (
    <>
      {deviceIds.map((deviceId) => (
        <MonitorConnection key={deviceId} deviceId={deviceId} />
      ))}
    </>
  );
}

/** A connection lasts as long as this is mounted, so a candidate stays connected once paired. */
function MonitorConnection({ deviceId }: { deviceId: string }): null {
  const connectMonitor = useMonitorStore((state) => state.connectMonitor);
  useEffect(() => connectMonitor(deviceId), [connectMonitor, deviceId]);
  return null;
}
