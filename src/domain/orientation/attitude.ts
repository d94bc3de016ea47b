import { toPanelAim, type PanelAim } from '../aim/panelAim';
import {
  getCrossProduct,
  getMagnitude,
  normalizeVector,
  rotateToward,
  scaleVector,
  toSkyDirection,
  type Vector,
} from '../math/vector';

/** Earth's field is 22–67 µT everywhere. The margin allows for sensor error. */
const PLAUSIBLE_FIELD_MICROTESLA = { min: 20, max: 70 };
const MIN_HORIZONTAL_FIELD_MICROTESLA = 1;

export type SensorPlatform = 'ios' | 'android';

/** Raw readings in the device frame: x right, y toward the top edge, z out of the screen. */
export type SensorReading = { accelerationG: Vector; fieldMicrotesla: Vector };

/** The device's axes as unit vectors in the world frame (x east, y true north, z up). */
export type Attitude = { right: Vector; top: Vector; screenNormal: Vector };

/** Lying face up, the accelerometer reads z = −1 g on iOS and z = +1 g on Android. */
export function getAccelerometerSign(platform: SensorPlatform): number {
  return platform === 'ios' ? -1 : 1;
}

export function isFieldPlausible(fieldMicrotesla: Vector): boolean {
  const strength = getMagnitude(fieldMicrotesla);
  return strength >= PLAUSIBLE_FIELD_MICROTESLA.min && strength <= PLAUSIBLE_FIELD_MICROTESLA.max;
}

/** Returns null when the field is parallel to gravity or either is zero, so north is undefined. */
export function getAttitude(
  { accelerationG, fieldMicrotesla }: SensorReading,
  platform: SensorPlatform,
  declinationDeg: number,
): Attitude | null {
  if (getMagnitude(accelerationG) === 0) return null;
  const up = normalizeVector(scaleVector(accelerationG, getAccelerometerSign(platform)));
  const eastwardField = getCrossProduct(fieldMicrotesla, up);
  if (getMagnitude(eastwardField) < MIN_HORIZONTAL_FIELD_MICROTESLA) return null;

  const magneticEast = normalizeVector(eastwardField);
  const magneticNorth = getCrossProduct(up, magneticEast);
  const east = rotateToward(magneticEast, magneticNorth, declinationDeg);
  const north = getCrossProduct(up, east);
  return {
    right: { x: east.x, y: north.x, z: up.x },
    top: { x: east.y, y: north.y, z: up.y },
    screenNormal: { x: east.z, y: north.z, z: up.z },
  };
}

/** Returns the aim of a panel that faces the same way as the rear camera. */
export function getCameraAim({ screenNormal }: Attitude): PanelAim {
  return toPanelAim(toSkyDirection(scaleVector(screenNormal, -1)));
}

/** Returns the aim of the panel that the device lies on, face up. */
export function getScreenAim({ screenNormal }: Attitude): PanelAim {
  return toPanelAim(toSkyDirection(screenNormal));
}

/** Returns the true bearing of the top edge, or of the rear camera when the device is upright. */
export function getHeadingDeg(attitude: Attitude): number {
  const topEdge = toSkyDirection(attitude.top);
  const isUpright = topEdge.altitudeDeg > 60 || attitude.screenNormal.z < 0;
  return isUpright ? getCameraAim(attitude).azimuthDeg : topEdge.azimuthDeg;
}
