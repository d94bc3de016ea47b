import { useEffect, useState } from 'react';
import { createDriveDetector } from '@/domain/charging/driveDetector';
import { useSetting } from '@/hooks/useSetting';
import { reportFailedWrite } from '@/lib/toast';
import { useChargingStore, useLifecycleStore, useServices } from '@/stores/context';

const SENSOR_INTERVAL_MS = 200;

/** Records drives from the accelerometer alone, while the setting is on and the app is open. */
export function useDriveDetection(): void {
  const { motionSource, clock } = useServices();
  const isPro = useSetting('proUnlocked');
  const isSettingOn = useSetting('driveDetect');
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const saveDetectedDrive = useChargingStore((state) => state.saveDetectedDrive);
  const [detector] = useState(createDriveDetector);
  const isEnabled = isPro && isSettingOn && isForeground;

  useEffect(() => {
    if (!isEnabled) return;
    return motionSource.watchAcceleration((accelerationG) => {
      const drive = detector.addAcceleration(accelerationG, clock.getNowMs());
      if (drive) reportFailedWrite(saveDetectedDrive(drive));
    }, SENSOR_INTERVAL_MS);
  }, [clock, detector, isEnabled, motionSource, saveDetectedDrive]);
}
