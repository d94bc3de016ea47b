import { scaleVector, type Vector } from '@/domain/math/vector';
import type { SensorPlatform } from '@/domain/orientation/attitude';
import type { Clock } from '@/services/clock/clock.types';
import { startInterval } from '@/services/clock/timers';
import type { MotionSource, WatchSensor } from '@/services/motion/motion.types';
import { simulateSensors, type PhonePose } from './phonePose';

const ROAD_VIBRATION_G = 0.1;
const INTERFERENCE_FACTOR = 4;

export const MOTION_MODES = ['still', 'driving', 'interference', 'noCompass'] as const;

export type FakeMotionSource = MotionSource & {
  mode: (typeof MOTION_MODES)[number];
  pose: PhonePose;
  listenerCount: number;
};

export function createFakeMotionSource(
  clock: Clock,
  platform: SensorPlatform,
  getDeclinationDeg: () => number,
): FakeMotionSource {
  function createSensor(readSensor: () => Vector): WatchSensor {
    return (listener, intervalMs) => {
      source.listenerCount += 1;
      const stopInterval = startInterval(clock, () => listener(readSensor()), intervalMs);
      return () => {
        source.listenerCount -= 1;
        stopInterval();
      };
    };
  }

  const source: FakeMotionSource = {
    platform,
    mode: 'still',
    pose: { headingDeg: 13, pitchDeg: 0 },
    listenerCount: 0,
    hasCompass: async () => source.mode !== 'noCompass',
    watchAcceleration: createSensor(() => {
      const vibrationG =
        source.mode === 'driving' ? ROAD_VIBRATION_G * Math.sin(clock.getNowMs()) : 0;
      return scaleVector(simulateSensors(source.pose, platform, 0).accelerationG, 1 + vibrationG);
    }),
    watchMagneticField: createSensor(() => {
      const { fieldMicrotesla } = simulateSensors(source.pose, platform, getDeclinationDeg());
      return scaleVector(fieldMicrotesla, source.mode === 'interference' ? INTERFERENCE_FACTOR : 1);
    }),
  };
  return source;
}
