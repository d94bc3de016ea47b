import { useEffect, useEffectEvent } from 'react';
import type { Vector } from '@/domain/math/vector';
import { getAttitude, isFieldPlausible, type Attitude } from '@/domain/orientation/attitude';
import { getDeclinationDeg } from '@/domain/orientation/declination';
import { smoothVector } from '@/domain/orientation/sensorFilter';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { Unsubscribe } from '@/lib/subscription';
import type { MotionSource } from '@/services/motion/motion.types';
import { useServices } from '@/stores/context';
import { useHasCompass } from './useHasCompass';

const SENSOR_INTERVAL_MS = 33;

/** Receives null while magnetic interference makes the attitude unreliable. */
type AttitudeListener = (attitude: Attitude | null) => void;

function watchAttitude(
  motionSource: MotionSource,
  declinationDeg: number,
  listener: AttitudeListener,
): Unsubscribe {
  let accelerationG: Vector | null = null;
  let fieldMicrotesla: Vector | null = null;
  const stopAccelerometer = motionSource.watchAcceleration((reading) => {
    accelerationG = smoothVector(accelerationG, reading);
  }, SENSOR_INTERVAL_MS);
  const stopMagnetometer = motionSource.watchMagneticField((reading) => {
    // The raw reading is checked, because smoothing shortens the vector during a fast turn.
    if (!isFieldPlausible(reading)) return listener(null);
    fieldMicrotesla = smoothVector(fieldMicrotesla, reading);
    if (!accelerationG) return;
    listener(
      getAttitude({ accelerationG, fieldMicrotesla }, motionSource.platform, declinationDeg),
    );
  }, SENSOR_INTERVAL_MS);

  return () => {
    stopAccelerometer();
    stopMagnetometer();
  };
}

/** Reports the smoothed, true-north attitude while the screen is visible, without a render. */
export function useAttitude(onAttitude: AttitudeListener): void {
  const { motionSource, clock } = useServices();
  const { spot } = useDayForecast();
  const hasCompass = useHasCompass();
  const isVisible = useIsScreenVisible();
  const handleAttitude = useEffectEvent(onAttitude);

  useEffect(() => {
    if (!isVisible || !hasCompass) return;
    const declinationDeg = getDeclinationDeg(clock.getNowMs(), spot);
    return watchAttitude(motionSource, declinationDeg, (attitude) => handleAttitude(attitude));
  }, [clock, hasCompass, isVisible, motionSource, spot]);
}
