import { addVectors, scaleVector, type Vector } from '../math/vector';

/** The weight of each new reading. At 30 Hz the time constant is about 0.15 s. */
const SMOOTHING_FACTOR = 0.2;

/** One step of a low-pass filter. Filtering vectors, not angles, needs no wrap at north. */
export function smoothVector(previous: Vector | null, next: Vector): Vector {
  if (previous === null) return next;
  return addVectors(
    scaleVector(previous, 1 - SMOOTHING_FACTOR),
    scaleVector(next, SMOOTHING_FACTOR),
  );
}
