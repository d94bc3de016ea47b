import { describe, expect, it } from 'vitest';
import { getPoseOnPanel, simulateSensors } from '@dev/fakes/phonePose';
import { getAttitude, getCameraAim, getHeadingDeg, getScreenAim } from './attitude';
import { getDeclinationDeg } from './declination';

describe.each([
  ['android', 1],
  ['ios', -1],
])('on %s', (platform, sign) => {
  function readAttitude([ax, ay, az], [x, y, z], declinationDeg = 0) {
    const accelerationG = { x: sign * ax, y: sign * ay, z: sign * az };
    return getAttitude({ accelerationG, fieldMicrotesla: { x, y, z } }, platform, declinationDeg);
  }

  it('reads the heading of a flat phone', () => {
    expect(getHeadingDeg(readAttitude([0, 0, 1], [-21.65, 12.5, 43.3]))).toBeCloseTo(60, 0);
  });

  it('adds an easterly declination', () => {
    expect(getHeadingDeg(readAttitude([0, 0, 1], [-21.65, 12.5, 43.3], 10))).toBeCloseTo(70, 0);
  });

  it('reads the direction of a camera raised by 20°', () => {
    expect(getCameraAim(readAttitude([0, 0.94, -0.342], [21.65, 36.41, -26.56]))).toEqual({
      azimuthDeg: expect.closeTo(300, 0),
      tiltDeg: expect.closeTo(70, 0),
    });
  });

  it('reads the aim of a panel under a sideways phone', () => {
    expect(getScreenAim(readAttitude([0.707, 0, 0.707], [-14.01, 8.55, -47.23]))).toEqual({
      azimuthDeg: expect.closeTo(200, 0),
      tiltDeg: expect.closeTo(45, 0),
    });
  });

  it.each([0, 90, 180, 270])('reads a 50° panel with the phone turned by %d°', (spinDeg) => {
    const pose = { ...getPoseOnPanel({ azimuthDeg: 20, tiltDeg: 50 }), spinDeg };

    const aim = getScreenAim(getAttitude(simulateSensors(pose, platform, 10), platform, 10));

    expect(aim).toEqual({ azimuthDeg: expect.closeTo(20), tiltDeg: expect.closeTo(50) });
  });

  it('has no attitude when the field is vertical', () => {
    expect(readAttitude([0, 0, 1], [0, 0, 55])).toBeNull();
  });
});

it('matches the WMM2025 declination at Quartzsite', () => {
  expect(getDeclinationDeg(Date.parse('2027-01-15'), { lat: 33.66, lon: -114.23 })).toBeCloseTo(
    10.281,
    1,
  );
});
