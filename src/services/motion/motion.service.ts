import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionSource } from './motion.types';
import { shareSensor } from './sharedSensor';

export function createMotionSource(): MotionSource {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    hasCompass: async () =>
      (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync(),
    watchAcceleration: shareSensor(Accelerometer),
    watchMagneticField: shareSensor(Magnetometer),
  };
}
