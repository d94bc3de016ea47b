import { describe, expect, it } from 'vitest';
import { getAlignmentError, getPulseIntervalMs } from './alignmentError';
import { INITIAL_LOCK, updateLock } from './alignmentLock';

/** Applies readings of [timeMs, turnDeg]. */
function isLockedAfter(...readings) {
  return readings.reduce(
    (lock, [timeMs, turnDeg]) => updateLock(lock, { turnDeg, tiltDeg: 0 }, timeMs),
    INITIAL_LOCK,
  ).isLocked;
}

describe('the lock', () => {
  it('is open after 1.9 s within tolerance', () => {
    expect(isLockedAfter([0, 3], [1900, 3])).toBe(false);
  });

  it('closes after 2 s within tolerance', () => {
    expect(isLockedAfter([0, 3], [2000, 3])).toBe(true);
  });

  it('restarts its count after a reading outside tolerance', () => {
    expect(isLockedAfter([0, 0], [1000, 4], [1100, 0], [2500, 0])).toBe(false);
  });

  it('holds just outside tolerance', () => {
    expect(isLockedAfter([0, 0], [2000, 0], [2100, 5])).toBe(true);
  });

  it('releases clearly outside tolerance', () => {
    expect(isLockedAfter([0, 0], [2000, 0], [2100, 7])).toBe(false);
  });
});

it('turns 2° right from 359° to a target of 1°', () => {
  expect(
    getAlignmentError({ azimuthDeg: 359, tiltDeg: 40 }, { azimuthDeg: 1, tiltDeg: 40 }).turnDeg,
  ).toBe(2);
});

it('ignores azimuth for a target tilt of 3°', () => {
  expect(
    getAlignmentError({ azimuthDeg: 200, tiltDeg: 2 }, { azimuthDeg: 10, tiltDeg: 3 }),
  ).toEqual({ turnDeg: 0, tiltDeg: 1 });
});

it('pulses faster as the error shrinks', () => {
  expect([90, 15, 0].map((turnDeg) => getPulseIntervalMs({ turnDeg, tiltDeg: 0 }))).toEqual([
    1100, 620, 140,
  ]);
});
