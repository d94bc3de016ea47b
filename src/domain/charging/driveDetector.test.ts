import { expect, it } from 'vitest';
import { MS_PER_MINUTE } from '../time/timeRange';
import { createDriveDetector } from './driveDetector';

/** Feeds periods of [state, minutes] at 5 Hz, and returns each drive as [start, end] in minutes. */
function detectDrives(...periods) {
  const detector = createDriveDetector();
  const endsByStart = new Map();
  let timeMs = 0;
  for (const [state, minutes] of periods) {
    for (let index = 0; index < minutes * 300; index += 1, timeMs += 200) {
      if (state === 'background') continue;
      const drive = detector.addAcceleration(
        { x: 0, y: 0, z: state === 'moving' && index % 2 ? 1.1 : 1 },
        timeMs,
      );
      if (drive) endsByStart.set(drive.startMs / MS_PER_MINUTE, drive.endMs / MS_PER_MINUTE);
    }
  }
  return [...endsByStart];
}

it('dates a drive from its first motion to its last', () => {
  expect(detectDrives(['still', 1], ['moving', 3], ['still', 5])).toEqual([[1, 4]]);
});

it('ignores 2 min of motion', () => {
  expect(detectDrives(['moving', 2], ['still', 5])).toEqual([]);
});

it('does not add up separate short motions', () => {
  expect(detectDrives(['moving', 2], ['still', 1], ['moving', 2], ['still', 5])).toEqual([]);
});

it('continues through a stop under 2 min', () => {
  expect(detectDrives(['moving', 4], ['still', 1.5], ['moving', 1], ['still', 5])).toEqual([
    [0, 6.5],
  ]);
});

it('does not count time in the background as driving', () => {
  expect(detectDrives(['moving', 4], ['background', 60], ['moving', 1])).toEqual([
    [0, expect.closeTo(4, 0)],
  ]);
});
