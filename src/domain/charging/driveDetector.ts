import { sumBy } from '../math/numbers';
import { getMagnitude, type Vector } from '../math/vector';
import { getDurationMs, MS_PER_MINUTE, MS_PER_SECOND, type TimeRange } from '../time/timeRange';

const WINDOW_MS = 10 * MS_PER_SECOND;
/** A phone at rest reads about 0.003 g of noise. */
const MOTION_DEVIATION_G = 0.025;
const MIN_DRIVE_MS = 3 * MS_PER_MINUTE;
/** Before a drive is confirmed, a pause of this length restarts the count. */
const MAX_PAUSE_MS = 30 * MS_PER_SECOND;
const MAX_STOP_MS = 2 * MS_PER_MINUTE;

type DriveDetector = {
  /**
   * Returns the drive when this reading starts, extends or ends one; otherwise null. A drive under
   * way ends at the time when it would expire, and a finished one at its last motion.
   */
  addAcceleration: (accelerationG: Vector, timeMs: number) => TimeRange | null;
};

function getStandardDeviation(values: readonly number[]): number {
  const mean = sumBy(values, (value) => value) / values.length;
  return Math.sqrt(sumBy(values, (value) => (value - mean) ** 2) / values.length);
}

function isDrive(motion: TimeRange): boolean {
  return getDurationMs(motion) >= MIN_DRIVE_MS;
}

export function createDriveDetector(): DriveDetector {
  let window: (TimeRange & { magnitudes: number[] }) | null = null;
  let motion: TimeRange | null = null;

  function extendMotion({ startMs, endMs }: TimeRange): TimeRange | null {
    motion = { startMs: motion?.startMs ?? startMs, endMs };
    return isDrive(motion) ? { ...motion, endMs: endMs + MAX_STOP_MS } : null;
  }

  function expireMotion(timeMs: number): TimeRange | null {
    if (motion === null) return null;
    const drive = isDrive(motion) ? motion : null;
    if (Math.abs(timeMs - motion.endMs) < (drive ? MAX_STOP_MS : MAX_PAUSE_MS)) return null;
    motion = null;
    return drive;
  }

  function addAcceleration(accelerationG: Vector, timeMs: number): TimeRange | null {
    const magnitude = getMagnitude(accelerationG);
    if (window && Math.abs(timeMs - window.startMs) < WINDOW_MS) {
      window.magnitudes.push(magnitude);
      window.endMs = timeMs;
      return null;
    }

    const closedWindow = window;
    window = { startMs: timeMs, endMs: timeMs, magnitudes: [magnitude] };
    if (closedWindow === null) return null;
    // Readings stop in the background, and that gap is not motion.
    const hasGap = Math.abs(timeMs - closedWindow.endMs) >= WINDOW_MS;
    const isMoving = !hasGap && getStandardDeviation(closedWindow.magnitudes) >= MOTION_DEVIATION_G;
    return isMoving
      ? extendMotion({ startMs: closedWindow.startMs, endMs: timeMs })
      : expireMotion(timeMs);
  }

  return { addAcceleration };
}
