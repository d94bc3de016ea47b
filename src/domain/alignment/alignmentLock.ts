import { getPulseIntervalMs, isWithinTolerance, type AlignmentError } from './alignmentError';

const LOCK_DURATION_MS = 2000;
/** A lock is released only beyond this multiple of the tolerance. */
const RELEASE_TOLERANCE_FACTOR = 2;

type AlignmentLock = {
  isLocked: boolean;
  /** The feedback that the latest reading triggers. */
  cue: 'pulse' | 'lock' | null;
  withinToleranceSinceMs: number | null;
  lastPulseMs: number;
};

export const INITIAL_LOCK: AlignmentLock = {
  isLocked: false,
  cue: null,
  withinToleranceSinceMs: null,
  lastPulseMs: -Infinity,
};

/** Advances the lock by one sensor reading. A null `error` is an unreliable reading. */
export function updateLock(
  lock: AlignmentLock,
  error: AlignmentError | null,
  nowMs: number,
): AlignmentLock {
  if (error === null) return INITIAL_LOCK;
  if (lock.isLocked && isWithinTolerance(error, RELEASE_TOLERANCE_FACTOR)) {
    return { ...lock, cue: null };
  }

  const withinToleranceSinceMs = isWithinTolerance(error)
    ? (lock.withinToleranceSinceMs ?? nowMs)
    : null;
  if (withinToleranceSinceMs !== null && nowMs - withinToleranceSinceMs >= LOCK_DURATION_MS) {
    return { ...lock, isLocked: true, cue: 'lock' };
  }

  const isPulseDue = nowMs - lock.lastPulseMs >= getPulseIntervalMs(error);
  return {
    isLocked: false,
    cue: isPulseDue ? 'pulse' : null,
    withinToleranceSinceMs,
    lastPulseMs: isPulseDue ? nowMs : lock.lastPulseMs,
  };
}
