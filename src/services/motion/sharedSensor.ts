import type { Vector } from '@/domain/math/vector';
import type { WatchSensor } from './motion.types';

type Sensor = {
  addListener: (listener: (reading: Vector) => void) => { remove: () => void };
  setUpdateInterval: (intervalMs: number) => void;
};

/** All listeners of an expo-sensors sensor share one interval, so it runs at the shortest one. */
export function shareSensor(sensor: Sensor): WatchSensor {
  const intervalsBySubscription = new Map<object, number>();

  function applyShortestInterval(): void {
    if (intervalsBySubscription.size === 0) return;
    sensor.setUpdateInterval(Math.min(...intervalsBySubscription.values()));
  }

  return (listener, intervalMs) => {
    const subscription = sensor.addListener(listener);
    intervalsBySubscription.set(subscription, intervalMs);
    applyShortestInterval();
    return () => {
      subscription.remove();
      intervalsBySubscription.delete(subscription);
      applyShortestInterval();
    };
  };
}
