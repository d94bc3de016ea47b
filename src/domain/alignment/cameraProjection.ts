import { toDegrees, toRadians } from '../math/angles';
import { getDotProduct, type Vector } from '../math/vector';
import type { Attitude } from '../orientation/attitude';

/**
 * expo-camera reports no field of view, so this is that of a typical 26 mm main camera along the
 * long side. An error scales the overlay and does not move its centre.
 */
const VERTICAL_FIELD_OF_VIEW_DEG = 67;
/** Directions more than about 84° off the camera's axis are not projected. */
const MIN_DEPTH = 0.1;

/** An offset in points from the centre of the preview: x right, y down. */
export type ScreenOffset = { x: number; y: number };

/** Projects a world unit vector through a pinhole camera; null when it is not in front. */
export function projectToScreen(
  direction: Vector,
  attitude: Attitude,
  previewHeight: number,
): ScreenOffset | null {
  const depth = -getDotProduct(direction, attitude.screenNormal);
  if (depth < MIN_DEPTH) return null;
  const focalLength = previewHeight / 2 / Math.tan(toRadians(VERTICAL_FIELD_OF_VIEW_DEG / 2));
  return {
    x: (focalLength * getDotProduct(direction, attitude.right)) / depth,
    y: (-focalLength * getDotProduct(direction, attitude.top)) / depth,
  };
}

/** Returns the screen angle toward `direction`, clockwise from up. It also works from behind. */
export function getArrowAngleDeg(direction: Vector, { right, top }: Attitude): number {
  return toDegrees(Math.atan2(getDotProduct(direction, right), getDotProduct(direction, top)));
}
