import type { Vector } from '@/domain/math/vector';
import type { SensorPlatform } from '@/domain/orientation/attitude';
import type { Unsubscribe } from '@/lib/subscription';

/** The listener is called about every `intervalMs`, or faster while another listener needs that. */
export type WatchSensor = (listener: (reading: Vector) => void, intervalMs: number) => Unsubscribe;

export type MotionSource = {
  /** Selects the accelerometer's sign convention. */
  platform: SensorPlatform;
  hasCompass: () => Promise<boolean>;
  /** Reports g in the device frame. */
  watchAcceleration: WatchSensor;
  /** Reports µT in the device frame. */
  watchMagneticField: WatchSensor;
};
