import type { PanelAim } from '@/domain/aim/panelAim';
import {
  getCrossProduct,
  getDotProduct,
  rotateToward,
  scaleVector,
  toWorldVector,
  type SkyDirection,
  type Vector,
} from '@/domain/math/vector';
import {
  getAccelerometerSign,
  type Attitude,
  type SensorPlatform,
  type SensorReading,
} from '@/domain/orientation/attitude';

const FIELD_MICROTESLA = 50;
const FIELD_INCLINATION_DEG = 60;

/** From flat with the top edge north: turn, raise the top edge, then spin about the screen. */
export type PhonePose = { headingDeg: number; pitchDeg: number; spinDeg?: number };

export function getPoseOnPanel({ azimuthDeg, tiltDeg }: PanelAim): PhonePose {
  return { headingDeg: azimuthDeg + 180, pitchDeg: tiltDeg };
}

export function getCameraPose({ azimuthDeg, altitudeDeg }: SkyDirection): PhonePose {
  return { headingDeg: azimuthDeg, pitchDeg: 90 + altitudeDeg };
}

export function toAttitude({ headingDeg, pitchDeg, spinDeg = 0 }: PhonePose): Attitude {
  const unspunTop = toWorldVector({ azimuthDeg: headingDeg, altitudeDeg: pitchDeg });
  const unspunRight = toWorldVector({ azimuthDeg: headingDeg + 90, altitudeDeg: 0 });
  const screenNormal = getCrossProduct(unspunRight, unspunTop);
  const top = rotateToward(unspunTop, unspunRight, spinDeg);
  return { top, screenNormal, right: getCrossProduct(top, screenNormal) };
}

/** Returns what the sensors of `platform` report in `pose`. */
export function simulateSensors(
  pose: PhonePose,
  platform: SensorPlatform,
  declinationDeg: number,
): SensorReading {
  const { right, top, screenNormal } = toAttitude(pose);
  const toDeviceFrame = (vector: Vector): Vector => ({
    x: getDotProduct(vector, right),
    y: getDotProduct(vector, top),
    z: getDotProduct(vector, screenNormal),
  });
  const fieldDirection = toWorldVector({
    azimuthDeg: declinationDeg,
    altitudeDeg: FIELD_INCLINATION_DEG,
  });
  return {
    accelerationG: toDeviceFrame({ x: 0, y: 0, z: getAccelerometerSign(platform) }),
    fieldMicrotesla: toDeviceFrame(scaleVector(fieldDirection, FIELD_MICROTESLA)),
  };
}
