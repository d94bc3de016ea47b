import { expect, it } from 'vitest';
import { getCameraPose, toAttitude } from '@dev/fakes/phonePose';
import { toWorldVector } from '../math/vector';
import { getArrowAngleDeg, projectToScreen } from './cameraProjection';

const FACING_NORTH = getCameraPose({ azimuthDeg: 0, altitudeDeg: 0 });
const AT_TOP_EDGE = toWorldVector({ azimuthDeg: 0, altitudeDeg: 33.5 });
const BEHIND_ON_THE_RIGHT = toWorldVector({ azimuthDeg: 160, altitudeDeg: 0 });

it('projects half the field of view to the top edge', () => {
  expect(projectToScreen(AT_TOP_EDGE, toAttitude(FACING_NORTH), 800)).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(-400),
  });
});

it('projects the sky to the left when the phone is rolled clockwise', () => {
  expect(projectToScreen(AT_TOP_EDGE, toAttitude({ ...FACING_NORTH, spinDeg: 90 }), 800)).toEqual({
    x: expect.closeTo(-400),
    y: expect.closeTo(0),
  });
});

it('does not project a target behind the camera', () => {
  expect(projectToScreen(BEHIND_ON_THE_RIGHT, toAttitude(FACING_NORTH), 800)).toBeNull();
});

it('points the arrow the short way to a target behind the camera', () => {
  expect(getArrowAngleDeg(BEHIND_ON_THE_RIGHT, toAttitude(FACING_NORTH))).toBeCloseTo(90);
});
